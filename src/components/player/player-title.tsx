import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FavouriteStationButton } from '@/components/radio/favourite-station-button';
import { AppText } from '@/components/ui/app-text';
import { triggerHaptic } from '@/components/ui/haptics';
import { IconButton } from '@/components/ui/icon-button';
import { getMediaSubtitle, getMediaTitle, type Media } from '@/domain/media';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useTrack } from '@/hooks/use-track';
import { COMPACT_FONT_SCALE, GAPS } from '@/styles/metrics';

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

export function PlayerTitle({ media }: { media: Media }): ReactElement {
  const streamTitle = useStoreState('playerStore', (state) => state.streamTitle);
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getMediaTitle(media)}
        </AppText>
        <AppText
          variant="callout"
          color="secondaryText"
          numberOfLines={streamTitle ? 2 : 1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {getMediaSubtitle(media, streamTitle)}
        </AppText>
      </View>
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
  text: { flex: 1, gap: 2 },
});
