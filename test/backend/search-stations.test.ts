import { FUNCTIONS_URL } from './support/emulators';

/** Selects the dev stations, whether or not the catalogue is also served. */
const DEV_TAG_PARAMETER = 'tag=duskdial%20dev';

function requestStations(pathAndQuery: string, options?: RequestInit) {
  return fetch(`${FUNCTIONS_URL}/searchStations${pathAndQuery}`, options);
}

async function fetchBody(pathAndQuery: string) {
  return (await requestStations(pathAndQuery)).json();
}

test('returns the fields of a Station to a caller with no account', async () => {
  expect(await fetchBody(`?${DEV_TAG_PARAMETER}&query=nigth%20harbour`)).toEqual({
    stations: [
      {
        stationId: 'dev-0',
        name: 'Night Harbour FM',
        streamUrl: expect.stringMatching(/^http:.*\/stations\/mp3\/0$/),
        tags: 'jazz,downtempo,duskdial dev',
        countryCode: 'PT',
        codec: 'MP3',
        bitrate: 64,
        favicon: '',
        favourite: false,
        lastPlayedAt: null,
      },
    ],
    totalCount: 1,
  });
});

test('combines the filters', async () => {
  const body = await fetchBody(`?${DEV_TAG_PARAMETER}&country=NO&codec=AAC`);

  expect(body).toMatchObject({ stations: [{ name: 'Skerry FM' }] });
});

test('starts a page at offset', async () => {
  const body = await fetchBody(`?${DEV_TAG_PARAMETER}&offset=23`);

  expect(body).toMatchObject({ stations: [{ stationId: 'dev-23' }], totalCount: 24 });
});

test('counts the choices of a filter', async () => {
  expect(await fetchBody(`/choices?${DEV_TAG_PARAMETER}&filter=codec`)).toEqual({
    choices: [
      { value: 'MP3', stationCount: 20 },
      { value: 'AAC', stationCount: 4 },
    ],
  });
});

test('lets a result be cached', async () => {
  const response = await requestStations('');

  expect(response.headers.get('Cache-Control')).toBe('public, max-age=3600');
});

test.each([
  ['query', `?query=${'a'.repeat(101)}`],
  ['query', '?query=a&query=b'],
  ['country', '?country=Portugal'],
  ['tag', `?tag=${'a'.repeat(101)}`],
  ['codec', '?codec=OGG'],
  ['offset', '?offset=-1'],
  ['offset', '?offset=1.5'],
  ['limit', '?limit=51'],
  ['filter', '/choices?filter=name'],
])('refuses an invalid %s with 400', async (parameter, pathAndQuery) => {
  const response = await requestStations(pathAndQuery);

  expect({ status: response.status, ...(await response.json()) }).toMatchObject({
    status: 400,
    parameter,
  });
});

test('refuses a POST', async () => {
  expect((await requestStations('', { method: 'POST' })).status).toBe(405);
});
