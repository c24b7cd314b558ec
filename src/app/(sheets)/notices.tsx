export { NoticesSheet as default } from '@/components/notices/notices-sheet';
