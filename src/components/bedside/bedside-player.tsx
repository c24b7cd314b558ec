import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MediaCover } from '@/components/player/media-cover';
import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { getMediaSubtitle, getMediaTitle } from '@/domain/media';
import { useStoreState } from '@/hooks/use-app';
import { createStylesHook } from '@/hooks/use-theme';
import { isPlaybackActive } from '@/stores/player/player-state';
import { COMPACT_FONT_SCALE, GAPS, RADII, SIZES } from '@/styles/metrics';

export function BedsidePlayer(): ReactElement | null {
  const styles = useStyles();
  const player = useStoreState('playerStore', (state) => state);
  const { currentMedia, streamTitle, failure, togglePlayback } = player;
  if (!currentMedia) return null;
  const isPlaying = isPlaybackActive(player);
  return (
    <View style={styles.player}>
      <View style={styles.cover}>
        <MediaCover media={currentMedia} size={40} radius={RADII.capsule} />
      </View>
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {getMediaTitle(currentMedia)}
        </AppText>
        <AppText
          variant="subtitle"
          color="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {failure?.message ?? getMediaSubtitle(currentMedia, streamTitle)}
        </AppText>
      </View>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => void togglePlayback()}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  player: {
    height: SIZES.playbackBar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.row,
    paddingHorizontal: 9,
    borderRadius: RADII.capsule,
    backgroundColor: colors.controlBackground,
  },
  cover: { opacity: 0.5 },
  text: { flex: 1 },
}));
