import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { MediaCover } from '@/components/player/media-cover';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { PlayingIndicator } from '@/components/ui/playing-indicator';
import { TONE_NAME } from '@/domain/alarm/alarm-labels';
import { getMediaTitle } from '@/domain/media';
import { useStoreState } from '@/hooks/use-app';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import type { AlarmSound } from '@/stores/alarm/alarm-state';
import { COMPACT_FONT_SCALE, GAPS, RADII } from '@/styles/metrics';

const COVER_PROPS = { size: 36, radius: RADII.capsule };

/** Names what is audible, and says so if it is a fallback. */
export function RingingSource({ sound }: { sound: AlarmSound }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const sourceRef = useStoreState('alarmStore', (state) => state.sourceRef);
  const media = useStoreState('playerStore', (state) => state.currentMedia);
  const isTone = sound === 'tone';
  const isPlaying = useStoreState('playerStore', (state) => state.status === 'playing') || isTone;
  const titleWithoutMedia = isTone ? TONE_NAME : 'Starting…';
  return (
    <View accessible style={styles.capsule}>
      {media ? (
        <MediaCover media={media} {...COVER_PROPS} />
      ) : (
        <IconTile icon="notifications" {...COVER_PROPS} />
      )}
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {media ? getMediaTitle(media) : titleWithoutMedia}
        </AppText>
        {sourceRef && sound !== 'source' && (
          <AppText
            variant="subtitle"
            color="secondaryText"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            Your {sourceRef.kind} couldn’t play
          </AppText>
        )}
      </View>
      <View aria-hidden>
        {isPlaying ? <PlayingIndicator /> : <ActivityIndicator color={colors.accentFill} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  capsule: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.tile,
    marginTop: 22,
    padding: 6,
    paddingRight: 18,
    borderRadius: RADII.capsule,
    backgroundColor: colors.headerControlBackground,
  },
  text: { flexShrink: 1 },
}));
