export { DeletePresetSheet as default } from '@/components/equalizer/user-preset-sheets';
