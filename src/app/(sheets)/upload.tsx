export { UploadSheet as default } from '@/components/cloud/upload-sheet';
