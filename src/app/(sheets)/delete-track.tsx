export { DeleteTrackSheet as default } from '@/components/library/delete-sheets';
