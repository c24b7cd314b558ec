import { convertToPlaybackError } from '@/domain/playback/playback-error';
import type {
  AudioSource,
  AudioSourceFactory,
  SourceEvent,
  SourceRequest,
} from '@/services/audio/audio-source';

import type { FileProducer } from './file-producer';
import type { WriteState } from './growing-file';
import type { CacheFile, PlaybackCache } from './playback-cache';

const READ_AHEAD_SEC = 30;
/** Playback waits when less than this is written ahead of it. */
const MIN_BUFFER_SEC = 1;
const DEFAULT_START_BUFFER_SEC = 3;
const START_BUFFER_SEC_BY_FORMAT: Record<string, number> = {
  // An Opus reader ends at the length that the file had when it opened, and reopening is audible.
  opus: READ_AHEAD_SEC,
  // These readers open only a complete file.
  m4a: Infinity,
  ape: Infinity,
};
/** Twice the interval between position events. */
const POSITION_TOLERANCE_SEC = 0.5;

export interface GrowingFileContext {
  audioSourceFactory: AudioSourceFactory;
  playbackCache: PlaybackCache;
}

/** Reads through a sequence of ordinary sources, because one that runs out of data cannot resume. */
class GrowingFileSource implements AudioSource {
  private readonly context: GrowingFileContext;
  private readonly producer: FileProducer;
  private readonly request: SourceRequest;
  private file: CacheFile & { startSec: number };
  private reader: { source: AudioSource; stateAtOpen: WriteState } | null = null;
  private openController = new AbortController();
  private status: 'paused' | 'started' | 'closed' = 'paused';
  private positionSec: number;
  /** How far the reported `endSec` has proved to exceed the written audio. */
  private overestimateSec = 0;

  constructor(context: GrowingFileContext, producer: FileProducer, request: SourceRequest) {
    this.context = context;
    this.producer = producer;
    this.request = request;
    this.positionSec = request.startPositionSec;
    this.file = this.acquireFile();
  }

  start(contextTime?: number): void {
    this.status = 'started';
    this.reader?.source.start(contextTime);
  }

  pause(): void {
    this.status = 'paused';
    this.reader?.source.pause();
  }

  seek(positionSec: number): void {
    this.positionSec = positionSec;
    const { file, reader } = this;
    const isWritten = positionSec >= file.startSec && this.canOpenReader();
    if (isWritten && reader?.stateAtOpen.status === 'complete') {
      return reader.source.seek(positionSec - file.startSec);
    }
    if (!isWritten && this.producer.kind === 'decoder') {
      file.release();
      this.file = this.acquireFile();
    }
    this.reopenReader();
  }

  getPositionSec(): number {
    const { file, reader } = this;
    return reader ? file.startSec + reader.source.getPositionSec() : this.positionSec;
  }

  close(): void {
    if (this.status === 'closed') return;
    this.status = 'closed';
    this.closeReader();
    this.file.release();
  }

  /** Resolves when a reader is open at `positionSec`, or when this call has been superseded. */
  async openReader(): Promise<void> {
    const { signal } = this.openController;
    while (!signal.aborted && !this.reader) {
      this.requestData();
      const state = this.file.getState();
      if (this.canOpenReader()) await this.attemptOpen(state, signal);
      else if (state.status === 'failed') throw state.error;
      else await this.file.waitForChange();
    }
  }

  private async attemptOpen(stateAtOpen: WriteState, signal: AbortSignal): Promise<void> {
    const { context, file, producer, request } = this;
    try {
      const source = await context.audioSourceFactory.openSource(
        { kind: 'file', uri: file.getUri(), format: producer.format },
        {
          destination: request.destination,
          startPositionSec: this.positionSec - file.startSec,
          signal,
          onEvent: (event) => !signal.aborted && this.handleEvent(event, stateAtOpen),
        },
      );
      if (signal.aborted) return source.close();
      this.reader = { source, stateAtOpen };
      if (this.status === 'started') source.start();
    } catch (error) {
      if (signal.aborted) return;
      if (stateAtOpen.status === 'complete' || producer.kind === 'decoder') throw error;
      // The bytes so far may be only tags and artwork.
      this.overestimateSec = stateAtOpen.endSec - this.positionSec;
    }
  }

  private reopenReader(): void {
    this.closeReader();
    this.openController = new AbortController();
    const { signal } = this.openController;
    if (this.status === 'started' && !this.canOpenReader()) {
      this.request.onEvent({ type: 'buffering' });
    }
    this.openReader().catch((error: unknown) => {
      if (signal.aborted) return;
      this.request.onEvent({ type: 'failed', error: convertToPlaybackError(error) });
    });
  }

  private closeReader(): void {
    this.openController.abort();
    this.reader?.source.close();
    this.reader = null;
  }

  private handleEvent(event: SourceEvent, stateAtOpen: WriteState): void {
    const readableState = this.producer.format === 'opus' ? stateAtOpen : this.file.getState();
    const wasPartial = stateAtOpen.status !== 'complete';
    if (event.type === 'ended' && wasPartial && !this.isAtEnd(readableState)) {
      return this.handleUnderrun(readableState);
    }
    if (event.type !== 'position') return this.request.onEvent(event);

    const positionSec = this.file.startSec + event.positionSec;
    // An Ogg reader restarts from 0 when it is opened beyond the written data.
    if (wasPartial && positionSec < this.positionSec - POSITION_TOLERANCE_SEC) {
      return this.handleUnderrun(stateAtOpen);
    }
    this.positionSec = positionSec;
    this.requestData();
    if (this.hasBuffer(readableState, MIN_BUFFER_SEC))
      this.request.onEvent({ ...event, positionSec });
    else this.reopenReader();
  }

  private handleUnderrun({ endSec }: WriteState): void {
    this.overestimateSec = Math.max(0, endSec - this.positionSec);
    this.reopenReader();
  }

  private acquireFile(): CacheFile & { startSec: number } {
    const { context, producer } = this;
    const startSec = producer.kind === 'decoder' ? this.positionSec : 0;
    const file = context.playbackCache.acquireFile({
      key: producer.kind === 'download' ? producer.cacheKey : null,
      extension: producer.format,
      writeFile: (path, controls) => producer.writeFile({ ...controls, path, startSec }),
    });
    return { ...file, startSec };
  }

  private requestData(): void {
    this.file.requestData(this.positionSec + this.overestimateSec + READ_AHEAD_SEC);
  }

  private canOpenReader(): boolean {
    const bufferSec = START_BUFFER_SEC_BY_FORMAT[this.producer.format] ?? DEFAULT_START_BUFFER_SEC;
    return this.hasBuffer(this.file.getState(), bufferSec);
  }

  private hasBuffer({ status, endSec }: WriteState, bufferSec: number): boolean {
    return status === 'complete' || endSec - this.overestimateSec >= this.positionSec + bufferSec;
  }

  private isAtEnd({ status, endSec }: WriteState): boolean {
    return status === 'complete' && this.positionSec >= endSec - POSITION_TOLERANCE_SEC;
  }
}

/** Plays a cache file while `producer` writes it. Resolves when enough is written to start. */
export async function openGrowingFileSource(
  context: GrowingFileContext,
  producer: FileProducer,
  request: SourceRequest,
): Promise<AudioSource> {
  const source = new GrowingFileSource(context, producer, request);
  if (request.signal.aborted) source.close();
  request.signal.addEventListener('abort', () => source.close());
  try {
    await source.openReader();
    return source;
  } catch (error) {
    source.close();
    throw error;
  }
}
