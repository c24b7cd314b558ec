export { CustomStationSheet as default } from '@/components/radio/custom-station-sheet';
