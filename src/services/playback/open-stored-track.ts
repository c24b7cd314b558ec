import { PlaybackError } from '@/domain/playback/playback-error';
import type { Track } from '@/domain/track';
import type { AppServices } from '@/services/app-services';
import type { AudioSource, SourceRequest } from '@/services/audio/audio-source';

/** Opens an imported or downloaded file. */
export async function openStoredTrack(
  { fileStorage, audioSourceFactory }: Pick<AppServices, 'fileStorage' | 'audioSourceFactory'>,
  track: Track,
  request: SourceRequest,
): Promise<AudioSource> {
  if (!(await fileStorage.hasFile(track.uri))) {
    throw new PlaybackError('missing', `No stored file at track.uri "${track.uri}"`);
  }
  const uri = fileStorage.getUri(track.uri);
  return audioSourceFactory.openSource({ kind: 'file', uri, format: track.format }, request);
}
