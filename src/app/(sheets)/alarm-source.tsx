export { AlarmSourceSheet as default } from '@/components/alarm/alarm-source-sheet';
