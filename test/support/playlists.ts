import { selectPlaylists, selectPlaylistTrackIds } from '@/services/playlists/playlist-repository';

import type { TestApp } from './test-app';

/** Creates a playlist of existing tracks, and leaves no toast. Returns its summary. */
export async function seedPlaylist(app: TestApp, name: string, trackIds: string[] = []) {
  app.libraryStore.getState().setSelection(trackIds);
  await app.playlistStore.getState().createPlaylist(name, { kind: 'selection', id: '' });
  app.toastStore.getState().dismissToast();
  const playlists = await selectPlaylists(app.services.database);
  return playlists.find((playlist) => playlist.name === name)!;
}

export async function readPlaylistNames(app: TestApp) {
  const playlists = await selectPlaylists(app.services.database);
  return playlists.map(({ name }) => name);
}

export function readPlaylistTrackIds(app: TestApp, playlistId: string) {
  return selectPlaylistTrackIds(app.services.database, playlistId);
}
