import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  COLLECTION_KINDS,
  type CollectionKind,
  type SegmentKind,
} from '@/domain/library/collection';
import type { ListReference } from '@/domain/library/list-reference';
import {
  COLLECTION_ORDERS,
  type CollectionOrder,
  DEFAULT_COLLECTION_ORDERS,
  DEFAULT_TRACK_ORDERS,
  TRACK_ORDERS,
  type TrackOrder,
} from '@/domain/library/sort-orders';
import { selectCollectionTrackIds } from '@/services/library/collection-repository';
import { selectPlaylistTrackIds } from '@/services/playlists/playlist-repository';
import { persistStore } from '@/stores/persist-store';
import type { PlayerStore } from '@/stores/player/player-store';
import type { StoreContext } from '@/stores/store-context';

import { createListActions, type ListActions } from './list-actions';
import { createTrackActions, type TrackActions } from './track-actions';

const collectionKindSchema = z.enum(COLLECTION_KINDS);

export const sortOrdersSchema = z.object({
  collectionOrders: z.record(collectionKindSchema.exclude(['all']), z.enum(COLLECTION_ORDERS)),
  trackOrders: z.record(collectionKindSchema, z.enum(TRACK_ORDERS)),
});

export interface LibraryState extends z.infer<typeof sortOrdersSchema>, TrackActions, ListActions {
  /** The tracks that a ListReference of kind `selection` refers to. */
  selectedTrackIds: readonly string[];
  setSelection(trackIds: readonly string[]): void;
  setCollectionOrder(kind: SegmentKind, order: CollectionOrder): void;
  setTrackOrder(kind: CollectionKind, order: TrackOrder): void;
}

export type LibraryStore = StoreApi<LibraryState>;

export function createLibraryStore(
  context: StoreContext,
  playerStore: PlayerStore,
): Promise<LibraryStore> {
  const trackActions = createTrackActions(context, playerStore);
  const { deleteTracks } = trackActions;

  async function resolveList({ kind, id }: ListReference): Promise<readonly string[]> {
    const { selectedTrackIds, trackOrders } = store.getState();
    switch (kind) {
      case 'track':
        return [id];
      case 'selection':
        return selectedTrackIds;
      case 'queue':
        return playerStore.getState().items.flatMap(({ trackId }) => trackId ?? []);
      case 'playlist':
        return selectPlaylistTrackIds(context.database, id);
      default:
        return selectCollectionTrackIds(context.database, { kind, id }, trackOrders[kind]);
    }
  }

  const store = createStore<LibraryState>((set, get) => ({
    ...trackActions,
    ...createListActions(context, { playerStore, resolveList, deleteTracks }),
    collectionOrders: DEFAULT_COLLECTION_ORDERS,
    trackOrders: DEFAULT_TRACK_ORDERS,
    selectedTrackIds: [],
    setSelection: (selectedTrackIds) => set({ selectedTrackIds }),
    setCollectionOrder: (kind, order) =>
      set({ collectionOrders: { ...get().collectionOrders, [kind]: order } }),
    setTrackOrder: (kind, order) => set({ trackOrders: { ...get().trackOrders, [kind]: order } }),
  }));
  return persistStore(context, store, {
    key: 'library',
    version: 1,
    schema: sortOrdersSchema,
    label: 'sort orders',
  });
}
