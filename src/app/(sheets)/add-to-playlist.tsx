export { PlaylistChooserSheet as default } from '@/components/playlists/playlist-chooser-sheet';
