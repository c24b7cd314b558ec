export { ImportProgressSheet as default } from '@/components/import/import-progress-sheet';
