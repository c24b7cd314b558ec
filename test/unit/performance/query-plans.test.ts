// The database has no statistics, so SQLite plans for a few tracks as it does for 50,000.
import { createSqlJsDatabase, openSqlJsConnection } from '@dev/node/sql-js-database';
import { seedTracks } from '@test/support/library';
import { seedPlaylist } from '@test/support/playlists';
import { launchTestApp } from '@test/support/test-app';

const TAGS = { artist: 'Ines', album: 'Umbra', genre: 'Ambient', folder: 'Music/Ines' };
const ORDERS = { trackOrder: 'album', subfolderOrder: 'name' };

/** Matches a pass over every track that reads the table's wide rows and not only an index. */
const TABLE_SCAN_PATTERN = /^SCAN tracks?( USING INDEX (?!videoTracks)\w+)?$/;

/** Returns the statements of `action` whose plan matches TABLE_SCAN_PATTERN. */
async function findTableScans(action) {
  const connection = await openSqlJsConnection();
  const app = await launchTestApp({ overrides: { database: createSqlJsDatabase(connection) } });
  const trackIds = await seedTracks(
    app,
    ['A', 'B'].map((title) => ({ ...TAGS, title })),
  );
  const playlist = await seedPlaylist(app, 'Late Drive', trackIds);
  const spies = [jest.spyOn(connection, 'run'), jest.spyOn(connection, 'prepare')];

  await action(app, playlist.id);

  const statements = spies.flatMap((spy) => spy.mock.calls.map(([sql]) => sql));
  return statements.filter((sql) =>
    connection
      .exec(`EXPLAIN QUERY PLAN ${sql}`)[0]
      ?.values.some((step) => TABLE_SCAN_PATTERN.test(step.at(-1))),
  );
}

function openCollection(app, kind, id) {
  return app.context.queryClient.fetchQuery(
    app.libraryQueries.getCollectionContents({ kind, id }, ORDERS),
  );
}

test.each([
  ['opening a folder', (app) => openCollection(app, 'folder', 'Music')],
  ['opening an artist', (app) => openCollection(app, 'artist', 'ines')],
  ['opening a genre', (app) => openCollection(app, 'genre', 'ambient')],
  [
    'loading the search index',
    (app) => app.context.queryClient.fetchQuery(app.libraryQueries.getSearchIndex('track')),
  ],
  [
    'listing the playlists',
    (app) => app.context.queryClient.fetchQuery(app.playlistQueries.getPlaylists()),
  ],
  [
    'moving a playlist’s track',
    (app, playlistId) => app.playlistStore.getState().moveTrack(playlistId, 0, 1),
  ],
  ['adding a track', (app) => seedTracks(app, [{ ...TAGS, title: 'C' }])],
  ['deleting a track', (app) => app.libraryStore.getState().deleteTracks(['A'])],
])('%s scans no table of tracks', async (_description, action) => {
  expect(await findTableScans(action)).toEqual([]);
});

test('a filter on a column without an index is reported as a table scan', async () => {
  const sql = `SELECT id FROM libraryTracks WHERE format = 'flac'`;

  expect(await findTableScans((app) => app.services.database.selectRows(sql))).toEqual([sql]);
});
