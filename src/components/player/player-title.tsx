import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouriteStationButton } from '@/components/radio/favourite-station-button';
import { AppText } from '@/components/ui/app-text';
import { triggerHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/icon-button';
import { getMediaSubtitle, getMediaTitle, type Media } from '@/domain/media';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useTrack } from '@/hooks/use-track';
import { COMPACT_FONT_SCALE, GAPS } from '@/styles/metrics';

import { MediaCover } from './media-cover';

function FavouriteTrackButton({ trackId }: { trackId: string }): ReactElement {
  const { setFavourite } = useStores().libraryStore.getState();
  const isFavourite = useTrack(trackId)?.favourite ?? false;

  function toggleFavourite(): void {
    triggerHaptic();
    void setFavourite(trackId, !isFavourite);
  }

  return (
    <IconButton
      variant="filled"
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'accentText' : 'primaryText'}
      label={isFavourite ? 'Remove from Favourites' : 'Add to Favourites'}
      onPress={toggleFavourite}
    />
  );
}

interface PlayerTitleProps {
  media: Media;
  /** Smaller, with a thumbnail, for when the lyrics replace the artwork. */
  isCompact: boolean;
  /** A button before the favourite button. */
  children: ReactNode;
}

export function PlayerTitle({ media, isCompact, children }: PlayerTitleProps): ReactElement {
  const streamTitle = useStoreState('playerStore', (state) => state.streamTitle);
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {isCompact && <MediaCover media={media} />}
      <View style={[styles.text, isCompact && styles.compactText]}>
        <AppText
          role="heading"
          variant={isCompact ? 'rowTitle' : 'title'}
          numberOfLines={isCompact ? 1 : 2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getMediaTitle(media)}
        </AppText>
        <AppText
          variant={isCompact ? 'body' : 'callout'}
          color="secondaryText"
          numberOfLines={streamTitle ? 2 : 1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getMediaSubtitle(media, streamTitle)}
        </AppText>
      </View>
      {children}
      {media.kind === 'track' ? (
        <FavouriteTrackButton trackId={media.track.id} />
      ) : (
        <FavouriteStationButton variant="filled" station={media.station} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAPS.chip, marginTop: 18 },
  compactRow: { marginTop: 6, marginBottom: GAPS.chip },
  text: { flex: 1, gap: 2 },
  compactText: { gap: 0, marginLeft: 4 },
});
