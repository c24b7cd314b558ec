import fc from 'fast-check';

import { getPlaylistNameError } from '@/domain/playlists/playlist-name';
import { cleanText } from '@/domain/text/normalize';
import { shareTextFile } from '@/services/sharing/share-text-file';
import { launchWithTracks } from '@test/support/library';
import { seedPlaylist } from '@test/support/playlists';
import { getToastMessage, launchTestApp, takeLoggedErrors } from '@test/support/test-app';
import { exportM3u, importM3u } from '@test/support/text-files';
import {
  createTrackIdsArbitrary,
  insertTrackRows,
  tracksArbitrary,
} from '@test/support/track-arbitraries';

async function exportOneTrack(fields, name = 'Mix') {
  const app = await launchWithTracks([{ id: 'A', ...fields }]);
  return exportM3u(app, await seedPlaylist(app, name, ['A']));
}

test('a playlist is shared as extended M3U with relative paths', async () => {
  const file = await exportOneTrack({ title: 'Café', folder: 'Music/A' }, 'Late Drive');

  expect(file).toMatchObject({
    name: 'Late Drive.m3u8',
    mimeType: 'audio/x-mpegurl',
    text: '#EXTM3U\n#PLAYLIST:Late Drive\n#DUSKDIAL-TRACK:hash-A\n#EXTINF:60,Saltmarsh - Café\nMusic/A/Café.flac\n',
  });
});

test('a CUE track states its range in the disc image', async () => {
  const { text } = await exportOneTrack({ segmentStartSample: 66_150 });

  expect(text).toContain('#EXTVLCOPT:start-time=1.500\n#EXTVLCOPT:stop-time=61.500\n');
});

test.each(['\n', '\r', '\r\n', '\v', '\u0085', '\u2028'])(
  'the line break %j in a title, artist or path adds no line',
  async (lineBreak) => {
    const text = `a${lineBreak}b`;

    const file = await exportOneTrack({ title: text, artist: text, folder: text });

    expect(file.text.split('\n').slice(3)).toEqual(['#EXTINF:60,a b - a b', 'a b/a b.flac', '']);
  },
);

test('a folder whose name starts with # does not become a comment', async () => {
  expect((await exportOneTrack({ folder: '#1 Hits' })).text).toContain('\n./#1 Hits/A.flac\n');
});

test.each([
  ['../AM/FM: 50% #1?', '_._AM_FM_ 50_ _1_.m3u8'],
  ['🌙'.repeat(80), `${'🌙'.repeat(60)}.m3u8`],
])('the playlist %s gets a name that a file system accepts', async (name, expectedFileName) => {
  expect((await exportOneTrack({}, name)).name).toBe(expectedFileName);
});

test('a built-in playlist can be exported', async () => {
  const app = await launchWithTracks([{ title: 'A', favourite: true }]);

  const { text } = await exportM3u(app, { id: 'favourites', name: 'Favourites' });

  expect(text).toContain('Music/A.flac');
});

test('an empty playlist is refused', async () => {
  const app = await launchTestApp();

  await exportM3u(app, await seedPlaylist(app, 'Mix'));

  expect(getToastMessage(app)).toBe('This playlist has no songs to export.');
});

test('a share sheet that fails is reported', async () => {
  const app = await launchWithTracks(['A']);
  app.services.fileSharer.shareFile = () => Promise.reject(new Error('No activity'));

  await exportM3u(app, await seedPlaylist(app, 'Mix', ['A']));

  expect(getToastMessage(app)).toBe('The file couldn’t be exported. Try again.');
  takeLoggedErrors(app);
});

test('an export deletes the file of the one before it', async () => {
  const app = await launchWithTracks(['A']);
  await exportM3u(app, await seedPlaylist(app, 'First', ['A']));

  await exportM3u(app, await seedPlaylist(app, 'Second', ['A']));

  const files = await app.services.cacheStorage.listFiles('exports');
  expect(files).toMatchObject([{ path: 'exports/Second.m3u8' }]);
});

test('text that the app could not read back is not shared', async () => {
  const { services } = await launchTestApp();

  await expect(shareTextFile(services, { text: 'é'.repeat(25_000_001) })).rejects.toMatchObject({
    userMessage: 'The file would be over 50 MB, which is more than Duskdial can read back.',
  });
});

test('another phone finds an exported song under another name', async () => {
  const { text } = await exportOneTrack({ contentHash: 'same' });
  const otherPhone = await launchWithTracks(['A', { title: 'Renamed', contentHash: 'same' }]);

  expect((await importM3u(otherPhone, text)).trackIds).toEqual(['Renamed']);
});

test('export followed by import returns the same playlist', async () => {
  const playlistArbitrary = tracksArbitrary.chain((tracks) =>
    fc.record({
      tracks: fc.constant(tracks),
      trackIds: createTrackIdsArbitrary(tracks, 1),
      name: fc
        .string({ unit: 'binary', maxLength: 80, size: 'max' })
        .map(cleanText)
        .filter((name) => getPlaylistNameError(name, []) === null),
    }),
  );

  const property = fc.asyncProperty(playlistArbitrary, async ({ tracks, trackIds, name }) => {
    const app = await launchTestApp();
    await insertTrackRows(app, tracks);
    const playlist = await seedPlaylist(app, name, trackIds);
    const file = await exportM3u(app, playlist);
    await app.playlistStore.getState().deletePlaylist(playlist);

    const report = await importM3u(app, file.text, file.name);

    expect(report).toMatchObject({ playlist: { name }, trackIds, omittedEntries: [] });
  });
  await fc.assert(property, { seed: 20_270_111, numRuns: 60 });
});
