import type { ReactElement } from 'react';
import * as z from 'zod';

import type { IconName } from '@/components/ui/icon';
import { MenuItem } from '@/components/ui/menu-item';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { COLLECTION_KINDS } from '@/domain/library/collection';
import {
  COLLECTION_ORDER_OPTIONS,
  type CollectionOrder,
  TRACK_ORDER_OPTIONS,
  type TrackOrder,
} from '@/domain/library/sort-orders';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

import { closeSheetAndRun } from './library-routes';

type SortOrder = CollectionOrder | TrackOrder;

const ORDER_ITEMS: Record<SortOrder, { icon: IconName; label: string }> = {
  name: { icon: 'text', label: 'Name' },
  title: { icon: 'text', label: 'Title' },
  artist: { icon: 'person', label: 'Artist' },
  album: { icon: 'disc', label: 'Album' },
  folder: { icon: 'folder', label: 'Folder order' },
  year: { icon: 'calendar', label: 'Newest release' },
  recentlyAdded: { icon: 'time', label: 'Recently added' },
  trackCount: { icon: 'musical-notes', label: 'Most songs' },
};

const trackParamsSchema = z.object({ kind: z.enum(COLLECTION_KINDS) });
const collectionParamsSchema = z.object({ kind: z.enum(COLLECTION_KINDS).exclude(['all']) });

interface SortSheetProps<Order> {
  title: string;
  orders: Order[];
  selectedOrder: Order;
  onSelect(order: Order): void;
}

function SortSheet<Order extends SortOrder>({
  title,
  orders,
  selectedOrder,
  onSelect,
}: SortSheetProps<Order>): ReactElement {
  return (
    <Sheet title={title}>
      <SheetScrollView hasInsets={false}>
        {orders.map((order) => (
          <MenuItem
            key={order}
            icon={ORDER_ITEMS[order].icon}
            label={ORDER_ITEMS[order].label}
            isChecked={order === selectedOrder}
            onPress={() => closeSheetAndRun(() => onSelect(order))}
          />
        ))}
      </SheetScrollView>
    </Sheet>
  );
}

/** Chooses the order of a Library segment. */
export function CollectionSortSheet(): ReactElement {
  const { kind } = useRouteParams(collectionParamsSchema);
  const { setCollectionOrder } = useStores().libraryStore.getState();
  const selectedOrder = useStoreState('libraryStore', (state) => state.collectionOrders[kind]);
  return (
    <SortSheet
      title={`Sort ${kind}s`}
      orders={COLLECTION_ORDER_OPTIONS[kind]}
      selectedOrder={selectedOrder}
      onSelect={(order) => setCollectionOrder(kind, order)}
    />
  );
}

/** Chooses the order of the tracks in every collection of one kind. */
export function TrackSortSheet(): ReactElement {
  const { kind } = useRouteParams(trackParamsSchema);
  const { setTrackOrder } = useStores().libraryStore.getState();
  const selectedOrder = useStoreState('libraryStore', (state) => state.trackOrders[kind]);
  return (
    <SortSheet
      title="Sort songs"
      orders={TRACK_ORDER_OPTIONS[kind]}
      selectedOrder={selectedOrder}
      onSelect={(order) => setTrackOrder(kind, order)}
    />
  );
}
