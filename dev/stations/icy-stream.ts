import type { IncomingMessage, ServerResponse } from 'node:http';
import { setInterval } from 'node:timers';

const METADATA_INTERVAL_BYTE_COUNT = 2000;
const METADATA_UNIT_BYTE_COUNT = 16;
/** Like Icecast, the server starts with a burst that fills the player's buffer. */
const BURST_SEC = 8;
const WRITE_INTERVAL_MS = 100;

export interface Song {
  title: string;
  /** MP3 or ADTS frames, with no container. */
  frames: Buffer;
  bytesPerSecond: number;
}

export interface IcyStreamOptions {
  contentType: string;
  /** Played in a loop. */
  songs: readonly Song[];
  /** The stream sends this much audio, and then nothing, with the connection left open. */
  stallAfterSec?: number;
}

/** Yields blocks of exactly METADATA_INTERVAL_BYTE_COUNT bytes, without end. */
function* generateBlocks(songs: readonly Song[]): Generator<{ song: Song; audio: Buffer }, never> {
  let pendingBytes = Buffer.alloc(0);
  for (;;) {
    for (const song of songs) {
      pendingBytes = Buffer.concat([pendingBytes, song.frames]);
      while (pendingBytes.length >= METADATA_INTERVAL_BYTE_COUNT) {
        yield { song, audio: pendingBytes.subarray(0, METADATA_INTERVAL_BYTE_COUNT) };
        pendingBytes = pendingBytes.subarray(METADATA_INTERVAL_BYTE_COUNT);
      }
    }
  }
}

/** A length byte, then the text, padded with zeros. */
function createMetadataBlock(title: string): Buffer {
  const text = Buffer.from(`StreamTitle='${title}';`);
  const unitCount = Math.ceil(text.length / METADATA_UNIT_BYTE_COUNT);
  return Buffer.concat([Buffer.of(unitCount), text], 1 + unitCount * METADATA_UNIT_BYTE_COUNT);
}

/** Streams in real time until the client disconnects, with song titles if the client asks for them. */
export function sendIcyStream(
  request: IncomingMessage,
  response: ServerResponse,
  { contentType, songs, stallAfterSec = Infinity }: IcyStreamOptions,
): void {
  const includesMetadata = request.headers['icy-metadata'] === '1';
  const blocks = generateBlocks(songs);
  const startTimeMs = Date.now();
  let sentSec = 0;

  function sendDueBlocks(): void {
    const dueSec = Math.min(BURST_SEC + (Date.now() - startTimeMs) / 1000, stallAfterSec);
    while (sentSec < dueSec && !response.writableNeedDrain) {
      const { song, audio } = blocks.next().value;
      response.write(audio);
      if (includesMetadata) response.write(createMetadataBlock(song.title));
      sentSec += audio.length / song.bytesPerSecond;
    }
  }

  response.writeHead(200, {
    'Content-Type': contentType,
    'Cache-Control': 'no-store',
    ...(includesMetadata && { 'icy-metaint': METADATA_INTERVAL_BYTE_COUNT }),
  });
  const timer = setInterval(sendDueBlocks, WRITE_INTERVAL_MS);
  response.on('drain', sendDueBlocks).on('close', () => clearInterval(timer));
  sendDueBlocks();
}
