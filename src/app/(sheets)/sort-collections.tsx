export { CollectionSortSheet as default } from '@/components/library/sort-sheets';
