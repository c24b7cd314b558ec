export { PresetsSheet as default } from '@/components/equalizer/presets-sheet';
