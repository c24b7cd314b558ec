export { TrackSortSheet as default } from '@/components/library/sort-sheets';
