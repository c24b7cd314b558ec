import uniqBy from 'lodash/uniqBy';
import * as z from 'zod';

import type { TrackReference } from '@/domain/library/track-reference';
import { isBuiltInPlaylistId } from '@/domain/playlists/playlist';
import { getPlaylistNameError } from '@/domain/playlists/playlist-name';
import { cleanText, getIdentityKey } from '@/domain/text/normalize';

/** The latest time that a Date can hold. */
const MAX_TIME_MS = 8.64e15;

export const timestampSchema = z.number().min(0).max(MAX_TIME_MS);

const backupTrackSchema = z.object({
  contentHash: z.string().min(1).nullable(),
  segmentStartSample: z.int().nonnegative().nullable(),
  deviceId: z.string().nullable(),
  fileName: z.string(),
  title: z.string(),
  artist: z.string(),
  album: z.string(),
  durationMs: z.number(),
  favourite: z.boolean(),
  playCount: z.int().nonnegative(),
  lastPlayedAt: timestampSchema.nullable(),
}) satisfies z.ZodType<TrackReference>;

const backupPlaylistSchema = z.object({
  id: z
    .string()
    .regex(/^[\w-]{1,64}$/)
    .refine((id) => !isBuiltInPlaylistId(id)),
  name: z
    .string()
    .overwrite(cleanText)
    .refine((name) => getPlaylistNameError(name, []) === null),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Indexes into the backup's `tracks`, in playing order. */
  trackIndexes: z.array(z.int().nonnegative()),
});

export type BackupTrack = z.infer<typeof backupTrackSchema>;
export type BackupPlaylist = z.infer<typeof backupPlaylistSchema>;

function hasUniqueIdentities(playlists: BackupPlaylist[]): boolean {
  const idCount = uniqBy(playlists, 'id').length;
  const nameCount = uniqBy(playlists, ({ name }) => getIdentityKey(name)).length;
  return idCount === playlists.length && nameCount === playlists.length;
}

/** The part of a backup that comes from the database. */
export const libraryBackupSchema = z
  .object({
    /** Only the tracks that are favourites, have been played or are in a playlist. */
    tracks: z.array(backupTrackSchema),
    playlists: z.array(backupPlaylistSchema).refine(hasUniqueIdentities),
  })
  .refine(
    ({ tracks, playlists }) =>
      playlists.every(({ trackIndexes }) => trackIndexes.every((index) => index < tracks.length)),
    { path: ['playlists'] },
  );

export type LibraryBackup = z.infer<typeof libraryBackupSchema>;
