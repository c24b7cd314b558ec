export { StationMenuSheet as default } from '@/components/radio/station-menu-sheet';
