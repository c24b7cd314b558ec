import type { Transition } from '@/domain/playback/transition';

import type { AudioGraph } from './audio-graph';
import type { SourceEvent } from './audio-source';
import type { Playable } from './playable';
import { openSourceSlot, type SlotEvent, type SourceSlot } from './source-slot';

const PRELOAD_LEAD_SEC = 30;
/** A transition is scheduled late, because a pause, a seek or an underrun moves it. */
const MAX_SCHEDULE_LEAD_SEC = 1;
/** The time that a decoder needs to produce its first frames. */
const MIN_SCHEDULE_LEAD_SEC = 0.05;

/** `advanced`: the next playable has become the current one. `ended`: nothing was ready to follow. */
export type EngineEvent = SourceEvent | { type: 'advanced' };

export interface NextPlayable {
  playable: Playable;
  transition: Transition;
}

/**
 * Plays one source and joins the next one to it. It is driven only by audio events, so it keeps
 * working when Android suspends JavaScript timers.
 */
export class AudioEngine {
  private readonly graph: AudioGraph;
  private readonly emitEvent: (event: EngineEvent) => void;
  private isPlaying = false;
  private next: NextPlayable | null = null;
  private isNextScheduled = false;
  private currentSlot: SourceSlot | null = null;
  private nextSlot: SourceSlot | null = null;
  /** The previous source, while it fades out. */
  private outgoingSlot: SourceSlot | null = null;

  constructor(graph: AudioGraph, onEvent: (event: EngineEvent) => void) {
    this.graph = graph;
    this.emitEvent = onEvent;
  }

  hasSource(): boolean {
    return this.currentSlot !== null;
  }

  /** Replaces every source and starts `playable` as soon as it has opened. */
  play(playable: Playable, startPositionSec: number): void {
    this.stop();
    this.isPlaying = true;
    this.currentSlot = this.openSlot(playable, startPositionSec);
  }

  resume(): void {
    this.isPlaying = true;
    this.updateGains();
    this.currentSlot?.chain?.start();
  }

  pause(): void {
    this.isPlaying = false;
    this.cancelTransitions();
    this.currentSlot?.chain?.pause();
  }

  /** Returns false if no source is open to seek in. */
  seek(positionSec: number): boolean {
    if (!this.currentSlot?.chain) return false;
    this.cancelTransitions();
    this.currentSlot.chain.seek(positionSec);
    return true;
  }

  stop(): void {
    this.isPlaying = false;
    this.setNext(null);
    this.closeOutgoingSlot();
    this.currentSlot?.close();
    this.currentSlot = null;
  }

  /** Replaces what follows the current source, even if that is already preloaded or scheduled. */
  setNext(next: NextPlayable | null): void {
    this.closeNextSlot();
    this.next = next;
    this.prepareTransition();
  }

  /** Applies each open playable's gain. A suspended context drops automation, so a pause defers it. */
  updateGains(): void {
    if (!this.isPlaying) return;
    for (const slot of [this.outgoingSlot, this.currentSlot, this.nextSlot]) {
      slot?.chain?.updateGain();
    }
  }

  private openSlot(playable: Playable, startPositionSec: number): SourceSlot {
    return openSourceSlot(this.graph, playable, startPositionSec, (slot, event) => {
      if (slot === this.nextSlot) this.handleNextEvent(event);
      else if (slot === this.currentSlot) this.handleCurrentEvent(event);
      else if (event.type === 'ended' || event.type === 'failed') this.closeOutgoingSlot();
    });
  }

  private handleCurrentEvent(event: SlotEvent): void {
    switch (event.type) {
      case 'opened':
        if (this.isPlaying) this.resume();
        return;
      case 'position':
      case 'buffering':
        if (!this.isPlaying) return;
        this.prepareTransition();
        return this.emitEvent(event);
      case 'streamTitle':
        return this.emitEvent(event);
      case 'ended':
        if (this.nextSlot?.chain && this.isPlaying) return this.advance({ isFading: false });
        this.stop();
        return this.emitEvent(event);
      case 'failed':
        this.stop();
        return this.emitEvent(event);
    }
  }

  private handleNextEvent(event: SlotEvent): void {
    if (event.type === 'opened') this.prepareTransition();
    if (event.type === 'position' && this.isNextScheduled) this.advance({ isFading: true });
    // The failure recurs, and is reported, when that playable is played after `ended`.
    if (event.type === 'failed' || event.type === 'ended') this.setNext(null);
  }

  /** Opens the next source, and later schedules it, as the current one nears its end. */
  private prepareTransition(): void {
    const currentChain = this.currentSlot?.chain;
    const endFrame = currentChain?.getEndFrame() ?? null;
    if (!currentChain || endFrame === null) return;
    if (!this.isPlaying || !this.next || this.isNextScheduled) return;

    const { playable, transition } = this.next;
    const { currentTime, sampleRate } = this.graph.context;
    const fadeSec = transition.kind === 'crossfade' ? transition.durationSec : 0;
    const leadSec = endFrame / sampleRate - fadeSec - currentTime;
    if (leadSec > PRELOAD_LEAD_SEC) return;
    this.nextSlot ??= this.openSlot(playable, 0);

    const nextChain = this.nextSlot.chain;
    if (!nextChain || transition.kind === 'sequential' || leadSec > MAX_SCHEDULE_LEAD_SEC) return;
    const earliestFrame = Math.ceil((currentTime + MIN_SCHEDULE_LEAD_SEC) * sampleRate);
    const startFrame = Math.max(endFrame - Math.round(fadeSec * sampleRate), earliestFrame);
    if (startFrame > endFrame) return;
    this.isNextScheduled = true;
    nextChain.scheduleStart(startFrame, endFrame);
    currentChain.scheduleEnd(startFrame, endFrame);
  }

  private advance({ isFading }: { isFading: boolean }): void {
    const hasStarted = this.isNextScheduled;
    this.closeOutgoingSlot();
    this.outgoingSlot = this.currentSlot;
    this.currentSlot = this.nextSlot;
    this.nextSlot = null;
    this.next = null;
    this.isNextScheduled = false;
    if (!isFading) this.closeOutgoingSlot();
    if (!hasStarted) this.resume();
    this.emitEvent({ type: 'advanced' });
  }

  private cancelTransitions(): void {
    this.closeOutgoingSlot();
    if (this.isNextScheduled) this.closeNextSlot();
  }

  private closeNextSlot(): void {
    if (this.isNextScheduled) this.currentSlot?.chain?.cancelScheduledEnd();
    this.isNextScheduled = false;
    this.nextSlot?.close();
    this.nextSlot = null;
  }

  private closeOutgoingSlot(): void {
    this.outgoingSlot?.close();
    this.outgoingSlot = null;
  }
}
