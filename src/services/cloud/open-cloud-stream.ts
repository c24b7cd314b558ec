import { CloudError, getCloudFailureMessage } from '@/domain/cloud/cloud-error';
import { PlaybackError } from '@/domain/playback/playback-error';
import { getFileDurationMs } from '@/domain/playback/segment';
import type { Track } from '@/domain/track';
import type { AppServices } from '@/services/app-services';
import type { AudioSource, SourceRequest } from '@/services/audio/audio-source';
import { REQUEST_TIMEOUT_MS } from '@/services/backend/backend-client';
import { hasFreeSpace } from '@/services/files/free-space';
import { estimateEndSec, type WriteTask } from '@/services/playback/file-producer';
import {
  type GrowingFileContext,
  openGrowingFileSource,
} from '@/services/playback/growing-file-source';
import { scheduleTimeout } from '@/services/scheduler/scheduler';

type StreamContext = GrowingFileContext &
  Pick<AppServices, 'cacheStorage' | 'fileTransfer' | 'mediaStore' | 'scheduler'>;

/** No transfer failure may mark the track, as `decode` and `missing` would. */
function convertStreamError(error: unknown): PlaybackError {
  const isDeleted = error instanceof CloudError && error.reason === 'notFound';
  return new PlaybackError(isDeleted ? 'disabled' : 'network', 'The cloud stream failed', {
    userMessage: error instanceof CloudError ? getCloudFailureMessage(error) : undefined,
    cause: error,
  });
}

/** The request's own timeout is a JavaScript timer, which Android suspends with the screen off. */
function requestStreamUrl(
  { mediaStore, scheduler }: StreamContext,
  key: string,
  signal: AbortSignal,
): Promise<string> {
  return new Promise((resolve, reject) => {
    const cancelTimeout = scheduleTimeout(scheduler, REQUEST_TIMEOUT_MS, () =>
      reject(new CloudError('timeout', `getStreamUrl exceeded ${REQUEST_TIMEOUT_MS} ms`)),
    );
    mediaStore.getStreamUrl(key, signal).finally(cancelTimeout).then(resolve, reject);
  });
}

async function writeStream(
  context: StreamContext,
  track: Track,
  { path, signal, onProgress }: WriteTask,
): Promise<void> {
  const { cacheStorage, fileTransfer } = context;
  if (track.cloudKey === null) throw new CloudError('notFound', 'track.cloudKey is null');
  if (!(await hasFreeSpace(cacheStorage, track.byteCount))) {
    throw new CloudError('noSpace', `No free space for byteCount ${track.byteCount}`);
  }
  const url = await requestStreamUrl(context, track.cloudKey, signal);
  const file = { byteCount: track.byteCount, durationMs: getFileDurationMs(track) };
  let writtenByteCount = 0;
  await fileTransfer.streamFile(url, path, {
    signal,
    onProgress(byteCount, uri) {
      writtenByteCount = byteCount;
      onProgress({ endSec: estimateEndSec(file, byteCount), uri });
    },
  });
  if (writtenByteCount !== track.byteCount) {
    throw new CloudError('damaged', `Received ${writtenByteCount} of ${track.byteCount} bytes`);
  }
}

/**
 * Plays a cloud track while it is fetched into the cache. The audio library is never given the URL:
 * it cannot stream FLAC, and it does not verify certificates.
 */
export async function openCloudStream(
  context: StreamContext,
  track: Track,
  request: SourceRequest,
  { isOnline }: { isOnline: boolean },
): Promise<AudioSource> {
  if (!isOnline) {
    throw new PlaybackError('disabled', 'Cloud streaming is disabled while isOnline is false', {
      userMessage: 'You’re offline, and this song isn’t downloaded.',
    });
  }
  return openGrowingFileSource(
    context,
    {
      kind: 'download',
      format: track.format,
      cacheKey: track.cloudKey ?? track.id,
      writeFile: (task) =>
        writeStream(context, track, task).catch((error: unknown) => {
          throw convertStreamError(error);
        }),
    },
    request,
  );
}
