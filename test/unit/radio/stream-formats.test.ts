import { parseIcyTitle } from '@/domain/radio/icy-title';
import { parseStreamPlaylist } from '@/domain/radio/stream-playlist';
import { httpStreamProbe } from '@/services/radio/http-stream-probe';
import { startHttpServer } from '@test/support/http-server';

test.each([
  ["StreamTitle='A - It's Late';", "A - It's Late"],
  ["StreamTitle='A - Rockin';StreamUrl='';\0\0", 'A - Rockin'],
  ["StreamTitle='A - Rockin'';StreamUrl='http://a.example/';", "A - Rockin'"],
  ["StreamTitle='Guns N'; Roses - Patience';", "Guns N'; Roses - Patience"],
  ["StreamTitle='J\xf3ga';", 'Jóga'],
  ["StreamTitle='J\xc3\xb3ga';", 'Jóga'],
  ["StreamTitle=' - ';", null],
  ["StreamTitle='';", null],
  ['', null],
])('the ICY block %j has the title %j', (metadata, expectedTitle) => {
  expect(parseIcyTitle(metadata)).toBe(expectedTitle);
});

describe('parseStreamPlaylist', () => {
  const FIRST_URL = 'http://a.example/live?id=1';
  const SECOND_URL = 'https://b.example/';

  test.each([
    ['orders PLS entries by number', `[playlist]\nFile10=${SECOND_URL}\nFile2=${FIRST_URL}`],
    [
      'reads a PLS from Windows',
      `\ufeff[Playlist]\r\nfile1 = ${FIRST_URL}\r\nTitle1=A\r\nFile2=${SECOND_URL}\r\n`,
    ],
    ['reads an extended M3U', `#EXTM3U\n#EXTINF:-1,A\n${FIRST_URL}\n\n${SECOND_URL}`],
    ['reads an M3U without a header', `${FIRST_URL}\r${SECOND_URL}`],
    ['resolves a relative entry', `#EXTM3U\nlive?id=1\n${SECOND_URL}`],
    ['omits other schemes', `mms://a.example/\nfile:///music/a.mp3\n${FIRST_URL}\n${SECOND_URL}`],
  ])('%s', (_name, text) => {
    expect(parseStreamPlaylist(text, 'http://a.example/list')).toEqual([FIRST_URL, SECOND_URL]);
  });

  test('finds no entry in a web page', () => {
    expect(parseStreamPlaylist(`<html>\n${FIRST_URL}\n</html>`, FIRST_URL)).toEqual([]);
  });
});

describe('httpStreamProbe', () => {
  async function identifyResponse(listener) {
    return httpStreamProbe.identifyContent(
      await startHttpServer(listener),
      new AbortController().signal,
    );
  }

  test.each([
    ['a playlist with the type of a stream', 'audio/mpeg', 'http://a.example/', 'playlist'],
    ['an HLS manifest', 'text/plain', '#EXTM3U\n#EXT-X-TARGETDURATION:6\n1.ts', 'supported'],
    ['a web page', 'text/html', '<html></html>', 'unsupported'],
    ['a playlist over 64 kB', 'audio/x-mpegurl', 'http://a.example/\n'.repeat(4000), 'unsupported'],
  ])('identifies %s', async (_name, contentType, body, expectedKind) => {
    const content = await identifyResponse((_request, response) =>
      response.setHeader('Content-Type', contentType).end(body),
    );

    expect(content.kind).toBe(expectedKind);
  });

  test.each([
    ['audio/aacp', 'supported'],
    ['application/ogg', 'unsupported'],
  ])('identifies an endless %s stream from its first bytes', async (contentType, expectedKind) => {
    const content = await identifyResponse((_request, response) =>
      response.setHeader('Content-Type', contentType).write(Buffer.alloc(100)),
    );

    expect(content.kind).toBe(expectedKind);
  });

  test('resolves entries against the URL that a redirect leads to', async () => {
    const content = await identifyResponse((request, response) =>
      request.url === '/'
        ? response.writeHead(302, { Location: '/moved/list' }).end()
        : response.end('#EXTM3U\nlive'),
    );

    expect(content).toMatchObject({ entryUrls: [expect.stringMatching(/\/moved\/live$/)] });
  });

  test.each([
    ['an error status', (_request, response) => response.writeHead(404).end()],
    ['a dropped connection', (_request, response) => response.destroy()],
  ])('reports %s as unreachable', async (_name, listener) => {
    expect(await identifyResponse(listener)).toEqual({ kind: 'unreachable' });
  });
});
