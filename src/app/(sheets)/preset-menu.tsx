export { PresetMenuSheet as default } from '@/components/equalizer/user-preset-sheets';
