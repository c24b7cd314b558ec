import { router } from 'expo-router';
import { type ReactElement, useReducer } from 'react';

import { CollectionHeader } from '@/components/library/collection-header';
import { ListScreen } from '@/components/library/list-screen';
import { TitleBar } from '@/components/library/title-bar';
import { TrackList } from '@/components/library/track-list';
import { TrackRow } from '@/components/library/track-row';
import { useHeaderScroll } from '@/components/library/use-header-scroll';
import { Button } from '@/components/ui/button';
import { EditableList } from '@/components/ui/editable-list';
import { EmptyState } from '@/components/ui/empty-state';
import {
  createPlaylistReference,
  isBuiltInPlaylistId,
  type PlaylistItem,
  type PlaylistSummary,
} from '@/domain/playlists/playlist';
import { formatTrackTotals } from '@/domain/text/format';
import { useStores } from '@/hooks/use-app';
import { useBarLayout } from '@/hooks/use-bar-layout';
import { useRouteParams } from '@/hooks/use-route-params';

import { getPlaylistAppearance } from './playlist-appearance';
import { playlistParamsSchema } from './playlist-routes';

interface PlaylistProps {
  playlist: PlaylistSummary;
}

function PlaylistHeader({ playlist }: PlaylistProps): ReactElement {
  const { icon, gradient } = getPlaylistAppearance(playlist.id);
  return (
    <CollectionHeader
      list={createPlaylistReference(playlist)}
      details={formatTrackTotals(playlist)}
      artworkPaths={playlist.artworkPaths}
      fallbackIcon={icon}
      fallbackGradient={gradient}
      isEmpty={playlist.trackCount === 0}
    />
  );
}

function EmptyPlaylist({ playlist }: PlaylistProps): ReactElement {
  const { emptyMessage } = getPlaylistAppearance(playlist.id);
  // The header above it already shows the playlist's icon.
  return (
    <EmptyState graphic={<></>} title="No songs yet" message={emptyMessage}>
      <Button variant="secondary" label="Browse your music" onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}

function BuiltInPlaylist({ playlist }: PlaylistProps): ReactElement {
  const { playlistQueries } = useStores();
  const { hiddenPart, handleScroll } = useHeaderScroll();
  return (
    <ListScreen query={playlistQueries.getTrackIds(playlist.id)}>
      {(trackIds) => (
        <>
          <TitleBar list={createPlaylistReference(playlist)} isSolid={hiddenPart !== 'none'} />
          <TrackList
            trackIds={trackIds}
            origin={playlist.name}
            onScroll={handleScroll}
            ListHeaderComponent={<PlaylistHeader playlist={playlist} />}
            ListEmptyComponent={<EmptyPlaylist playlist={playlist} />}
          />
        </>
      )}
    </ListScreen>
  );
}

function UserPlaylist({ playlist }: PlaylistProps): ReactElement {
  const { libraryStore, playlistQueries, playlistStore } = useStores();
  const { moveTrack, removeTrack } = playlistStore.getState();
  const { hiddenPart, handleAnimatedScroll } = useHeaderScroll();
  const { contentPadding } = useBarLayout();
  const [, renderAgain] = useReducer((renderCount: number) => renderCount + 1, 0);

  function handleMove(fromIndex: number, toIndex: number): void {
    void moveTrack(playlist.id, fromIndex, toIndex);
    // The query cache notifies after a timer, and until then the dropped row would jump back.
    renderAgain();
  }

  function playFromTrack(items: PlaylistItem[], startTrackId: string): void {
    const trackIds = items.map(({ trackId }) => trackId);
    void libraryStore.getState().playTracks(trackIds, playlist.name, startTrackId);
  }

  return (
    <ListScreen query={playlistQueries.getItems(playlist.id)}>
      {(items) => (
        <>
          <TitleBar list={createPlaylistReference(playlist)} isSolid={hiddenPart !== 'none'} />
          <EditableList
            items={items}
            getKey={({ trackId }) => trackId}
            renderRow={({ trackId }, index) => (
              <TrackRow
                trackId={trackId}
                index={index}
                playlistId={playlist.id}
                onPress={() => playFromTrack(items, trackId)}
              />
            )}
            onMove={handleMove}
            onRemove={(index) =>
              items[index] && void removeTrack(playlist.id, items[index].trackId)
            }
            onScroll={handleAnimatedScroll}
            ListHeaderComponent={<PlaylistHeader playlist={playlist} />}
            ListEmptyComponent={<EmptyPlaylist playlist={playlist} />}
            contentContainerStyle={{ paddingBottom: contentPadding }}
          />
        </>
      )}
    </ListScreen>
  );
}

export function PlaylistScreen(): ReactElement {
  const { playlistId } = useRouteParams(playlistParamsSchema);
  const Playlist = isBuiltInPlaylistId(playlistId) ? BuiltInPlaylist : UserPlaylist;
  return (
    <ListScreen query={useStores().playlistQueries.getPlaylist(playlistId)}>
      {(playlist) => <Playlist playlist={playlist} />}
    </ListScreen>
  );
}
