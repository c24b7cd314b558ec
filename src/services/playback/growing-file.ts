import { createEmitter } from '@/services/async/emitter';

export interface WriteProgress {
  /** The track position up to which the file holds audio. */
  endSec: number;
  /** What to open in place of the cache path, where a stored file cannot grow. */
  uri?: string;
}

export interface WriteControls {
  /** Aborted when the file has no reader left. The producer then stops and settles. */
  signal: AbortSignal;
  /** The last report describes the complete file. */
  onProgress(progress: WriteProgress): void;
  /** Resolves when a reader needs more than has been reported, or when `signal` is aborted. */
  waitForDemand(): Promise<void>;
}

export type WriteState = WriteProgress &
  ({ status: 'writing' } | { status: 'complete' } | { status: 'failed'; error: unknown });

/** The progress of one producer, as its readers see it. */
export interface GrowingFile {
  getState(): WriteState;
  waitForChange(): Promise<void>;
  /** Lets a producer that waits for demand write up to the track position `endSec`. */
  requestData(endSec: number): void;
  /** Resolves when the producer has stopped. */
  abort(): Promise<void>;
}

export function createGrowingFile(write: (controls: WriteControls) => Promise<void>): GrowingFile {
  const abortController = new AbortController();
  const { signal } = abortController;
  const changeEmitter = createEmitter();
  let state: WriteState = { status: 'writing', endSec: 0 };
  let requestedEndSec = 0;

  function setState(nextState: WriteState): void {
    state = nextState;
    changeEmitter.emit();
  }

  function waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = changeEmitter.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  const completion = write({
    signal,
    onProgress: (progress) => setState({ ...progress, status: 'writing' }),
    async waitForDemand() {
      while (state.endSec >= requestedEndSec && !signal.aborted) await waitForChange();
    },
  }).then(
    () => setState({ ...state, status: 'complete' }),
    (error: unknown) => setState({ ...state, status: 'failed', error }),
  );

  return {
    getState: () => state,
    waitForChange,
    requestData(endSec) {
      if (endSec <= requestedEndSec) return;
      requestedEndSec = endSec;
      changeEmitter.emit();
    },
    abort() {
      abortController.abort();
      changeEmitter.emit();
      return completion;
    },
  };
}
