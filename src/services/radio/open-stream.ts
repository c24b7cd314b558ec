import { PlaybackError } from '@/domain/playback/playback-error';
import type { AppServices } from '@/services/app-services';
import type { AudioSource, SourceRequest } from '@/services/audio/audio-source';
import { scheduleTimeout } from '@/services/scheduler/scheduler';

import type { StreamContent } from './stream-probe';

const OPEN_TIMEOUT_MS = 10_000;
const MAX_PLAYLIST_DEPTH = 3;
/** Counts the station's own URL and every nested playlist. */
const MAX_URL_COUNT = 10;

export type StreamServices = Pick<AppServices, 'audioSourceFactory' | 'scheduler' | 'streamProbe'>;

type OpenResult = { kind: 'opened'; source: AudioSource } | StreamContent;

/** The decoder goes first: most URLs are streams, and fetch cannot parse an old Shoutcast response. */
async function openOrIdentifyUrl(
  { audioSourceFactory, streamProbe }: StreamServices,
  url: string,
  request: SourceRequest,
): Promise<OpenResult> {
  const source = await audioSourceFactory
    .openSource({ kind: 'stream', url }, request)
    .catch(() => null);
  if (request.signal.aborted) {
    source?.close();
    return { kind: 'unreachable' };
  }
  return source ? { kind: 'opened', source } : streamProbe.identifyContent(url, request.signal);
}

/** A native open cannot be cancelled, so a timeout or an abort resolves without waiting for it. */
function openUrlWithTimeout(
  services: StreamServices,
  url: string,
  request: SourceRequest,
): Promise<OpenResult> {
  const controller = new AbortController();
  return new Promise((resolve) => {
    function settleOpen(result: OpenResult): void {
      cancelDeadline();
      request.signal.removeEventListener('abort', abortOpen);
      if (result.kind !== 'opened') controller.abort();
      resolve(result);
    }
    const abortOpen = (): void => settleOpen({ kind: 'unreachable' });
    const cancelDeadline = scheduleTimeout(services.scheduler, OPEN_TIMEOUT_MS, abortOpen);
    request.signal.addEventListener('abort', abortOpen);
    void openOrIdentifyUrl(services, url, { ...request, signal: controller.signal }).then(
      settleOpen,
    );
  });
}

export function createConnectionError(message: string): PlaybackError {
  return new PlaybackError('network', message, {
    userMessage: 'The station isn’t responding. Check your connection and try again.',
  });
}

/**
 * Opens `streamUrl`, or the first entry that opens if it is a playlist. Rejects with a PlaybackError
 * whose reason is `network` if another attempt could succeed.
 */
export async function openStream(
  services: StreamServices,
  streamUrl: string,
  request: SourceRequest,
): Promise<AudioSource> {
  const pendingEntries = [{ url: streamUrl, depth: 0 }];
  let isRetryable = false;
  for (let urlCount = 0; urlCount < MAX_URL_COUNT && !request.signal.aborted; urlCount++) {
    const entry = pendingEntries.shift();
    if (!entry) break;
    const result = await openUrlWithTimeout(services, entry.url, request);
    if (result.kind === 'opened') return result.source;
    if (result.kind === 'playlist' && entry.depth < MAX_PLAYLIST_DEPTH) {
      pendingEntries.unshift(...result.entryUrls.map((url) => ({ url, depth: entry.depth + 1 })));
    }
    isRetryable ||= result.kind === 'unreachable' || result.kind === 'supported';
  }
  if (isRetryable) throw createConnectionError(`streamUrl ${streamUrl} did not open`);
  throw new PlaybackError('decode', `streamUrl ${streamUrl} leads to no MP3, AAC or HLS stream`, {
    userMessage: 'This stream isn’t supported. Duskdial plays MP3, AAC and HLS stations.',
  });
}
