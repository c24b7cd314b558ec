import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouriteStationButton } from '@/components/radio/favourite-station-button';
import { FloatingBar } from '@/components/shell/floating-bar';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Touchable } from '@/components/ui/touchable';
import { getMediaDurationMs, getMediaSubtitle, getMediaTitle, type Media } from '@/domain/media';
import { useStores, useStoreState } from '@/hooks/use-app';
import { hasNextItem, isPlaybackActive, type PlayerState } from '@/stores/player/player-state';
import { COMPACT_FONT_SCALE, GAPS, RADII, SIZES } from '@/styles/metrics';

import { MediaCover } from './media-cover';

const RING_SIZE = 48;
const COVER_SIZE = 40;

function PositionRing({ media }: { media: Media }): ReactElement {
  const positionMs = useStoreState('positionStore', (state) => state.positionMs);
  const durationMs = getMediaDurationMs(media);
  return <ProgressRing size={RING_SIZE} progress={durationMs > 0 ? positionMs / durationMs : 1} />;
}

function getSubtitle(media: Media, { status, streamTitle }: PlayerState): string {
  if (status === 'error') return 'Couldn’t play';
  if (status === 'loading' && media.kind === 'station') return 'Connecting…';
  return getMediaSubtitle(media, streamTitle);
}

function MediaSummary({ media }: { media: Media }): ReactElement {
  const subtitle = useStoreState('playerStore', (state) => getSubtitle(media, state));
  const hasFailed = useStoreState('playerStore', (state) => state.status === 'error');
  const title = getMediaTitle(media);
  return (
    <Touchable
      aria-label={`Open Now Playing: ${title}, ${subtitle}`}
      onPress={() => router.navigate('/player')}
      style={styles.summary}
    >
      <PositionRing media={media} />
      <View style={styles.cover}>
        <MediaCover media={media} size={COVER_SIZE} radius={RADII.capsule} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {title}
        </AppText>
        <AppText
          variant="subtitle"
          color={hasFailed ? 'errorText' : 'secondaryText'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {media.kind === 'station' && !hasFailed && (
            <AppText variant="caption" color="accentText">
              {'LIVE · '}
            </AppText>
          )}
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

/** The bar above the tabs, shown whenever there is a queue. */
export function PlaybackBar(): ReactElement | null {
  const { togglePlayback, skipToNext } = useStores().playerStore.getState();
  const media = useStoreState('playerStore', (state) => state.currentMedia);
  const isActive = useStoreState('playerStore', isPlaybackActive);
  const canSkip = useStoreState('playerStore', hasNextItem);
  if (!media) return null;
  return (
    <FloatingBar style={styles.bar}>
      <MediaSummary media={media} />
      <IconButton
        icon={isActive ? 'pause' : 'play'}
        iconSize={26}
        label={isActive ? 'Pause' : 'Play'}
        onPress={() => void togglePlayback()}
      />
      {media.kind === 'station' ? (
        <FavouriteStationButton station={media.station} />
      ) : (
        <IconButton
          icon="play-skip-forward"
          iconSize={20}
          label="Next"
          disabled={!canSkip}
          onPress={() => void skipToNext()}
        />
      )}
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { height: SIZES.playbackBar, paddingLeft: 5, paddingRight: 10 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: GAPS.tile },
  cover: { position: 'absolute', left: (RING_SIZE - COVER_SIZE) / 2 },
  text: { flex: 1 },
});
