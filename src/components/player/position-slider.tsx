import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Badge } from '@/components/ui/badge';
import { Slider } from '@/components/ui/slider';
import { bypassesEffects } from '@/domain/media';
import { formatAudioProperties, formatPlaybackTime } from '@/domain/text/format';
import type { Track } from '@/domain/track';
import { useStores, useStoreState } from '@/hooks/use-app';
import { COMPACT_FONT_SCALE } from '@/styles/metrics';

const SEEK_STEP_MS = 100;
const ACCESSIBILITY_SEEK_STEP_MS = 10_000;

function TimeText({ children }: { children: string }): ReactElement {
  return (
    <AppText
      aria-hidden
      variant="subtitle"
      color="secondaryText"
      isTabular
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {children}
    </AppText>
  );
}

/** The seek bar, with the elapsed time, the format and the remaining time beneath it. */
export function PositionSlider({ track }: { track: Track }): ReactElement {
  const { seekTo } = useStores().playerStore.getState();
  const playbackPositionMs = useStoreState('positionStore', (state) => state.positionMs);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const positionMs = dragPositionMs ?? playbackPositionMs;

  function handleCommit(targetMs: number): void {
    seekTo(targetMs);
    setDragPositionMs(null);
  }

  return (
    <View>
      <Slider
        label="Position"
        minimum={0}
        maximum={track.durationMs}
        step={SEEK_STEP_MS}
        accessibilityStep={ACCESSIBILITY_SEEK_STEP_MS}
        value={positionMs}
        valueText={`${formatPlaybackTime(positionMs)} of ${formatPlaybackTime(track.durationMs)}`}
        hasThumb={dragPositionMs !== null}
        onChange={setDragPositionMs}
        onCommit={handleCommit}
      />
      <View style={styles.captions}>
        <TimeText>{formatPlaybackTime(positionMs)}</TimeText>
        {bypassesEffects({ kind: 'track', track }) ? (
          <Badge tone="accent" icon="information-circle" label="EQ not available" />
        ) : (
          <Badge label={formatAudioProperties(track)} />
        )}
        <TimeText>{`−${formatPlaybackTime(track.durationMs - positionMs)}`}</TimeText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  captions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -8,
    pointerEvents: 'none',
  },
});
