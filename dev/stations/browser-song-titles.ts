import noop from 'lodash/noop';

import type { AudioSourceFactory } from '@/services/audio/audio-source';
import { DEV_SERVER_PORT } from '@dev/dev-server-port';

const METADATA_PATTERN = /StreamTitle='.*?';/;

/** A dev station repeats its title four times a second, so a block split between chunks can be missed. */
async function readMetadata(
  url: string,
  signal: AbortSignal,
  onMetadata: (metadata: string) => void,
): Promise<void> {
  const response = await fetch(url, { headers: { 'Icy-MetaData': '1' }, signal });
  const sink = new WritableStream<string>({
    write: (text) => METADATA_PATTERN.exec(text)?.forEach(onMetadata),
  });
  await response.body?.pipeThrough(new TextDecoderStream()).pipeTo(sink);
}

/** An audio element exposes no ICY metadata, so a second request reads a dev station's song titles. */
export function addSongTitles(factory: AudioSourceFactory): AudioSourceFactory {
  return {
    async openSource(location, request) {
      const source = await factory.openSource(location, request);
      if (location.kind !== 'stream' || new URL(location.url).port !== String(DEV_SERVER_PORT))
        return source;
      const controller = new AbortController();
      let latestMetadata = '';
      // The element reports a failure of the stream itself.
      readMetadata(
        location.url,
        controller.signal,
        (metadata) => (latestMetadata = metadata),
      ).catch(noop);
      return {
        ...source,
        getIcyMetadata: () => latestMetadata,
        close() {
          controller.abort();
          source.close();
        },
      };
    },
  };
}
