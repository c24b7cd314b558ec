import { convertToPlaybackError, type PlaybackError } from '@/domain/playback/playback-error';
import { parseIcyTitle } from '@/domain/radio/icy-title';
import type { AudioSource, SourceEvent, SourceRequest } from '@/services/audio/audio-source';
import { type CancelDeadline, scheduleTimeout } from '@/services/scheduler/scheduler';

import { createConnectionError, openStream, type StreamServices } from './open-stream';

const STALL_TIMEOUT_MS = 10_000;
/** Gives the phone time to change from Wi-Fi to mobile data. */
const RETRY_DELAY_MS = 2000;
/** A connection that has played this long has recovered, so its failure gets every retry again. */
const RECOVERED_AFTER_SEC = 30;

export interface StationSourceOptions {
  streamUrl: string;
  maxRetryCount: number;
}

/** A live stream that reconnects after a stall or a dropped connection, and reports song titles. */
export class StationSource implements AudioSource {
  private readonly services: StreamServices;
  private readonly options: StationSourceOptions;
  private readonly request: SourceRequest;
  private connectionController: AbortController | null = null;
  private source: AudioSource | null = null;
  /** Cancels the stall timeout or the retry delay. Only one of them is ever pending. */
  private cancelDeadline: CancelDeadline | null = null;
  private retryCount = 0;
  private icyMetadata = '';

  constructor(services: StreamServices, options: StationSourceOptions, request: SourceRequest) {
    this.services = services;
    this.options = options;
    this.request = request;
  }

  start(): void {
    void this.connect();
  }

  /** Disconnects, so that the next start is at the live position. */
  pause(): void {
    this.disconnect();
  }

  seek(positionSec: number): void {
    throw new Error(`A live stream cannot seek to positionSec ${positionSec}`);
  }

  getPositionSec(): number {
    return this.source?.getPositionSec() ?? 0;
  }

  close(): void {
    this.disconnect();
  }

  private async connect(): Promise<void> {
    this.disconnect();
    this.connectionController = new AbortController();
    const { signal } = this.connectionController;
    try {
      const source = await openStream(this.services, this.options.streamUrl, {
        destination: this.request.destination,
        startPositionSec: 0,
        signal,
        onEvent: (event) => this.handleEvent(event),
      });
      if (signal.aborted) return source.close();
      this.source = source;
      this.restartStallTimeout();
      source.start();
    } catch (error) {
      if (!signal.aborted) this.handleFailure(convertToPlaybackError(error));
    }
  }

  private disconnect(): void {
    this.cancelDeadline?.();
    this.connectionController?.abort();
    this.source?.close();
    this.source = null;
  }

  private handleEvent(event: SourceEvent): void {
    if (event.type === 'ended')
      return this.handleFailure(createConnectionError('The stream ended'));
    if (event.type === 'position') {
      if (event.positionSec >= RECOVERED_AFTER_SEC) this.retryCount = 0;
      this.restartStallTimeout();
      this.reportTitleChange();
    }
    this.request.onEvent(event);
  }

  private reportTitleChange(): void {
    const icyMetadata = this.source?.getIcyMetadata?.() ?? '';
    if (icyMetadata === this.icyMetadata) return;
    this.icyMetadata = icyMetadata;
    this.request.onEvent({ type: 'streamTitle', title: parseIcyTitle(icyMetadata) });
  }

  private handleFailure(error: PlaybackError): void {
    this.disconnect();
    if (error.reason !== 'network' || this.retryCount >= this.options.maxRetryCount) {
      return this.request.onEvent({ type: 'failed', error });
    }
    this.retryCount++;
    this.replaceDeadline(RETRY_DELAY_MS, () => this.start());
    this.request.onEvent({ type: 'buffering' });
  }

  /** A finished HLS playlist emits no event at all, so a stall is the absence of position events. */
  private restartStallTimeout(): void {
    this.replaceDeadline(STALL_TIMEOUT_MS, () =>
      this.handleFailure(createConnectionError(`The stream stalled for ${STALL_TIMEOUT_MS} ms`)),
    );
  }

  private replaceDeadline(delayMs: number, callback: () => void): void {
    this.cancelDeadline?.();
    this.cancelDeadline = scheduleTimeout(this.services.scheduler, delayMs, callback);
  }
}
