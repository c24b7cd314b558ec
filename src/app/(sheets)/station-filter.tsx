export { StationFilterSheet as default } from '@/components/radio/station-filter-sheet';
