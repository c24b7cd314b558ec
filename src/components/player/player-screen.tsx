import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LyricsButton } from '@/components/lyrics/lyrics-button';
import { LyricsView } from '@/components/lyrics/lyrics-view';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { closeScreen } from '@/components/ui/navigation';
import { OverlayScreen } from '@/components/ui/overlay-screen';
import type { Media } from '@/domain/media';
import { useStoreState } from '@/hooks/use-app';
import { useLyrics } from '@/hooks/use-lyrics';
import { GAPS, INSETS } from '@/styles/metrics';

import { FailureNotice } from './failure-notice';
import { LiveIndicator } from './live-indicator';
import { PlayerBackdrop } from './player-backdrop';
import { PlayerCover } from './player-cover';
import { PlayerFooter } from './player-footer';
import { PlayerHeader } from './player-header';
import { PlayerTitle } from './player-title';
import { PositionSlider } from './position-slider';
import { SkipSwipeArea } from './skip-swipe-area';
import { TransportRow } from './transport-row';

function TransportPanel({ media }: { media: Media }): ReactElement {
  const failure = useStoreState('playerStore', (state) => state.failure);
  if (failure) return <FailureNotice message={failure.message} />;
  return (
    <>
      {media.kind === 'track' ? (
        <PositionSlider track={media.track} />
      ) : (
        <LiveIndicator station={media.station} />
      )}
      <TransportRow hasModeButtons={media.kind === 'track'} />
    </>
  );
}

export function PlayerScreen(): ReactElement {
  const media = useStoreState('playerStore', (state) => state.currentMedia);
  const lyrics = useLyrics(media);
  const [isLyricsOn, setIsLyricsOn] = useState(false);
  const visibleLyrics = isLyricsOn ? lyrics : null;
  if (!media) {
    return (
      <OverlayScreen isDismissible>
        <PlayerHeader />
        <EmptyState
          graphic="musical-notes-outline"
          title="Nothing is playing"
          message="Choose a song or a station to start the queue."
        >
          <Button variant="secondary" label="Go back" onPress={closeScreen} />
        </EmptyState>
      </OverlayScreen>
    );
  }
  return (
    <OverlayScreen isDismissible backdrop={<PlayerBackdrop media={media} />}>
      <PlayerHeader />
      <SkipSwipeArea>
        {!visibleLyrics && <PlayerCover media={media} />}
        <PlayerTitle media={media} isCompact={visibleLyrics !== null}>
          {lyrics && (
            <LyricsButton isActive={isLyricsOn} onPress={() => setIsLyricsOn(!isLyricsOn)} />
          )}
        </PlayerTitle>
        {visibleLyrics && <LyricsView key={visibleLyrics.trackId} lyrics={visibleLyrics} />}
      </SkipSwipeArea>
      <View style={[styles.controls, visibleLyrics && styles.compactControls]}>
        <TransportPanel media={media} />
        {!visibleLyrics && <PlayerFooter />}
      </View>
    </OverlayScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    minHeight: '36%',
    justifyContent: 'space-between',
    gap: GAPS.tile,
    paddingHorizontal: INSETS.player,
    paddingTop: 4,
    paddingBottom: GAPS.row,
  },
  compactControls: { minHeight: 0 },
});
