import times from 'lodash/times';

import { describeOmittedEntry } from '@/domain/m3u/entry-labels';
import { matchEntries } from '@/domain/m3u/match-entries';
import { createTrack } from '@test/support/create-track';
import { launchWithTracks } from '@test/support/library';
import { importM3u } from '@test/support/text-files';

const DEVICE_FIELDS = { source: 'deviceLibrary', contentHash: null, folder: '' };

/** The title, and so the id, of the track is its path. */
function createFileSeed(path, fields = {}) {
  const [, folder, fileName] = /^(.*)\/(.*)$/.exec(path);
  return { title: path, folder, fileName, ...fields };
}

async function importLines(seeds, lines) {
  const tracks = seeds.map((seed) => (typeof seed === 'string' ? createFileSeed(seed) : seed));
  return importM3u(await launchWithTracks(tracks), lines.join('\n'));
}

describe('paths', () => {
  test('Windows, absolute, relative and file URL entries match in order', async () => {
    const { trackIds } = await importLines(
      ['Music/A/Café 4.mp3', 'Music/A/3.mp3', 'Music/A/2.mp3', 'Music/A/1.mp3'],
      ['\\Music\\A\\1.mp3', '/storage/x/A/2.mp3', '../A/3.mp3', 'file:///C:/A/Caf%C3%A9%204.mp3'],
    );

    expect(trackIds).toEqual([
      'Music/A/1.mp3',
      'Music/A/2.mp3',
      'Music/A/3.mp3',
      'Music/A/Café 4.mp3',
    ]);
  });

  test('the longest path suffix wins', async () => {
    const { trackIds } = await importLines(
      ['Rock/B/1.mp3', 'Rock/A/1.mp3', 'Jazz/A/1.mp3'],
      ['D:\\Audio\\Rock\\A\\1.mp3'],
    );

    expect(trackIds).toEqual(['Rock/A/1.mp3']);
  });

  test.each([
    ['another case', 'A/Café.mp3', 'a/CAFÉ.MP3'],
    ['decomposed accents', 'A/Café.mp3', 'A/Cafe\u0301.mp3'],
    ['a percent-encoded relative path', 'A/Slow Tide.mp3', 'A/Slow%20Tide.mp3'],
    ['a literal percent sign', 'A/50% off #1.mp3', 'A/50% off #1.mp3'],
    ['a literal percent code', 'A/100%25.mp3', 'A/100%25.mp3'],
    ['a file URL that is not encoded', 'A/50% off #1.mp3', 'file:///A/50% off #1.mp3'],
    ['an Android document URI', 'A/1.mp3', 'content://documents/primary%3AMusic%2FA%2F1.mp3'],
  ])('an entry with %s matches', async (_description, path, line) => {
    expect((await importLines([path], [line])).trackIds).toEqual([path]);
  });

  test('part of a file name does not match', async () => {
    expect((await importLines(['A/11.mp3'], ['A/1.mp3'])).trackIds).toEqual([]);
  });
});

describe('entries that are left out', () => {
  test('unmatched, ambiguous and stream entries are listed in order with their reasons', async () => {
    const { omittedEntries } = await importLines(
      ['A/1.mp3', 'B/1.mp3'],
      [
        'file:///home/Music/Low%20Tide/gone.mp3',
        'A/1.mp3',
        'C\\1.mp3',
        'http://radio.invalid/1.mp3',
      ],
    );

    expect(omittedEntries.map(describeOmittedEntry)).toEqual([
      { title: 'gone.mp3', subtitle: 'Not in your library · Music/Low Tide' },
      { title: '1.mp3', subtitle: '2 songs match · C' },
      { title: 'http://radio.invalid/1.mp3', subtitle: 'A stream: add it under Radio' },
    ]);
  });

  test('a file name alone does not match a song of another length', async () => {
    const report = await importLines(['A/01.mp3'], ['#EXTINF:245,Other - Song', 'B/01.mp3']);

    expect(report.omittedEntries).toMatchObject([{ outcome: 'unmatched' }]);
  });

  test.each([
    ['a video track', { source: 'video' }],
    ['the cloud track of another account', { source: 'cloud', ownerId: 'other' }],
  ])('%s is not matched', async (_description, fields) => {
    const report = await importLines([createFileSeed('A/1.mp3', fields)], ['A/1.mp3']);

    expect(report.matchedCount).toBe(0);
  });
});

describe('device tracks', () => {
  const ANDROID_TRACK = { ...DEVICE_FIELDS, title: 'On device', fileName: '1.mp3' };

  test('an Android track matches by its file name', async () => {
    const { trackIds } = await importLines([ANDROID_TRACK], ['/storage/x/A/1.mp3']);

    expect(trackIds).toEqual(['On device']);
  });

  test('an imported track is preferred to a device track of the same name', async () => {
    const { trackIds } = await importLines([ANDROID_TRACK, 'Imported/1.mp3'], ['A/1.mp3']);

    expect(trackIds).toEqual(['Imported/1.mp3']);
  });

  test('an iOS track, which has no file name, matches by artist and title', async () => {
    const { trackIds } = await importLines(
      [{ ...DEVICE_FIELDS, title: 'Tide', fileName: '' }],
      ['#EXTINF:60,Saltmarsh - Tide', 'A/1.mp3'],
    );

    expect(trackIds).toEqual(['Tide']);
  });
});

describe('disc images', () => {
  const IMAGE_TRACKS = [2, 0, 1].map((index) =>
    createFileSeed('A/disc.flac', {
      title: `Part ${index + 1}`,
      contentHash: 'image',
      segmentStartSample: index * 60 * 44_100,
    }),
  );

  test('an entry for the image adds its tracks in order', async () => {
    const { trackIds } = await importLines(IMAGE_TRACKS, ['A/disc.flac']);

    expect(trackIds).toEqual(['Part 1', 'Part 2', 'Part 3']);
  });

  test('an entry with the label and length of one track adds that track', async () => {
    const lines = ['#EXTINF:60,Saltmarsh - Part 2', 'A/disc.flac'];

    expect((await importLines(IMAGE_TRACKS, lines)).trackIds).toEqual(['Part 2']);
  });

  test('an entry for an album that is named after its title track adds every track', async () => {
    const lines = ['#EXTINF:180,Saltmarsh - Part 2', 'A/disc.flac'];

    expect((await importLines(IMAGE_TRACKS, lines)).trackIds).toHaveLength(3);
  });
});

test('50,000 entries of one file name cost a constant number of reads for each track', () => {
  let readCount = 0;
  const countingHandler = {
    get(track, field) {
      readCount++;
      return track[field];
    },
  };
  const template = createTrack({ fileName: '01.mp3' });
  const titles = times(50_000, String);
  const tracks = titles.map(
    (title) => new Proxy({ ...template, id: title, title, contentHash: title }, countingHandler),
  );
  const entries = titles.map((title) => ({ location: '01.mp3', label: `Saltmarsh - ${title}` }));

  const { trackIds } = matchEntries(entries, tracks);

  expect(trackIds).toEqual(titles);
  expect(readCount / tracks.length).toBeLessThan(30);
});
