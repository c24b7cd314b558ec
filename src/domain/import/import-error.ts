export const MAX_IMPORT_BYTE_COUNT = 2_000_000_000;

export const IMPORT_FAILURE_MESSAGES = {
  empty: 'The file is empty',
  tooLarge: 'The file is larger than 2 GB',
  noSpace: 'There isn’t enough free space',
  unreadable: 'The file couldn’t be read',
  notAudio: 'This isn’t an audio file',
  unsupportedFormat: 'This format isn’t supported',
  oldApeVersion: 'APE files older than version 3.99 aren’t supported',
  floatingPointApe: 'Floating-point APE files aren’t supported',
  damaged: 'The file is damaged',
  notSaved: 'It couldn’t be saved to your library',
} as const;

export type ImportFailureReason = keyof typeof IMPORT_FAILURE_MESSAGES;

export class ImportError extends Error {
  readonly reason: ImportFailureReason;

  constructor(reason: ImportFailureReason, options?: ErrorOptions) {
    super(`Import failed with reason "${reason}"`, options);
    this.name = 'ImportError';
    this.reason = reason;
  }
}
