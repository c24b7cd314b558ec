export { TrackDetailsSheet as default } from '@/components/library/track-details-sheet';
