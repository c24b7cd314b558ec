export { TrackMenuSheet as default } from '@/components/library/track-menu-sheet';
