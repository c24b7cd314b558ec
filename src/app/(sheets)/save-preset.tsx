export { SavePresetSheet as default } from '@/components/equalizer/user-preset-sheets';
