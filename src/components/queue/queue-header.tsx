import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { MediaCover } from '@/components/player/media-cover';
import { AppText } from '@/components/ui/app-text';
import { PlayingIndicator } from '@/components/ui/playing-indicator';
import { SectionHeader } from '@/components/ui/section-header';
import { getMediaSubtitle, getMediaTitle } from '@/domain/media';
import type { QueueItem } from '@/domain/queue/queue';
import { formatQuantity, formatTrackTotals, joinDetails } from '@/domain/text/format';
import { useServices, useStoreState } from '@/hooks/use-app';
import { createStylesHook } from '@/hooks/use-theme';
import { getUpcomingDurationQuery } from '@/stores/queue/queue-queries';
import { GAPS, INSETS, RADII } from '@/styles/metrics';

const COVER_SIZE = 60;

function CurrentItemCard(): ReactElement | null {
  const styles = useStyles();
  const media = useStoreState('playerStore', (state) => state.currentMedia);
  const streamTitle = useStoreState('playerStore', (state) => state.streamTitle);
  if (!media) return null;
  return (
    <View accessible style={styles.card}>
      <MediaCover media={media} size={COVER_SIZE} />
      <View style={styles.text}>
        <AppText variant="caption" color="accentText">
          Now playing
        </AppText>
        <AppText variant="rowTitle" numberOfLines={1}>
          {getMediaTitle(media)}
        </AppText>
        <AppText variant="subtitle" color="secondaryText" numberOfLines={1}>
          {getMediaSubtitle(media, streamTitle)}
        </AppText>
      </View>
      <PlayingIndicator />
    </View>
  );
}

interface QueueHeaderProps {
  upcomingItems: QueueItem[];
  onClear(): void;
}

function UpcomingHeader({ upcomingItems: items, onClear }: QueueHeaderProps): ReactElement {
  const player = useStoreState('playerStore', (state) => state);
  const { data: durationMs = 0 } = useQuery({
    ...getUpcomingDurationQuery(useServices(), player),
    placeholderData: keepPreviousData,
  });
  const stationCount = useMemo(
    () => items.filter((item) => item.stationId !== null).length,
    [items],
  );
  const trackCount = items.length - stationCount;
  return (
    <SectionHeader
      title="Up next"
      detail={joinDetails(
        trackCount > 0 && formatTrackTotals({ trackCount, durationMs }),
        stationCount > 0 && formatQuantity(stationCount, 'station'),
      )}
      action={{ label: 'Clear upcoming', onPress: onClear }}
    />
  );
}

export function QueueHeader(props: QueueHeaderProps): ReactElement {
  return (
    <>
      <CurrentItemCard />
      {props.upcomingItems.length > 0 && <UpcomingHeader {...props} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.row,
    marginHorizontal: INSETS.highlight,
    marginVertical: 4,
    padding: INSETS.screen - INSETS.highlight,
    paddingRight: 14,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: 1 },
}));
