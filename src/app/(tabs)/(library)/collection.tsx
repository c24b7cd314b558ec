export { CollectionScreen as default } from '@/components/library/collection-screen';
