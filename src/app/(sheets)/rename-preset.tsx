export { RenamePresetSheet as default } from '@/components/equalizer/user-preset-sheets';
