import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Cover } from '@/components/ui/cover';
import { DragHandle } from '@/components/ui/editable-list';
import { ListRow } from '@/components/ui/list-row';
import { PlayingIndicator } from '@/components/ui/playing-indicator';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import { isStreamOnly } from '@/domain/cloud/cloud-file';
import { getCurrentItem } from '@/domain/queue/queue';
import { formatPlaybackTime } from '@/domain/text/format';
import { getArtistLabel, getAvailability, type Track } from '@/domain/track';
import { useStoreState } from '@/hooks/use-app';
import { useTrack } from '@/hooks/use-track';

import { TrackMenuButton } from './track-menu-button';

export interface TrackRowProps {
  trackId: string;
  index: number;
  /** In an album, the row shows a number instead of artwork, and omits this artist. */
  albumArtist?: string;
  /** In a user's playlist, the row shows a drag handle instead of the duration. */
  playlistId?: string;
  onPress(trackId: string): void;
}

export function AvailabilityBadge({ track }: { track: Track }): ReactElement | null {
  const isOffline = useIsOffline(track);
  switch (getAvailability(track)) {
    case 'unplayable':
      return <Badge tone="error" icon="alert-circle" label="Unplayable" />;
    case 'unavailable':
      return <Badge label="Unavailable" />;
    case 'available':
      return isOffline ? <Badge icon="cloud-offline" label="Offline" /> : null;
  }
}

/** True for a cloud track that would have to stream while there is no connection. */
function useIsOffline(track: Track | null): boolean {
  const needsConnection = track !== null && isStreamOnly(track);
  return useStoreState('networkStore', (state) => needsConnection && !state.isOnline);
}

function TrackNumber({ value, isCurrent }: { value: number; isCurrent: boolean }): ReactElement {
  return (
    <View style={styles.number}>
      {isCurrent ? <PlayingIndicator /> : <AppText color="tertiaryText">{value}</AppText>}
    </View>
  );
}

export const TrackRow = memo(function TrackRow({
  trackId,
  index,
  albumArtist,
  playlistId,
  onPress,
}: TrackRowProps): ReactElement {
  const track = useTrack(trackId);
  const isOffline = useIsOffline(track);
  const isCurrent = useStoreState(
    'playerStore',
    (state) => getCurrentItem(state)?.trackId === trackId,
  );
  const isNumbered = albumArtist !== undefined;
  if (!track) return <SkeletonRow hasArtwork={!isNumbered} />;

  const isDraggable = playlistId !== undefined;
  const isDisabled = isOffline || track.source === 'video';
  // A track that failed stays enabled, because another attempt may work.
  const hasFailed = !isDisabled && track.availability !== 'available';
  const artist = getArtistLabel(track);
  const duration = !isDisabled && !isDraggable && (
    <AppText variant="subtitle" color="secondaryText" isTabular>
      {formatPlaybackTime(track.durationMs)}
    </AppText>
  );
  return (
    <ListRow
      title={track.title}
      subtitle={artist === albumArtist ? undefined : artist}
      titleColor={hasFailed ? 'tertiaryText' : undefined}
      isHighlighted={isCurrent}
      disabled={isDisabled}
      leading={
        isNumbered ? (
          <TrackNumber value={track.trackNumber ?? index + 1} isCurrent={isCurrent} />
        ) : (
          <Cover artworkPaths={[track.artworkPath]} />
        )
      }
      detail={hasFailed ? <AvailabilityBadge track={track} /> : duration}
      trailing={
        <>
          {isDisabled && <AvailabilityBadge track={track} />}
          <TrackMenuButton track={track} playlistId={playlistId} />
          {isDraggable && <DragHandle title={track.title} />}
        </>
      }
      onPress={() => onPress(trackId)}
    />
  );
});

const styles = StyleSheet.create({
  number: { minWidth: 24, alignItems: 'center' },
});
