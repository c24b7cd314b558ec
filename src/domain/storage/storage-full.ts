// Native errors reach JavaScript only as text: SQLite's, then POSIX's, then those of iOS in English.
const STORAGE_FULL_PATTERN = /disk is full|ENOSPC|no space left|out of space|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message, cause } = error as Partial<Error>;
  return STORAGE_FULL_PATTERN.test(message ?? '') || isStorageFullError(cause);
}
