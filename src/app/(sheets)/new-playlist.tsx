export { NewPlaylistSheet as default } from '@/components/playlists/playlist-sheets';
