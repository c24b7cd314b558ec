import type { SqlExecutor } from '@/services/database/database';
import { selectPlaylists } from '@/services/playlists/playlist-repository';

import { seedTracks } from './library';
import { readPlaylistTrackIds, seedPlaylist } from './playlists';
import { launchTestApp, type TestApp } from './test-app';

/** What addPlaylists creates, as readPlaylists returns it. */
export const PLAYLISTS = { Evening: ['C', 'A'], Morning: ['A', 'B', 'C'] };

export async function addPlaylists(app: TestApp) {
  await seedTracks(app, ['A', 'B', 'C']);
  for (const [name, trackIds] of Object.entries(PLAYLISTS)) await seedPlaylist(app, name, trackIds);
  return app;
}

export async function launchWithPlaylists() {
  return addPlaylists(await launchTestApp());
}

export async function readPlaylists(app: TestApp) {
  const trackIdsByName: Record<string, string[]> = {};
  for (const { id, name } of await selectPlaylists(app.services.database)) {
    trackIdsByName[name] = await readPlaylistTrackIds(app, id);
  }
  return trackIdsByName;
}

export function getNoticeTitles(app: TestApp) {
  return app.noticeStore.getState().notices.map(({ title }) => title);
}

/** From here on, SQLite fails each write that needs another page, as it does on a full disk. */
export function fillDatabase({ services }: TestApp) {
  // SQLite raises a limit below the present size to that size.
  return services.database.executeScript('VACUUM; PRAGMA max_page_count = 1');
}

/** Returns the rows of each table by its name. */
export async function readTables(database: SqlExecutor) {
  const rowsByTable: Record<string, object[]> = {};
  const tables = await database.selectRows(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  for (const { name } of tables)
    rowsByTable[name] = await database.selectRows(`SELECT * FROM ${name}`);
  return rowsByTable;
}
