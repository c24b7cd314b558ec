import type { ImportFailureReason } from '@/domain/import/import-error';
import type { PickedFile } from '@/domain/import/import-plan';
import type { Track } from '@/domain/track';

export interface ImportFailure {
  outcome: 'failed';
  file: PickedFile;
  reason: ImportFailureReason;
}

/** A CUE sheet or a lyrics file that could not be used. Its audio is imported without it. */
export interface ImportWarning {
  outcome: 'warning';
  file: PickedFile;
  /** In the listener's words. */
  message: string;
}

export type ImportResult =
  /** `tracks` are those that the file added or changed. */
  | { outcome: 'imported'; file: PickedFile; tracks: Track[] }
  | { outcome: 'skipped'; file: PickedFile }
  | ImportFailure
  | ImportWarning;
