export { DeleteCollectionSheet as default } from '@/components/library/delete-sheets';
