import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { IMPORT_FAILURE_MESSAGES } from '@/domain/import/import-error';
import { isSidecarFile, type PickedFile, planImport } from '@/domain/import/import-plan';
import type { Lyrics } from '@/domain/lyrics/lyrics';
import { pickReplayGain, type ReplayGain, type Track } from '@/domain/track';
import type { Database } from '@/services/database/database';
import { migrateDatabase } from '@/services/database/migrate-database';
import { importFiles } from '@/services/import/import-files';
import type { ImportResult } from '@/services/import/import-result';
import {
  selectCollections,
  selectCollectionTrackIds,
} from '@/services/library/collection-repository';
import { createLibraryStorage } from '@/services/library/library-storage';
import { selectTracks, selectTracksWhere } from '@/services/library/track-repository';
import { consoleLogger } from '@/services/logging/logger';
import { selectLyrics } from '@/services/lyrics/lyrics-repository';
import { timerScheduler } from '@dev/timer-scheduler';

import { listPickedFiles } from './list-picked-files';
import { createNodeFileStorage } from './node-file-storage';
import { createSqlJsDatabase, openSqlJsConnection } from './sql-js-database';

interface TrackReport extends Pick<Track, 'title' | 'trackNumber' | 'discNumber' | 'durationMs'> {
  sourcePath: string;
  artist: string | null;
  album: string | null;
  albumArtist: string | null;
  genre: string | null;
  hasArtwork: boolean;
  segmentStartSample: number | null;
  replayGain: ReplayGain;
  lyrics: Lyrics | null;
}

interface AlbumReport {
  title: string;
  artist: string;
  tracks: string[];
}

export interface LibraryReport {
  importedCount: number;
  skippedCount: number;
  failedCount: number;
  tracks: TrackReport[];
  albums: AlbumReport[];
  failures: { sourcePath: string; reason: string }[];
  warnings: { sourcePath: string; message: string }[];
}

/** The first segment of `folder` is the inspected directory's own name. */
function getSourcePath({ folder, name }: PickedFile): string {
  return [...folder.split('/').slice(1), name].join('/');
}

function createTrackReport(file: PickedFile, track: Track, lyrics: Lyrics | null): TrackReport {
  return {
    sourcePath: getSourcePath(file),
    title: track.title,
    artist: track.artist || null,
    album: track.album || null,
    albumArtist: track.albumArtist || null,
    genre: track.genre || null,
    trackNumber: track.trackNumber,
    discNumber: track.discNumber,
    durationMs: track.durationMs,
    hasArtwork: track.artworkPath !== null,
    segmentStartSample: track.segmentStartSample,
    replayGain: pickReplayGain(track),
    lyrics,
  };
}

/** Reads the tracks from `database`, because a sidecar changes them after their own import. */
async function selectTrackReports(
  database: Database,
  results: ImportResult[],
): Promise<TrackReport[]> {
  const reports: TrackReport[] = [];
  for (const result of results) {
    if (result.outcome !== 'imported' || isSidecarFile(result.file)) continue;
    const uri = result.tracks[0]?.uri ?? null;
    const tracks = await selectTracksWhere(database, 'uri = ? ORDER BY segmentStartSample', [uri]);
    for (const track of tracks) {
      reports.push(createTrackReport(result.file, track, await selectLyrics(database, track.id)));
    }
  }
  return reports;
}

async function selectAlbumReports(database: Database): Promise<AlbumReport[]> {
  const albums = await selectCollections(database, 'album');
  return Promise.all(
    albums.map(async (album) => {
      const tracks = await selectTracks(database, await selectCollectionTrackIds(database, album));
      return {
        title: album.title,
        artist: album.subtitle,
        tracks: tracks.flatMap((track) => track?.title ?? []),
      };
    }),
  );
}

async function importDirectory(database: Database, directory: string): Promise<ImportResult[]> {
  const storageDirectory = mkdtempSync(join(tmpdir(), 'duskdial-inspect-'));
  const fileStorage = createNodeFileStorage(storageDirectory);
  const libraryStorage = createLibraryStorage(database, fileStorage);
  const results: ImportResult[] = [];
  try {
    await importFiles(
      { database, fileStorage, libraryStorage, scheduler: timerScheduler, logger: consoleLogger },
      planImport('directory', listPickedFiles(directory)),
      {
        signal: new AbortController().signal,
        onFileStart() {},
        onBatchEnd: (batchResults) => results.push(...batchResults),
      },
    );
    return results;
  } finally {
    rmSync(storageDirectory, { recursive: true });
  }
}

/** Imports `directory` into a temporary library and reports what the app would show. */
export async function inspectLibrary(directory: string): Promise<LibraryReport> {
  const database = createSqlJsDatabase(await openSqlJsConnection());
  await migrateDatabase(database);
  const results = await importDirectory(database, directory);
  const imports = results.filter((result) => result.outcome === 'imported');
  const failures = results.filter((result) => result.outcome === 'failed');
  const warnings = results.filter((result) => result.outcome === 'warning');
  return {
    importedCount: imports.length,
    skippedCount: results.filter((result) => result.outcome === 'skipped').length,
    failedCount: failures.length,
    tracks: await selectTrackReports(database, results),
    albums: await selectAlbumReports(database),
    failures: failures.map(({ file, reason }) => ({
      sourcePath: getSourcePath(file),
      reason: IMPORT_FAILURE_MESSAGES[reason],
    })),
    warnings: warnings.map(({ file, message }) => ({ sourcePath: getSourcePath(file), message })),
  };
}
