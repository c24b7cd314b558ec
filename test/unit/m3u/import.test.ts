import { launchWithTracks } from '@test/support/library';
import { readPlaylistNames, readPlaylistTrackIds, seedPlaylist } from '@test/support/playlists';
import { chooseFile, importM3u } from '@test/support/text-files';

const TRACKS = [
  { title: 'One', folder: 'Music/A', fileName: '1.mp3' },
  { title: 'Two', folder: 'Music/A', fileName: '2.mp3' },
  { title: 'Other two', folder: 'Music/B', fileName: '2.mp3' },
];
const CLEAN_TEXT = '#EXTM3U\n#PLAYLIST:Café\n#EXTINF:60,Saltmarsh - Two\n2.mp3\nA/1.mp3\n';

describe('reading the file', () => {
  test.each([
    ['nothing unusual', CLEAN_TEXT],
    ['a byte order mark', `\ufeff${CLEAN_TEXT}`],
    ['CRLF', CLEAN_TEXT.replaceAll('\n', '\r\n')],
    ['CR', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['blank lines', `\n${CLEAN_TEXT.replaceAll('\n', '\n \n\n')}`],
    ['stray spaces', CLEAN_TEXT.replace(/[\n:,]/g, ' \t$& ')],
    ['keywords in another case', CLEAN_TEXT.replace(/#\w+/g, (word) => word.toLowerCase())],
    ['no final line break', CLEAN_TEXT.trimEnd()],
    ['quoted paths', CLEAN_TEXT.replace(/^.*mp3$/gm, '"$&"')],
    ['comments', CLEAN_TEXT.replace('2.mp3', '# A note\n#EXTALB:Tides\n2.mp3')],
  ])('a file with %s gives the same playlist', async (_description, text) => {
    const report = await importM3u(await launchWithTracks(TRACKS), text);

    expect(report).toMatchObject({
      playlist: { name: 'Café' },
      trackIds: ['Two', 'One'],
      omittedEntries: [],
    });
  });

  test.each([
    [
      'Latin-1 text',
      'Mix.m3u',
      Buffer.from(CLEAN_TEXT, 'latin1'),
      'This file isn’t UTF-8 text. Save it as UTF-8 and try again.',
    ],
    ['a file without entries', 'Mix.m3u', '#EXTM3U\n', 'This playlist file lists no songs.'],
    [
      'another format',
      'Mix.pls',
      '[playlist]\nFile1=A/1.mp3',
      'This isn’t a playlist file. Choose one that ends in .m3u or .m3u8.',
    ],
    [
      'an HLS manifest',
      'live.m3u8',
      '#EXTM3U\n#EXT-X-VERSION:3\n1.mp3',
      'This file describes a live stream, not a list of songs.',
    ],
    [
      'a file with 100,001 entries',
      'Mix.m3u',
      '1.mp3\n'.repeat(100_001),
      'This playlist has more than 100,000 entries. Split it and try again.',
    ],
  ])('%s is refused with its reason', async (_description, fileName, content, expectedMessage) => {
    const { message } = await importM3u(await launchWithTracks(TRACKS), content, fileName);

    expect(message).toBe(expectedMessage);
  });

  test('a file over 50 MB is refused', async () => {
    const app = await launchWithTracks(TRACKS);
    chooseFile(app, 'Mix.m3u', CLEAN_TEXT);
    app.services.singleFilePicker.file.byteCount = 50_000_001;

    const { message } = await app.playlistStore.getState().importPlaylist();

    expect(message).toBe('This file is larger than 50 MB.');
  });

  test('a file that has the header may have any extension', async () => {
    const report = await importM3u(await launchWithTracks(TRACKS), CLEAN_TEXT, 'Mix.m3u.txt');

    expect(report.trackIds).toEqual(['Two', 'One']);
  });
});

describe('the new playlist', () => {
  test('is named after a file that states no name', async () => {
    const report = await importM3u(await launchWithTracks(TRACKS), '1.mp3', 'Late  Drive.M3U');

    expect(report.playlist.name).toBe('Late Drive');
  });

  test('is numbered if its name is taken', async () => {
    const app = await launchWithTracks(TRACKS);
    await seedPlaylist(app, 'MIX');

    await importM3u(app, '1.mp3');
    await importM3u(app, '1.mp3');

    expect(await readPlaylistNames(app)).toEqual(['MIX', 'Mix (2)', 'Mix (3)']);
  });

  test('leaves the playlist of the same name unchanged', async () => {
    const app = await launchWithTracks(TRACKS);
    const { id } = await seedPlaylist(app, 'Mix', ['Two']);

    await importM3u(app, '1.mp3');

    expect(await readPlaylistTrackIds(app, id)).toEqual(['Two']);
  });

  test('does not take the name of a built-in playlist', async () => {
    const report = await importM3u(await launchWithTracks(TRACKS), '1.mp3', 'Favourites.m3u');

    expect(report.playlist.name).toBe('Favourites (2)');
  });

  test('has a numbered name of at most 80 characters', async () => {
    const app = await launchWithTracks(TRACKS);
    await seedPlaylist(app, '🌙'.repeat(80));

    const report = await importM3u(app, `#PLAYLIST:${'🌙'.repeat(90)}\n1.mp3`);

    expect(report.playlist.name).toBe(`${'🌙'.repeat(76)} (2)`);
  });

  test('holds a repeated song once, at its first position', async () => {
    const report = await importM3u(await launchWithTracks(TRACKS), '1.mp3\nA/2.mp3\nA/1.mp3');

    expect(report).toMatchObject({ trackIds: ['One', 'Two'], matchedCount: 3, repeatedCount: 1 });
  });

  test('is not created if no entry matches', async () => {
    const app = await launchWithTracks(TRACKS);

    await importM3u(app, 'gone.mp3');

    expect(await readPlaylistNames(app)).toEqual([]);
  });
});
