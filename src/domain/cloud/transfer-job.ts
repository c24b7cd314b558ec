import upperFirst from 'lodash/upperFirst';

import { formatByteCount, formatQuantity, joinDetails } from '@/domain/text/format';

import { CLOUD_FAILURES, type CloudFailureReason } from './cloud-error';

export type TransferKind = 'upload' | 'download';

export interface TransferJob {
  trackId: string;
  state: 'queued' | 'uploading' | 'downloading' | 'done' | 'failed';
  /** From 0 to 1. */
  progress: number;
  error: CloudFailureReason | null;
}

export const RUNNING_STATES = { upload: 'uploading', download: 'downloading' } as const;

const MAX_REPEATED_FAILURE_COUNT = 3;
const FILE_SPECIFIC_FAILURES: CloudFailureReason[] = [
  'fileTooLarge',
  'missingFile',
  'notFound',
  'damaged',
];

/** Returns the cause if the latest three jobs failed for one that will affect the others too. */
export function getRepeatedFailure(
  finishedJobs: readonly TransferJob[],
): CloudFailureReason | null {
  const reason = finishedJobs.at(-MAX_REPEATED_FAILURE_COUNT)?.error;
  if (!reason || FILE_SPECIFIC_FAILURES.includes(reason)) return null;
  const latestJobs = finishedJobs.slice(-MAX_REPEATED_FAILURE_COUNT);
  return latestJobs.every(({ error }) => error === reason) ? reason : null;
}

export function createFailedJob(trackId: string, error: CloudFailureReason): TransferJob {
  return { trackId, state: 'failed', progress: 0, error };
}

export function createQueuedJob(trackId: string): TransferJob {
  return { trackId, state: 'queued', progress: 0, error: null };
}

/** Describes jobs that have finished: "3 songs uploaded", or their failures with the last cause. */
export function summarizeJobs(kind: TransferKind, jobs: readonly TransferJob[]): string {
  const errors = jobs.flatMap(({ error }) => error ?? []);
  const lastError = errors.at(-1);
  if (!lastError) return `${formatQuantity(jobs.length, 'song')} ${kind}ed`;
  return `${formatQuantity(errors.length, 'song')} couldn’t be ${kind}ed. ${CLOUD_FAILURES[lastError].message}`;
}

/** Omits a unit that the total repeats: the "26" of "26 of 41 MB". */
export function formatPartialByteCount(byteCount: number, totalByteCount: number): string {
  const [amount = '', unit] = formatByteCount(byteCount).split(' ');
  const sharesUnit = formatByteCount(totalByteCount).endsWith(` ${unit}`);
  return byteCount === 0 || sharesUnit ? amount : `${amount} ${unit}`;
}

/** "Queued · 28 MB", "Uploading · 26 of 41 MB", "Failed · Connection lost". */
export function describeJob({ state, progress, error }: TransferJob, byteCount: number): string {
  const label = upperFirst(state);
  if (error) return joinDetails(label, CLOUD_FAILURES[error].label);
  if (state === 'queued') return joinDetails(label, formatByteCount(byteCount));
  const amount = formatPartialByteCount(Math.round(progress * byteCount), byteCount);
  return joinDetails(label, `${amount} of ${formatByteCount(byteCount)}`);
}
