import isEqual from 'lodash/isEqual';

import { type Lyrics, sliceLyrics } from '@/domain/lyrics/lyrics';
import { getSegment } from '@/domain/playback/segment';
import type { Track } from '@/domain/track';
import type { SqlExecutor } from '@/services/database/database';

export async function selectLyrics(executor: SqlExecutor, trackId: string): Promise<Lyrics | null> {
  const [row] = await executor.selectRows<{ json: string }>(
    'SELECT json FROM lyrics WHERE trackId = ?',
    [trackId],
  );
  return row ? (JSON.parse(row.json) as Lyrics) : null;
}

/** Gives each of a file's tracks its part of `fileLyrics`. Returns the tracks that this changed. */
export async function saveFileLyrics(
  executor: SqlExecutor,
  tracks: readonly Track[],
  fileLyrics: Lyrics,
): Promise<Track[]> {
  const changedTracks: Track[] = [];
  for (const track of tracks) {
    const lyrics = sliceLyrics(fileLyrics, getSegment(track));
    if (isEqual(lyrics, await selectLyrics(executor, track.id))) continue;
    if (lyrics) {
      const values = [track.id, JSON.stringify(lyrics)];
      await executor.executeStatement('INSERT OR REPLACE INTO lyrics VALUES (?, ?)', values);
    } else {
      await executor.executeStatement('DELETE FROM lyrics WHERE trackId = ?', [track.id]);
    }
    changedTracks.push(track);
  }
  return changedTracks;
}
