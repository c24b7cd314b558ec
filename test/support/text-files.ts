import type { RestoreOptions } from '@/stores/backup/backup-preferences';

import { createExternalFile } from './external-file';
import { readPlaylistTrackIds } from './playlists';
import type { TestApp } from './test-app';

/** Makes the system picker answer with a file that holds `content`. */
export function chooseFile({ services }: TestApp, name: string, content: string | Uint8Array) {
  services.singleFilePicker.file = createExternalFile(name, content);
}

export function getLastSharedFile({ services }: TestApp) {
  return services.fileSharer.sharedFiles.at(-1)!;
}

/** Resolves to the report and the new playlist's `trackIds`, or to the `message` of a refusal. */
export async function importM3u(app: TestApp, content: string | Uint8Array, name = 'Mix.m3u8') {
  chooseFile(app, name, content);
  const { value: report, message } = await app.playlistStore.getState().importPlaylist();
  const trackIds = report?.playlist ? await readPlaylistTrackIds(app, report.playlist.id) : [];
  return { ...report, trackIds, message };
}

export async function exportM3u(app: TestApp, playlist: { id: string; name: string }) {
  await app.playlistStore.getState().exportPlaylist(playlist);
  return getLastSharedFile(app);
}

/** Resolves to the parsed content of the exported file. */
export async function exportBackup(app: TestApp) {
  await app.backupStore.getState().exportBackup();
  return JSON.parse(getLastSharedFile(app).text);
}

/** Resolves to the report, or to the `message` of a refusal. A string is the file's exact text. */
export async function restoreBackup(
  app: TestApp,
  backup: object | string,
  options?: Partial<RestoreOptions>,
) {
  chooseFile(app, 'backup.json', typeof backup === 'string' ? backup : JSON.stringify(backup));
  const result = await app.backupStore.getState().pickBackup();
  if (result.outcome !== 'imported') return result;
  return app.backupStore
    .getState()
    .restoreBackup(result.value, { replacesSettings: true, replacesAlarm: true, ...options });
}
