export { AlarmSheet as default } from '@/components/alarm/alarm-sheet';
