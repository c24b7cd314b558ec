/** `label` fits in a row. `message` is a sentence. */
export const CLOUD_FAILURES = {
  network: { label: 'Connection lost', message: 'Check your connection and try again.' },
  timeout: { label: 'Timed out', message: 'The server took too long to answer.' },
  server: { label: 'Server problem', message: 'The server has a problem. Try again in a moment.' },
  notFound: { label: 'Not in your cloud', message: 'The file is no longer in your cloud.' },
  premiumRequired: { label: 'Needs Premium', message: 'Cloud storage comes with Premium.' },
  fileTooLarge: { label: 'Over 500 MB', message: 'Each file can be up to 500 MB.' },
  storageFull: {
    label: 'Storage full',
    message: 'There isn’t enough room in your 20 GB. Delete some songs from your cloud.',
  },
  tooManyFiles: { label: 'Too many songs', message: 'Your cloud can hold up to 50,000 songs.' },
  missingFile: { label: 'File missing', message: 'The file is no longer on this phone.' },
  noSpace: { label: 'Phone is full', message: 'There isn’t enough free space on this phone.' },
  damaged: { label: 'Arrived damaged', message: 'The file was damaged on the way. Try again.' },
  unknown: { label: 'Not saved', message: 'Check that your phone has free space.' },
} as const;

export type CloudFailureReason = keyof typeof CLOUD_FAILURES;

export class CloudError extends Error {
  readonly reason: CloudFailureReason;

  constructor(reason: CloudFailureReason, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'CloudError';
    this.reason = reason;
  }
}

export function getCloudFailureReason(error: unknown): CloudFailureReason {
  return error instanceof CloudError ? error.reason : 'unknown';
}

export function getCloudFailureMessage(error: unknown): string {
  return CLOUD_FAILURES[getCloudFailureReason(error)].message;
}
