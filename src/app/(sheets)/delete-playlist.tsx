export { DeletePlaylistSheet as default } from '@/components/playlists/playlist-sheets';
