import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { LibraryQueryView } from '@/components/library/library-query-view';
import { closeSheetAndRun, listParamsSchema } from '@/components/library/library-routes';
import { Sheet } from '@/components/ui/sheet';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

import { NewPlaylistRow, PlaylistRow } from './playlist-rows';

/** Chooses the playlist for the list in its params. */
export function PlaylistChooserSheet(): ReactElement {
  const list = useRouteParams(listParamsSchema);
  const { playlistQueries, playlistStore } = useStores();
  const { addToPlaylist } = playlistStore.getState();
  return (
    <Sheet title="Add to playlist" closeLabel="Cancel">
      <NewPlaylistRow onPress={() => router.replace({ pathname: '/new-playlist', params: list })} />
      <LibraryQueryView query={playlistQueries.getPlaylists()}>
        {(playlists) => (
          // Unlike FlashList, FlatList takes the height of its rows, so a short sheet stays short.
          <FlatList
            data={playlists}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <PlaylistRow
                playlist={item}
                onPress={() => closeSheetAndRun(() => addToPlaylist(item, list))}
              />
            )}
          />
        )}
      </LibraryQueryView>
    </Sheet>
  );
}
