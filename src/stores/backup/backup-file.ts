import * as z from 'zod';

import { alarmSettingsSchema } from '@/domain/alarm/alarm';
import { libraryBackupSchema, timestampSchema } from '@/domain/backup/library-backup';
import { sleepTimerSchema } from '@/domain/sleep/sleep-timer';
import { stationSchema } from '@/domain/station';
import { TextFileError } from '@/domain/text/text-file-error';
import { eqSettingsSchema } from '@/stores/equalizer/equalizer-state';
import { sortOrdersSchema } from '@/stores/library/library-store';
import { settingsSchema } from '@/stores/settings/settings-store';

export const BACKUP_FORMAT = 'duskdial-backup';
export const BACKUP_VERSION = 1;

const NOT_A_BACKUP_MESSAGE = 'This isn’t a Duskdial backup. Choose a file made with Export backup.';

/** Parsing drops every field that is not listed, so this also decides what may leave the phone. */
export const preferencesSchema = z.object({
  stations: z.array(stationSchema),
  equalizer: eqSettingsSchema,
  alarm: alarmSettingsSchema.omit({ id: true }),
  sleepTimer: sleepTimerSchema.pick({ durationMin: true, fadeOut: true, sourceRef: true }),
  settings: settingsSchema,
  sortOrders: sortOrdersSchema,
});

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown() });

const backupSchema = headerSchema.extend({
  version: z.literal(BACKUP_VERSION),
  createdAt: timestampSchema,
  ...preferencesSchema.shape,
  library: libraryBackupSchema,
});

export type Preferences = z.infer<typeof preferencesSchema>;
export type Backup = z.infer<typeof backupSchema>;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    const message = text.includes(BACKUP_FORMAT)
      ? 'This backup is incomplete or damaged. Copy or export it again.'
      : NOT_A_BACKUP_MESSAGE;
    throw new TextFileError(message, { cause });
  }
}

/** Validates the whole file. Throws a TextFileError if any part of it cannot be restored. */
export function parseBackup(text: string): Backup {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new TextFileError(NOT_A_BACKUP_MESSAGE);
  if (Number(header.data.version) > BACKUP_VERSION) {
    throw new TextFileError(
      'This backup was made by a newer version of Duskdial. Update the app, then try again.',
    );
  }

  const { data, error } = backupSchema.safeParse(json);
  if (data) return data;
  const path = error.issues[0]?.path.join('.');
  throw new TextFileError(`This backup is damaged at “${path}”. Copy or export it again.`, {
    cause: error,
  });
}
