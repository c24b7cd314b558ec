import { createStore } from 'zustand/vanilla';

import {
  CloudError,
  type CloudFailureReason,
  getCloudFailureReason,
} from '@/domain/cloud/cloud-error';
import { isFileTrack } from '@/domain/cloud/cloud-file';
import {
  createFailedJob,
  createQueuedJob,
  getRepeatedFailure,
  RUNNING_STATES,
  summarizeJobs,
  type TransferJob,
  type TransferKind,
} from '@/domain/cloud/transfer-job';
import { formatQuantity } from '@/domain/text/format';
import { deleteJobs, saveJobs, selectJobs } from '@/services/cloud/transfer-repository';
import { selectTrack } from '@/services/library/track-repository';
import type { StoreContext } from '@/stores/store-context';

import type { TransferState, TransferStore, TransferTask } from './transfer-state';

/** Runs jobs one at a time. They are stored, so that they continue after a restart. */
export function createTransferStore(
  { database, logger, toastStore }: StoreContext,
  kind: TransferKind,
  transferTrack: (task: TransferTask) => Promise<void>,
): TransferStore {
  const { showError, showToast } = toastStore.getState();
  const store = createStore<TransferState>(() => ({
    jobs: new Map(),
    runningJob: null,
    finishedJobs: [],
    addJobs,
    cancelJobs,
    setOwner,
    setEnabled,
  }));
  const { getState, setState } = store;
  let ownerId: string | null = null;
  let isEnabled = false;
  /** Set until the running job has settled, which is later than its abort. */
  let runningController: AbortController | null = null;

  function reportSaveFailure(error: unknown): void {
    showError(`Your list of ${kind}s couldn’t be saved.`, error);
  }

  function storeJobs(jobs: TransferJob[]): void {
    if (ownerId === null) return;
    const entries = jobs.map((job) => [job.trackId, job] as const);
    setState({ jobs: new Map([...getState().jobs, ...entries]) });
    saveJobs(database, kind, ownerId, jobs).catch(reportSaveFailure);
  }

  function removeJobs(trackIds: readonly string[]): void {
    const jobs = new Map(getState().jobs);
    trackIds.forEach((trackId) => jobs.delete(trackId));
    setState({ jobs });
    deleteJobs(database, kind, trackIds).catch(reportSaveFailure);
  }

  function stopRunningJob(): void {
    runningController?.abort();
    setState({ runningJob: null });
  }

  /** Resolves to the job in its final state. */
  async function runJob(
    trackId: string,
    jobOwnerId: string,
    signal: AbortSignal,
  ): Promise<TransferJob> {
    const job = { ...createQueuedJob(trackId), state: RUNNING_STATES[kind] };
    setState({ runningJob: job });
    try {
      const track = await selectTrack(database, trackId);
      if (!track || !isFileTrack(track)) {
        throw new CloudError('missingFile', `trackId "${trackId}" has no file`);
      }
      await transferTrack({
        ownerId: jobOwnerId,
        track,
        signal,
        onProgress(byteCount) {
          if (!signal.aborted) {
            setState({ runningJob: { ...job, progress: byteCount / track.byteCount } });
          }
        },
      });
      return { ...job, state: 'done', progress: 1 };
    } catch (error) {
      if (!(error instanceof CloudError)) logger.logError(error);
      return createFailedJob(trackId, getCloudFailureReason(error));
    }
  }

  function getQueuedJobs(): TransferJob[] {
    return [...getState().jobs.values()].filter(({ state }) => state === 'queued');
  }

  function failQueuedJobs(reason: CloudFailureReason): void {
    const failedJobs = getQueuedJobs().map(({ trackId }) => createFailedJob(trackId, reason));
    storeJobs(failedJobs);
    setState({ finishedJobs: [...getState().finishedJobs, ...failedJobs] });
  }

  function finishJob(job: TransferJob): void {
    if (job.state === 'done') removeJobs([job.trackId]);
    else storeJobs([job]);
    setState({ runningJob: null, finishedJobs: [...getState().finishedJobs, job] });
    const repeatedFailure = getRepeatedFailure(getState().finishedJobs);
    if (repeatedFailure) failQueuedJobs(repeatedFailure);
  }

  function reportFinishedJobs(): void {
    const { finishedJobs } = getState();
    if (finishedJobs.length === 0) return;
    const hasFailure = finishedJobs.some(({ state }) => state === 'failed');
    const showSummary = hasFailure ? showError : showToast;
    showSummary(summarizeJobs(kind, finishedJobs));
    setState({ finishedJobs: [] });
  }

  async function runQueuedJobs(): Promise<void> {
    while (isEnabled && ownerId !== null && !runningController) {
      const [nextJob] = getQueuedJobs();
      if (!nextJob) return reportFinishedJobs();
      runningController = new AbortController();
      const { signal } = runningController;
      const finishedJob = await runJob(nextJob.trackId, ownerId, signal);
      runningController = null;
      if (!signal.aborted) finishJob(finishedJob);
    }
  }

  function addJobs(trackIds: readonly string[]): void {
    storeJobs(trackIds.map(createQueuedJob));
    void runQueuedJobs();
  }

  function cancelJobs(trackIds: readonly string[]): void {
    const { runningJob } = getState();
    if (runningJob && trackIds.includes(runningJob.trackId)) stopRunningJob();
    removeJobs(trackIds);
  }

  async function setOwner(nextOwnerId: string | null): Promise<void> {
    stopRunningJob();
    ownerId = nextOwnerId;
    setState({ jobs: new Map(), finishedJobs: [] });
    if (nextOwnerId === null) return;
    const storedJobs = await selectJobs(database, kind, nextOwnerId);
    if (ownerId !== nextOwnerId) return;
    const entries = storedJobs.map((job) => [job.trackId, job] as const);
    setState({ jobs: new Map([...entries, ...getState().jobs]) });
    const queuedCount = getQueuedJobs().length;
    if (isEnabled && queuedCount > 0) {
      showToast(`Resuming ${formatQuantity(queuedCount, `interrupted ${kind}`)}`);
    }
    void runQueuedJobs();
  }

  function setEnabled(value: boolean): void {
    isEnabled = value;
    if (isEnabled) void runQueuedJobs();
    else stopRunningJob();
  }

  return store;
}
