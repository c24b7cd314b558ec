import { type ReactElement, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton, type IconButtonProps } from '@/components/ui/icon-button';
import { Touchable } from '@/components/ui/touchable';
import { getPreviousIndex } from '@/domain/queue/queue';
import { useStores, useStoreState } from '@/hooks/use-app';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { hasNextItem, isPlaybackActive } from '@/stores/player/player-state';
import { RADII } from '@/styles/metrics';

const SKIP_ICON_SIZE = 34;
const PLAY_ICON_SIZE = 36;
const PLAY_BUTTON_SIZE = 76;
// A local file loads faster than this, and a spinner for it would only flicker.
const SPINNER_DELAY_MS = 300;

function LoadingIcon(): ReactElement {
  const { colors } = useTheme();
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isSlow)
    return <ActivityIndicator aria-label="Loading" size="large" color={colors.onAccentText} />;
  return <Icon name="pause" size={PLAY_ICON_SIZE} color="onAccentText" />;
}

function PlayPauseButton(): ReactElement {
  const styles = useStyles();
  const { togglePlayback } = useStores().playerStore.getState();
  const status = useStoreState('playerStore', (state) => state.status);
  const isActive = isPlaybackActive({ status });
  const isLoading = status === 'loading';
  return (
    <Touchable
      aria-label={isActive ? 'Pause' : 'Play'}
      aria-busy={isLoading}
      onPress={() => void togglePlayback()}
      style={[styles.playButton, !isActive && styles.playIconOffset]}
    >
      {isLoading ? (
        <LoadingIcon />
      ) : (
        <Icon name={isActive ? 'pause' : 'play'} size={PLAY_ICON_SIZE} color="onAccentText" />
      )}
    </Touchable>
  );
}

/** `marker` appears beneath the icon while the mode is on, so that colour is not the only sign. */
function ModeButton({
  marker,
  ...props
}: IconButtonProps & { marker: string | null }): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <IconButton iconSize={26} color={marker ? 'accentText' : 'secondaryText'} {...props} />
      <AppText
        aria-hidden
        variant="micro"
        color="accentText"
        allowFontScaling={false}
        style={styles.marker}
      >
        {marker}
      </AppText>
    </View>
  );
}

const REPEAT_MARKERS = { off: null, all: '•', one: '1' };

export function TransportRow({ hasModeButtons }: { hasModeButtons: boolean }): ReactElement {
  const styles = useStyles();
  const player = useStoreState('playerStore', (state) => state);
  // The first track restarts, but a station has no beginning.
  const canSkipBack =
    player.currentMedia?.kind === 'track' || getPreviousIndex(player, player.repeat) !== null;
  return (
    <View style={styles.row}>
      {hasModeButtons && (
        <ModeButton
          icon="shuffle"
          label={player.shuffle ? 'Shuffle on' : 'Shuffle off'}
          marker={player.shuffle ? '•' : null}
          onPress={player.toggleShuffle}
        />
      )}
      <View style={styles.mainButtons}>
        <IconButton
          icon="play-skip-back"
          iconSize={SKIP_ICON_SIZE}
          label="Previous"
          disabled={!canSkipBack}
          onPress={() => void player.skipToPrevious()}
        />
        <PlayPauseButton />
        <IconButton
          icon="play-skip-forward"
          iconSize={SKIP_ICON_SIZE}
          label="Next"
          disabled={!hasNextItem(player)}
          onPress={() => void player.skipToNext()}
        />
      </View>
      {hasModeButtons && (
        <ModeButton
          icon="repeat"
          label={`Repeat ${player.repeat}`}
          marker={REPEAT_MARKERS[player.repeat]}
          onPress={player.cycleRepeatMode}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -8 },
  mainButtons: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 30,
  },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
    backgroundColor: colors.primaryText,
  },
  playIconOffset: { paddingLeft: 4 },
  marker: { position: 'absolute', bottom: -4, alignSelf: 'center' },
}));
