import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import * as z from 'zod';

import { CloudMenuItems } from '@/components/cloud/cloud-menu-items';
import { AppText } from '@/components/ui/app-text';
import { MenuItem } from '@/components/ui/menu-item';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { joinDetails } from '@/domain/text/format';
import { getArtistLabel, type Track } from '@/domain/track';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';
import { GAPS, INSETS } from '@/styles/metrics';

import { AddMenuItems } from './add-menu-items';
import { COLLECTION_ICONS } from './collection-row';
import { closeSheetAndRun, leaveMenuForCollection, trackParamsSchema } from './library-routes';
import { SheetLoader } from './sheet-loader';

const paramsSchema = trackParamsSchema.extend({ playlistId: z.string().optional() });

function GoToMenuItems({ trackId }: { trackId: string }): ReactElement[] {
  const { data: collections = [] } = useQuery(
    useStores().libraryQueries.getTrackCollections(trackId),
  );
  return sortBy(collections, 'kind').map((collection) => (
    <MenuItem
      key={collection.kind}
      icon={COLLECTION_ICONS[collection.kind]}
      label={`Go to ${collection.kind}`}
      onPress={() => leaveMenuForCollection(collection)}
    />
  ));
}

function TrackMenu({ track, playlistId }: { track: Track; playlistId?: string }): ReactElement {
  const { libraryStore, playlistStore } = useStores();
  const { setFavourite } = libraryStore.getState();
  const { removeTrack } = playlistStore.getState();
  const params = { trackId: track.id };
  const isVideo = track.source === 'video';
  return (
    <Sheet title={track.title} closeLabel="Cancel">
      <SheetScrollView hasInsets={false}>
        <AppText color="secondaryText" numberOfLines={2} style={styles.subtitle}>
          {joinDetails(getArtistLabel(track), track.album)}
        </AppText>
        {!isVideo && (
          <AddMenuItems list={{ kind: 'track', id: track.id, title: track.album || 'Library' }} />
        )}
        {(!isVideo || track.favourite) && (
          <MenuItem
            icon={track.favourite ? 'heart-dislike' : 'heart'}
            label={track.favourite ? 'Remove from Favourites' : 'Add to Favourites'}
            onPress={() => closeSheetAndRun(() => setFavourite(track.id, !track.favourite))}
          />
        )}
        <GoToMenuItems trackId={track.id} />
        <MenuItem
          icon="information-circle"
          label="Details"
          onPress={() => router.replace({ pathname: '/track-details', params })}
        />
        {playlistId !== undefined && (
          <MenuItem
            icon="remove-circle"
            label="Remove from playlist"
            onPress={() => closeSheetAndRun(() => removeTrack(playlistId, track.id))}
          />
        )}
        <CloudMenuItems track={track} />
        {(track.source === 'local' || isVideo) && (
          <MenuItem
            icon="trash"
            label="Delete"
            isDestructive
            onPress={() => router.replace({ pathname: '/delete-track', params })}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}

export function TrackMenuSheet(): ReactElement {
  const { trackId, playlistId } = useRouteParams(paramsSchema);
  return (
    <SheetLoader query={useStores().libraryQueries.getTrack(trackId)}>
      {(track) => <TrackMenu track={track} playlistId={playlistId} />}
    </SheetLoader>
  );
}

const styles = StyleSheet.create({
  subtitle: { paddingHorizontal: INSETS.screen, paddingBottom: GAPS.chip },
});
