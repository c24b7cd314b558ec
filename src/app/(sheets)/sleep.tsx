export { SleepSheet as default } from '@/components/sleep/sleep-sheet';
