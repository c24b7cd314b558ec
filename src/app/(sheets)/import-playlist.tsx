export { ImportPlaylistSheet as default } from '@/components/playlists/import-playlist-sheet';
