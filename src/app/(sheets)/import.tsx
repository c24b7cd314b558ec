export { ImportMenuSheet as default } from '@/components/import/import-menu-sheet';
