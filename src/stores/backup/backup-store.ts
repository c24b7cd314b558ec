import { createStore, type StoreApi } from 'zustand/vanilla';

import { getLocalDate } from '@/domain/clock/local-time';
import { type LibraryRestoreReport, restoreLibrary } from '@/services/backup/restore-library';
import { selectLibraryBackup } from '@/services/backup/select-library-backup';
import { readClock } from '@/services/clock/localization';
import type { TextExport } from '@/services/sharing/share-text-file';
import { invalidateLibraryQueries } from '@/stores/library/library-queries';
import type { StoreContext } from '@/stores/store-context';
import { exportTextFile, type FileResult, importTextFile } from '@/stores/text-file-actions';

import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, parseBackup } from './backup-file';
import {
  type PreferenceRestoreReport,
  type PreferenceStores,
  readPreferences,
  type RestoreOptions,
  restorePreferences,
} from './backup-preferences';

export type RestoreReport = LibraryRestoreReport & PreferenceRestoreReport;

export interface BackupState {
  /** Shares a new backup, and resolves when the share sheet has closed. */
  exportBackup(): Promise<void>;
  /** Opens the system picker and validates the file that the user chooses. It writes nothing. */
  pickBackup(): Promise<FileResult<Backup>>;
  /** Resolves to null after it has reported a failure, which leaves everything unchanged. */
  restoreBackup(backup: Backup, options: RestoreOptions): Promise<RestoreReport | null>;
}

export type BackupStore = StoreApi<BackupState>;

async function createBackupExport(
  context: StoreContext,
  stores: PreferenceStores,
): Promise<TextExport> {
  const { nowMs, timeZone } = readClock(context);
  const backup: Backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: nowMs,
    ...readPreferences(stores),
    library: await context.database.runTransaction(selectLibraryBackup),
  };
  const [localDate] = getLocalDate(nowMs, timeZone).toISOString().split('T');
  return {
    baseName: `Duskdial backup ${localDate}`,
    extension: 'json',
    mimeType: 'application/json',
    text: JSON.stringify(backup),
  };
}

export function createBackupStore(context: StoreContext, stores: PreferenceStores): BackupStore {
  const { database, queryClient, toastStore } = context;
  return createStore<BackupState>(() => ({
    exportBackup: () => exportTextFile(context, () => createBackupExport(context, stores)),

    pickBackup: () => importTextFile(context, parseBackup),

    async restoreBackup(backup, options) {
      try {
        const libraryReport = await database.runTransaction((transaction) =>
          restoreLibrary(transaction, backup.library),
        );
        invalidateLibraryQueries(queryClient);
        return { ...libraryReport, ...restorePreferences(stores, backup, options) };
      } catch (error) {
        toastStore.getState().showError('The backup couldn’t be restored. Try again.', error);
        return null;
      }
    },
  }));
}
