import { convertToPlaybackError } from '@/domain/playback/playback-error';

import type { AudioGraph } from './audio-graph';
import type { SourceEvent } from './audio-source';
import type { Playable } from './playable';
import { openSourceChain, type SourceChain } from './source-chain';

export type SlotEvent = SourceEvent | { type: 'opened' };

/** Owns a SourceChain from the moment it is requested, so that it can be closed while it opens. */
export interface SourceSlot {
  /** Null until the `opened` event. */
  chain: SourceChain | null;
  /** No event follows. */
  close(): void;
}

export function openSourceSlot(
  graph: AudioGraph,
  playable: Playable,
  startPositionSec: number,
  onEvent: (slot: SourceSlot, event: SlotEvent) => void,
): SourceSlot {
  const abortController = new AbortController();
  const { signal } = abortController;
  const slot: SourceSlot = {
    chain: null,
    close() {
      abortController.abort();
      slot.chain?.close();
      slot.chain = null;
    },
  };

  function emitEvent(event: SlotEvent): void {
    if (!signal.aborted) onEvent(slot, event);
  }

  openSourceChain(graph, playable, { startPositionSec, signal, onEvent: emitEvent }).then(
    (chain) => {
      // A native open cannot be cancelled, so a superseded one is closed when it completes.
      if (signal.aborted) return chain.close();
      slot.chain = chain;
      emitEvent({ type: 'opened' });
    },
    (error: unknown) => emitEvent({ type: 'failed', error: convertToPlaybackError(error) }),
  );
  return slot;
}
