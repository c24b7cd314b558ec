import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Cover } from '@/components/ui/cover';
import { ListRow } from '@/components/ui/list-row';
import { PlayingIndicator } from '@/components/ui/playing-indicator';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import { getCurrentItem } from '@/domain/queue/queue';
import { formatPlaybackTime } from '@/domain/text/format';
import { getArtistLabel, getAvailability, type Track } from '@/domain/track';
import { useStoreState } from '@/hooks/use-app';
import { useTrack } from '@/hooks/use-track';

export interface TrackRowProps {
  trackId: string;
  index: number;
  /** In an album, the row shows a number instead of artwork, and omits this artist. */
  albumArtist?: string;
  onPress(index: number): void;
}

export function AvailabilityBadge({ track }: { track: Track }): ReactElement | null {
  switch (getAvailability(track)) {
    case 'unplayable':
      return <Badge tone="error" icon="alert-circle" label="Unplayable" />;
    case 'unavailable':
      return <Badge label="Unavailable" />;
    case 'available':
      return null;
  }
}

export const TrackRow = memo(function TrackRow({
  trackId,
  index,
  albumArtist,
  onPress,
}: TrackRowProps): ReactElement {
  const track = useTrack(trackId);
  const isCurrent = useStoreState(
    'playerStore',
    (state) => getCurrentItem(state)?.trackId === trackId,
  );
  const isNumbered = albumArtist !== undefined;
  if (!track) return <SkeletonRow hasArtwork={!isNumbered} />;

  const isAvailable = getAvailability(track) === 'available';
  const artist = getArtistLabel(track);
  const number = (
    <View style={styles.number}>
      {isCurrent ? (
        <PlayingIndicator />
      ) : (
        <AppText color="tertiaryText">{track.trackNumber ?? index + 1}</AppText>
      )}
    </View>
  );
  const duration = (
    <AppText variant="subtitle" color="secondaryText" isTabular>
      {formatPlaybackTime(track.durationMs)}
    </AppText>
  );
  return (
    <ListRow
      title={track.title}
      subtitle={artist === albumArtist ? undefined : artist}
      titleColor={isAvailable ? undefined : 'tertiaryText'}
      isHighlighted={isCurrent}
      leading={isNumbered ? number : <Cover artworkPaths={[track.artworkPath]} />}
      detail={isAvailable ? duration : <AvailabilityBadge track={track} />}
      onPress={() => onPress(index)}
    />
  );
});

const styles = StyleSheet.create({
  number: { minWidth: 24, alignItems: 'center' },
});
