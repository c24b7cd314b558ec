export { DeleteCloudFileSheet as default } from '@/components/cloud/delete-cloud-file-sheet';
