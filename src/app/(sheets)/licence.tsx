export { LicenceSheet as default } from '@/components/about/licence-sheet';
