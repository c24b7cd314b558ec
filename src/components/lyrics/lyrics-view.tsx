import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { getLineIndexAt, type Lyrics, type TimedLine } from '@/domain/lyrics/lyrics';
import { useStores, useStoreState } from '@/hooks/use-app';
import { isPlaybackActive } from '@/stores/player/player-state';

import { EdgeFade } from './edge-fade';
import { LyricsScrollView } from './lyrics-scroll-view';
import { SynchronizedLine } from './synchronized-line';
import { useLineFollower } from './use-line-follower';

/** Positions arrive 250 ms apart, and a line must not light up after its first word. */
const HIGHLIGHT_LEAD_MS = 250;

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function SynchronizedLyrics({ lines }: { lines: TimedLine[] }): ReactElement {
  const { seekTo } = useStores().playerStore.getState();
  const currentIndex = useStoreState('positionStore', ({ positionMs }) =>
    getLineIndexAt(lines, positionMs + HIGHLIGHT_LEAD_MS),
  );
  const { scrollViewProps, setLineOffset, resumeAtLine } = useLineFollower(currentIndex);
  const seekToLine = useCallback(
    (index: number, { timeMs }: TimedLine) => {
      seekTo(timeMs);
      resumeAtLine(index);
    },
    [resumeAtLine, seekTo],
  );
  return (
    <LyricsScrollView {...scrollViewProps} endSpaceFraction={0.6}>
      {(viewport) =>
        lines.map((line, index) => (
          <SynchronizedLine
            key={line.timeMs}
            line={line}
            index={index}
            isCurrent={index === currentIndex}
            viewport={viewport}
            onMeasure={setLineOffset}
            onPress={seekToLine}
          />
        ))
      }
    </LyricsScrollView>
  );
}

function PlainLyrics({ text }: { text: string }): ReactElement {
  return (
    <LyricsScrollView>
      {(viewport) =>
        text.split('\n').map((line, index) => (
          <EdgeFade key={index} viewport={viewport}>
            <AppText variant="sheetTitle" style={line ? styles.plainLine : styles.verseGap}>
              {line}
            </AppText>
          </EdgeFade>
        ))
      }
    </LyricsScrollView>
  );
}

/** The current track's lyrics. The screen stays on while they play. */
export function LyricsView({ lyrics }: { lyrics: Lyrics }): ReactElement {
  const isPlaying = useStoreState('playerStore', isPlaybackActive);
  return (
    <>
      {isPlaying && <KeepAwake />}
      {lyrics.kind === 'plain' ? (
        <PlainLyrics text={lyrics.text} />
      ) : (
        <SynchronizedLyrics lines={lyrics.lines} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  plainLine: { paddingVertical: 4 },
  verseGap: { height: 22 },
});
