import type { StoreApi } from 'zustand/vanilla';

import type { FileTrack } from '@/domain/cloud/cloud-file';
import type { TransferJob } from '@/domain/cloud/transfer-job';
import type { TransferOptions } from '@/services/cloud/file-transfer';

export interface TransferTask extends Required<TransferOptions> {
  ownerId: string;
  track: FileTrack;
}

export interface TransferState {
  /** The unfinished jobs by track id, in order. The running one is `queued` here. */
  jobs: ReadonlyMap<string, TransferJob>;
  /** Separate from `jobs`, so that its progress reaches only the row that shows it. */
  runningJob: TransferJob | null;
  /** The jobs that are done or have failed since the queue was last empty. */
  finishedJobs: readonly TransferJob[];
  /** Also retries a failed job. */
  addJobs(trackIds: readonly string[]): void;
  cancelJobs(trackIds: readonly string[]): void;
  /** Stops the running job and loads the stored jobs of `ownerId`. */
  setOwner(ownerId: string | null): Promise<void>;
  /** Disabling stops the running job, which stays queued. */
  setEnabled(isEnabled: boolean): void;
}

export type TransferStore = StoreApi<TransferState>;

export function getTransferJob(
  { jobs, runningJob }: TransferState,
  trackId: string,
): TransferJob | undefined {
  return runningJob?.trackId === trackId ? runningJob : jobs.get(trackId);
}
