import { readStationIndex, writeStationIndex } from '@functions/stations/index-files';
import { listFilterChoices } from '@functions/stations/list-filter-choices';
import { filterChoicesSchema, searchStationsSchema } from '@functions/stations/request-schemas';
import { searchStationIndex } from '@functions/stations/search-station-index';
import { createStationIndex } from '@functions/stations/station-index';
import { createStation } from '@test/support/create-station';
import { createTemporaryDirectory } from '@test/support/temporary-directory';

const STATIONS = [
  ['Smooth Jazz Lounge', 'US', 'jazz,smooth jazz'],
  ['BBC Radio 4 Extra', 'GB', 'comedy'],
  ['BBC Radio 4', 'GB', 'news,talk', 'AAC'],
  ['France Info', 'FR', 'news'],
  ['Radio Swiss Jazz', 'CH', 'jazz', 'AAC'],
  ['Classic FM', 'GB', 'classical'],
  ['SomaFM Groove Salad', 'US', 'ambient'],
  ['Radio Złote Przeboje', 'PL', 'oldies'],
  ['Радио Рекорд', 'RU', 'dance'],
  ['ΣΚΑΪ 100.3', 'GR', 'news'],
  ['CNR-1 中国之声', 'CN', 'news'],
  ['إذاعة مشاري', 'KW', ''],
  ['Midnight Brass', '', 'jazz'],
  ['KEXP', 'US', 'música'],
  ['Jaxx Dance', 'NL', 'dance'],
  ['Razz Jaze', 'NL', 'dance'],
].map(([name, countryCode, tags, codec = 'MP3']) =>
  createStation(name, { countryCode, tags, codec }),
);

const index = createStationIndex(STATIONS);

function searchNames(parameters) {
  return searchStationIndex(index, searchStationsSchema.parse(parameters)).stations.map(
    ({ name }) => name,
  );
}

function listChoices(parameters) {
  const { choices } = listFilterChoices(index, filterChoicesSchema.parse(parameters));
  return choices.map(({ value, stationCount }) => `${value} ${stationCount}`);
}

describe('a query', () => {
  test.each([
    ['bbc4', 'BBC Radio 4'],
    ['bbc radio four', 'BBC Radio 4'],
    ['jazz swiss', 'Radio Swiss Jazz'],
    ['radioswissjazz', 'Radio Swiss Jazz'],
    ['jazz switzerland', 'Radio Swiss Jazz'],
    ['zlote przeboje', 'Radio Złote Przeboje'],
    ['frnace info', 'France Info'],
    ['classicfm', 'Classic FM'],
    ['clasic fm', 'Classic FM'],
    ['soma fm', 'SomaFM Groove Salad'],
    ['groove sal', 'SomaFM Groove Salad'],
    ['радио рекорт', 'Радио Рекорд'],
    ['σκαι', 'ΣΚΑΪ 100.3'],
    ['100,3', 'ΣΚΑΪ 100.3'],
    ['中国之声', 'CNR-1 中国之声'],
    ['اذاعة مشاري', 'إذاعة مشاري'],
    ['night', 'Midnight Brass'],
    ['kexp radio', 'KEXP'],
    ['(kexp*', 'KEXP'],
  ])('"%s" finds %s first', (query, expectedName) => {
    expect(searchNames({ query })[0]).toBe(expectedName);
  });

  test.each(['qqqq', '.*', 'jazz qqqq'])('"%s" finds nothing', (query) => {
    expect(searchNames({ query })).toEqual([]);
  });

  test('ranks a match in the name above one in the tags', () => {
    expect(searchNames({ query: 'dance' })[0]).toBe('Jaxx Dance');
  });

  test('allows no typo when it matches as typed', () => {
    expect(searchNames({ query: 'jazz' })).not.toContain('Razz Jaze');
  });

  test('that is empty lists every station by popularity', () => {
    expect(searchNames({})).toEqual(STATIONS.map(({ name }) => name));
  });
});

test.each([
  [{ country: 'gb' }, ['BBC Radio 4 Extra', 'BBC Radio 4', 'Classic FM']],
  [{ tag: 'Smooth Jazz' }, ['Smooth Jazz Lounge']],
  [{ tag: 'smooth' }, []],
  [{ tag: 'jazz', codec: 'aac' }, ['Radio Swiss Jazz']],
  [{ query: 'radio', country: 'PL' }, ['Radio Złote Przeboje']],
])('the filters %j select %j', (parameters, expectedNames) => {
  expect(searchNames(parameters)).toEqual(expectedNames);
});

test('a page counts the stations of every page', () => {
  const response = searchStationIndex(
    index,
    searchStationsSchema.parse({ tag: 'news', offset: 1, limit: 1 }),
  );

  expect(response).toEqual({ stations: [STATIONS[3]], totalCount: 4 });
});

describe('filter choices', () => {
  test('are ordered by their station count', () => {
    expect(listChoices({ filter: 'codec' })).toEqual(['MP3 14', 'AAC 2']);
  });

  test('count only the stations that the other filters select', () => {
    expect(listChoices({ filter: 'country', country: 'US', tag: 'jazz' })).toEqual([
      'CH 1',
      'US 1',
    ]);
  });

  test('find a country by its name', () => {
    expect(listChoices({ filter: 'country', choiceQuery: 'kingdom' })).toEqual(['GB 3']);
  });

  test('find a tag without its accents', () => {
    expect(listChoices({ filter: 'tag', choiceQuery: 'musica' })).toEqual(['música 1']);
  });
});

test('an index gives the same results after it is written to files', () => {
  const directory = createTemporaryDirectory();
  const request = searchStationsSchema.parse({ query: 'bbc4', codec: 'AAC' });

  writeStationIndex(directory, index);

  expect(searchStationIndex(readStationIndex(directory), request).stations).toEqual([STATIONS[2]]);
});
