import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { IndexedList } from '@/components/library/indexed-list';
import { LibraryQueryView } from '@/components/library/library-query-view';
import { NoMatches } from '@/components/library/no-matches';
import { useShuffleAction } from '@/components/library/use-shuffle-action';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { TabScreen, TabScrollView } from '@/components/ui/tab-screen';
import { matchesSearch } from '@/domain/library/search-index';
import { createPlaylistReference, type PlaylistSummary } from '@/domain/playlists/playlist';
import { useStores } from '@/hooks/use-app';
import { useBackButton } from '@/hooks/use-back-button';

import { BuiltInTiles } from './built-in-tiles';
import { openPlaylist } from './playlist-routes';
import { NewPlaylistRow, PlaylistRow } from './playlist-rows';

function openNewPlaylistSheet(): void {
  router.push('/new-playlist');
}

function EditButtons({ playlist }: { playlist: PlaylistSummary }): ReactElement {
  const params = { playlistId: playlist.id };
  return (
    <>
      <IconButton
        icon="pencil"
        iconSize={20}
        color="accentFill"
        label={`Rename ${playlist.name}`}
        onPress={() => router.push({ pathname: '/rename-playlist', params })}
      />
      <IconButton
        icon="trash-outline"
        iconSize={20}
        color="errorText"
        label={`Delete ${playlist.name}`}
        onPress={() => router.push({ pathname: '/delete-playlist', params })}
      />
    </>
  );
}

function UserPlaylistRow({
  playlist,
  isEditing,
}: {
  playlist: PlaylistSummary;
  isEditing: boolean;
}): ReactElement {
  const shuffleAction = useShuffleAction(createPlaylistReference(playlist));
  return (
    <PlaylistRow
      playlist={playlist}
      detail={!isEditing && <Icon name="chevron-forward" size={18} color="tertiaryText" />}
      trailing={isEditing && <EditButtons playlist={playlist} />}
      longPressAction={shuffleAction}
      onPress={() => openPlaylist(playlist.id)}
    />
  );
}

function AllPlaylists({ playlists }: { playlists: PlaylistSummary[] }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const editAction = {
    label: isEditing ? 'Done' : 'Edit',
    onPress: () => setIsEditing(!isEditing),
  };
  return (
    <IndexedList
      data={playlists}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <UserPlaylistRow playlist={item} isEditing={isEditing} />}
      ListHeaderComponent={
        <>
          <BuiltInTiles />
          <SectionHeader title="Your playlists" action={editAction} />
          <NewPlaylistRow onPress={openNewPlaylistSheet} />
        </>
      }
    />
  );
}

function MatchingPlaylists({ playlists }: { playlists: PlaylistSummary[] }): ReactElement {
  return (
    <IndexedList
      data={playlists}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <UserPlaylistRow playlist={item} isEditing={false} />}
      ListEmptyComponent={<NoMatches />}
    />
  );
}

function NoPlaylists(): ReactElement {
  return (
    <TabScrollView>
      <BuiltInTiles />
      <EmptyState
        graphic="musical-notes"
        title="No playlists yet"
        message="Gather songs for the drive, the kitchen or falling asleep."
      >
        <Button icon="add" label="New playlist" onPress={openNewPlaylistSheet} />
      </EmptyState>
    </TabScrollView>
  );
}

export function PlaylistsScreen(): ReactElement {
  const { playlistQueries } = useStores();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearching = searchText !== null;
  useBackButton(isSearching ? () => setSearchText(null) : null);

  function renderPlaylists(playlists: PlaylistSummary[]): ReactElement {
    if (isSearching) {
      return (
        <MatchingPlaylists
          playlists={playlists.filter(({ name }) => matchesSearch(name, searchText))}
        />
      );
    }
    return playlists.length > 0 ? <AllPlaylists playlists={playlists} /> : <NoPlaylists />;
  }

  return (
    <TabScreen
      title="Playlists"
      actions={
        <>
          <IconButton
            variant="header"
            icon={isSearching ? 'close' : 'search'}
            label={isSearching ? 'Close search' : 'Search playlists'}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
          <Button
            variant="header"
            icon="add"
            label="Import"
            aria-label="Import playlist"
            onPress={() => router.push('/import-playlist')}
          />
        </>
      }
    >
      {isSearching && (
        <SearchField
          label="Playlist name"
          placeholder="Playlist name"
          autoFocus
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <LibraryQueryView query={playlistQueries.getPlaylists()}>{renderPlaylists}</LibraryQueryView>
    </TabScreen>
  );
}
