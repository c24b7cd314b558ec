import upperFirst from 'lodash/upperFirst';

import { formatByteCount, formatCount, joinDetails } from '@/domain/text/format';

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

export function createQueuedJob(trackId: string): TransferJob {
  return { trackId, state: 'queued', progress: 0, error: null };
}

/** Describes jobs that have finished: "3 songs uploaded", or their failures with the last cause. */
export function summarizeJobs(kind: TransferKind, jobs: readonly TransferJob[]): string {
  const errors = jobs.flatMap(({ error }) => error ?? []);
  const lastError = errors.at(-1);
  if (!lastError) return `${formatCount(jobs.length, 'song')} ${kind}ed`;
  return `${formatCount(errors.length, 'song')} couldn’t be ${kind}ed. ${CLOUD_FAILURES[lastError].message}`;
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
