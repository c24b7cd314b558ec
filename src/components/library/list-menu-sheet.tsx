import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { ExportPlaylistItem } from '@/components/playlists/export-playlist-item';
import { PlaylistMenuItems } from '@/components/playlists/playlist-menu-items';
import { MenuItem } from '@/components/ui/menu-item';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { type CollectionReference, isCollectionKind } from '@/domain/library/collection';
import { TRACK_ORDER_OPTIONS } from '@/domain/library/sort-orders';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

import { AddMenuItems } from './add-menu-items';
import { closeSheetAndRun, leaveMenuForCollection, listParamsSchema } from './library-routes';

const paramsSchema = listParamsSchema.extend({ title: z.string() });

function CollectionMenuItems({ kind, id }: CollectionReference): ReactElement {
  const params = { kind, id };
  const { data: collection } = useQuery(useStores().libraryQueries.getCollection(params));
  return (
    <>
      {TRACK_ORDER_OPTIONS[kind].length > 1 && (
        <MenuItem
          icon="swap-vertical"
          label="Sort songs"
          onPress={() => router.replace({ pathname: '/sort-tracks', params: { kind } })}
        />
      )}
      {collection?.kind === 'album' && (
        <MenuItem
          icon="person"
          label="Go to artist"
          onPress={() => leaveMenuForCollection({ kind: 'artist', id: collection.parentId })}
        />
      )}
      {(kind === 'folder' || kind === 'album') && (
        <MenuItem
          icon="trash"
          label={`Delete ${kind}`}
          isDestructive
          onPress={() => router.replace({ pathname: '/delete-collection', params })}
        />
      )}
    </>
  );
}

/** The menu of a collection, a playlist or a selection. */
export function ListMenuSheet(): ReactElement {
  const list = useRouteParams(paramsSchema);
  const { shufflePlayList } = useStores().libraryStore.getState();
  return (
    <Sheet title={list.title} closeLabel="Cancel">
      <SheetScrollView hasInsets={false}>
        <MenuItem
          icon="shuffle"
          label="Shuffle"
          onPress={() => closeSheetAndRun(() => shufflePlayList(list))}
        />
        <AddMenuItems list={list} />
        {isCollectionKind(list.kind) && <CollectionMenuItems kind={list.kind} id={list.id} />}
        {list.kind === 'playlist' && <ExportPlaylistItem id={list.id} name={list.title} />}
        {list.kind === 'playlist' && <PlaylistMenuItems playlistId={list.id} />}
      </SheetScrollView>
    </Sheet>
  );
}
