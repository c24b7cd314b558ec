import { isHlsManifest, parseStreamPlaylist } from '@/domain/radio/stream-playlist';

import type { StreamContent, StreamProbe } from './stream-probe';

const MAX_PLAYLIST_BYTE_COUNT = 64_000;
const SUPPORTED_CONTENT_TYPE_PATTERN = /^audio\/(x-)?(mpeg|mp3|aac|aacp)\b/i;

/** Resolves to null as soon as the body proves to be binary or too long, so that no stream is read on. */
async function readPlaylistText({ body }: Response): Promise<string | null> {
  if (!body) return null;
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > MAX_PLAYLIST_BYTE_COUNT || chunk.value.includes(0)) {
      await reader.cancel();
      return null;
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

// Expo's global fetch streams the body, and needs no JavaScript timer.
async function fetchContent(url: string, signal: AbortSignal): Promise<StreamContent> {
  const response = await fetch(url, { signal, credentials: 'omit' });
  const text = await readPlaylistText(response);
  if (!response.ok) return { kind: 'unreachable' };
  if (text !== null) {
    if (isHlsManifest(text)) return { kind: 'supported' };
    const entryUrls = parseStreamPlaylist(text, response.url);
    if (entryUrls.length > 0) return { kind: 'playlist', entryUrls };
  }
  const contentType = response.headers.get('Content-Type') ?? '';
  return { kind: SUPPORTED_CONTENT_TYPE_PATTERN.test(contentType) ? 'supported' : 'unsupported' };
}

export const httpStreamProbe: StreamProbe = {
  identifyContent: (url, signal) =>
    fetchContent(url, signal).catch(() => ({ kind: 'unreachable' })),
};
