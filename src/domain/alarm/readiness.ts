import { formatQuantity } from '@/domain/text/format';

/** One line of the readiness card, in the listener's words. */
export interface ReadinessCheck {
  result: 'passed' | 'failed' | 'pending' | 'note';
  text: string;
}

export interface AlarmPlaylist {
  name: string;
  /** The tracks that the alarm can play, in order. The system player's cannot ramp. */
  trackIds: string[];
}

export function checkPlaylist(playlist: AlarmPlaylist | null): ReadinessCheck {
  if (!playlist)
    return { result: 'failed', text: 'The playlist was deleted, so the tone will play' };
  const trackCount = playlist.trackIds.length;
  if (trackCount > 0)
    return { result: 'passed', text: `${formatQuantity(trackCount, 'song')} ready to play` };
  return {
    result: 'failed',
    text: 'The playlist has no song that the alarm can use, so the tone will play. Device Library songs are skipped.',
  };
}

export function checkStation(status: 'offline' | 'reachable' | 'unreachable'): ReadinessCheck {
  if (status === 'reachable') return { result: 'passed', text: 'The station is reachable' };
  const text =
    status === 'offline'
      ? 'No connection, so the station can’t play'
      : 'The station isn’t responding';
  return { result: 'failed', text };
}

export function checkFallback(playlist: AlarmPlaylist | null): ReadinessCheck {
  const sound = playlist?.trackIds.length ? `“${playlist.name}” plays` : 'Backup tone';
  return { result: 'passed', text: `${sound} if the station fails` };
}
