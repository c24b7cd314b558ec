import { convertApeError } from '@/domain/playback/ape-error';
import type { AppServices } from '@/services/app-services';
import type { AudioSourceFactory } from '@/services/audio/audio-source';
import type { FileProducer } from '@/services/playback/file-producer';
import {
  type GrowingFileContext,
  openGrowingFileSource,
} from '@/services/playback/growing-file-source';

type ApeContext = GrowingFileContext & Pick<AppServices, 'apeDecoder' | 'cacheStorage'>;

function createApeProducer(
  { apeDecoder, cacheStorage }: ApeContext,
  inputUri: string,
): FileProducer {
  return {
    kind: 'decoder',
    format: 'wav',
    writeFile: ({ path, ...task }) =>
      apeDecoder
        .decodeFile({ ...task, inputUri, outputUri: cacheStorage.getUri(path) })
        .catch((error: Error) => {
          throw convertApeError(error);
        }),
  };
}

/** Extends `context.audioSourceFactory` to APE, which the audio library cannot decode. */
export function createApeSourceFactory(context: ApeContext): AudioSourceFactory {
  return {
    openSource: (location, request) =>
      location.kind === 'file' && location.format === 'ape'
        ? openGrowingFileSource(context, createApeProducer(context, location.uri), request)
        : context.audioSourceFactory.openSource(location, request),
  };
}
