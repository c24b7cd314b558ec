import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createCatalogue } from '@functions/stations/catalogue/create-catalogue';
import { loadCatalogue } from '@functions/stations/catalogue/load-catalogue';
import { parsePublicUrl } from '@functions/stations/catalogue/public-url';
import {
  dumpRowSchema,
  readStationDump,
  writeStationDump,
} from '@functions/stations/catalogue/station-dump';
import { createTemporaryDirectory } from '@test/support/temporary-directory';

function createRow(stationuuid: string, fields = {}) {
  return dumpRowSchema.parse({
    stationuuid,
    name: `Station ${stationuuid}`,
    url_resolved: `https://radio.example/${stationuuid}`,
    codec: 'MP3',
    lastcheckok: 1,
    ...fields,
  });
}

function getCatalogueIds(rows) {
  return createCatalogue(rows).map(({ stationId }) => stationId);
}

describe('cleaning', () => {
  test.each([
    ['trims a name', { name: '\t Night \u0001 Harbour ' }, { name: 'Night Harbour' }],
    ['normalizes tags', { tags: ' Jazz,,jazz, Big  Band' }, { tags: 'jazz,big band' }],
    ['clears an unknown country', { countrycode: 'ZZ' }, { countryCode: '' }],
    ['converts a bitrate in bit/s', { bitrate: 128_000 }, { bitrate: 128 }],
    ['accepts a null field', { favicon: null }, { favicon: '' }],
    ['clears a logo on a private host', { favicon: 'http://10.0.0.1/a.png' }, { favicon: '' }],
    ['keeps HLS of an unknown codec', { codec: 'UNKNOWN', hls: 1 }, { codec: 'HLS' }],
    [
      'uses url when url_resolved is empty',
      { url_resolved: '', url: 'http://radio.example/a.pls' },
      { streamUrl: 'http://radio.example/a.pls' },
    ],
  ])('%s', (_name, fields, expectedFields) => {
    expect(createCatalogue([createRow('a', fields)])).toMatchObject([expectedFields]);
  });

  test.each([
    ['that is broken', { lastcheckok: 0 }],
    ['with a blank name', { name: ' \t' }],
    ['in Ogg', { codec: 'OGG' }],
    ['with video', { codec: 'AAC,H.264', hls: 1 }],
    ['on a private host', { url_resolved: 'http://192.168.1.4:8000/live' }],
  ])('drops a station %s', (_name, fields) => {
    expect(createCatalogue([createRow('a', fields)])).toEqual([]);
  });

  test('keeps the most popular station of those with one URL', () => {
    const fields = { url_resolved: 'https://radio.example/live' };

    expect(
      getCatalogueIds([createRow('a', fields), createRow('b', { ...fields, votes: 1 })]),
    ).toEqual(['b']);
  });

  test('drops a second listing that differs only in its scheme', () => {
    const rows = [
      createRow('a', { name: 'Kiln', url_resolved: 'https://radio.example/' }),
      createRow('b', { name: 'KILN', url_resolved: 'http://radio.example/;' }),
    ];

    expect(getCatalogueIds(rows)).toEqual(['a']);
  });

  test('orders stations without votes by their clicks', () => {
    const rows = [
      createRow('a'),
      createRow('b', { clickcount: 9 }),
      createRow('c', { clickcount: 9, votes: 2 }),
    ];

    expect(getCatalogueIds(rows)).toEqual(['c', 'b', 'a']);
  });
});

describe('parsePublicUrl', () => {
  test.each([
    'http://radio.example:8000/;',
    'https://203.0.113.7/live',
    'http://172.32.0.1/',
    'http://[2001:db8::1]/',
  ])('accepts %s', (url) => {
    expect(parsePublicUrl(url)?.href).toBe(url);
  });

  test.each([
    ...[
      '',
      'radio.example',
      'rtsp://radio.example/',
      'file:///music/a.mp3',
      'http://user:secret@radio.example/',
    ],
    ...[
      'http://localhost/',
      'http://LOCALHOST./',
      'http://a.localhost/',
      'http://nas/',
      'http://nas.local/',
    ],
    ...['http://127.0.0.1/', 'http://2130706433/', 'http://0x7f.1/', 'http://0.0.0.0/'],
    ...['http://10.1.2.3/', 'http://172.31.0.1/', 'http://100.64.0.1/', 'http://169.254.1.1/'],
    ...['http://[::1]/', 'http://[fd00::1]/', 'http://[fe80::1]/', 'http://[::ffff:127.0.0.1]/'],
  ])('refuses "%s"', (url) => {
    expect(parsePublicUrl(url)).toBeNull();
  });
});

describe('the dump file', () => {
  test.each(['stations.jsonl', 'stations.jsonl.gz'])('%s is read as it was written', (fileName) => {
    const dumpPath = join(createTemporaryDirectory(), fileName);
    const rows = [createRow('a', { name: '夜航\n电台' }), createRow('b')];

    writeStationDump(dumpPath, rows);

    expect(readStationDump(dumpPath)).toEqual(rows);
  });

  test('a damaged line is named', () => {
    const dumpPath = join(createTemporaryDirectory(), 'stations.jsonl');
    writeFileSync(dumpPath, '{"stationuuid":"a"}\n{"stationuuid":');

    expect(() => readStationDump(dumpPath)).toThrow('Line 2 of');
  });
});

describe('STATION_DUMP', () => {
  let dumpPath: string;

  beforeEach(() => {
    dumpPath = join(createTemporaryDirectory(), 'stations.jsonl');
    jest.replaceProperty(process, 'env', { STATION_DUMP: dumpPath });
  });

  afterEach(() => jest.restoreAllMocks());

  test('selects the dump', () => {
    writeStationDump(dumpPath, [createRow('a')]);

    expect(loadCatalogue()).toMatchObject([{ stationId: 'a' }]);
  });

  test('must name a file', () => {
    expect(loadCatalogue).toThrow('which does not exist');
  });

  test('must hold a playable station', () => {
    writeStationDump(dumpPath, [createRow('a', { lastcheckok: 0 })]);

    expect(loadCatalogue).toThrow('has no playable station');
  });
});
