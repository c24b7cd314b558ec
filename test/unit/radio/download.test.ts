import { downloadRows } from '@functions/stations/catalogue/download-rows';
import { startHttpServer } from '@test/support/http-server';

const STATION_IDS = ['a', 'b', 'c', 'd', 'e'];

function sendPage(request, response, maxPageSize = Infinity) {
  const { searchParams } = new URL(request.url, 'http://127.0.0.1');
  const offset = Number(searchParams.get('offset'));
  const limit = Math.min(Number(searchParams.get('limit')), maxPageSize);
  const ids = STATION_IDS.slice(offset, offset + limit);
  response.end(JSON.stringify(ids.map((stationuuid) => ({ stationuuid }))));
}

async function downloadIds(listener) {
  const serverUrl = await startHttpServer(listener);
  const options = { serverUrl, pageSize: 2, retryDelayMs: 0, onProgress() {} };
  const rows = await downloadRows(options);
  return rows.map(({ stationuuid }) => stationuuid);
}

test('downloads every page', async () => {
  expect(await downloadIds(sendPage)).toEqual(STATION_IDS);
});

test('misses no station when the server caps the page size', async () => {
  expect(await downloadIds((request, response) => sendPage(request, response, 1))).toEqual(
    STATION_IDS,
  );
});

test.each([
  ['an error status', (response) => response.writeHead(502).end()],
  ['a dropped connection', (response) => response.destroy()],
  ['a truncated body', (response) => response.end('[{"stationuuid":')],
])('retries a page after %s', async (_name, failRequest) => {
  let requestCount = 0;

  const ids = await downloadIds((request, response) =>
    ++requestCount === 2 ? failRequest(response) : sendPage(request, response),
  );

  expect(ids).toEqual(STATION_IDS);
});

test('fails after four attempts at a page', async () => {
  await expect(downloadIds((_request, response) => response.writeHead(503).end())).rejects.toThrow(
    'failed 4 times: The server answered with status 503',
  );
});

test('refuses an empty directory', async () => {
  await expect(downloadIds((_request, response) => response.end('[]'))).rejects.toThrow(
    'listed no stations',
  );
});

test('names the app in its User-Agent', async () => {
  let userAgent;

  await downloadIds((request, response) => {
    userAgent = request.headers['user-agent'];
    sendPage(request, response);
  });

  expect(userAgent).toMatch(/^Duskdial\//);
});
