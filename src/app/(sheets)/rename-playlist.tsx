export { RenamePlaylistSheet as default } from '@/components/playlists/playlist-sheets';
