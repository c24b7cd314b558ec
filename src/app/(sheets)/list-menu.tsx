export { ListMenuSheet as default } from '@/components/library/list-menu-sheet';
