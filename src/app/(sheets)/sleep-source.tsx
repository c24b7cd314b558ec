export { SleepSourceSheet as default } from '@/components/sleep/sleep-source-sheet';
