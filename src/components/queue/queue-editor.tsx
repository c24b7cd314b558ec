import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { EditableList } from '@/components/ui/editable-list';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import type { QueueItem } from '@/domain/queue/queue';
import { useStores, useStoreState } from '@/hooks/use-app';

import { QueueHeader } from './queue-header';
import { QueueRow } from './queue-row';

export function QueueEditor(): ReactElement {
  const { playerStore, toastStore } = useStores();
  const { clearUpcoming, moveItem, removeItems, restoreItems, skipToIndex } =
    playerStore.getState();
  const items = useStoreState('playerStore', (state) => state.items);
  const firstIndex = useStoreState('playerStore', (state) => state.currentIndex + 1);
  const upcomingItems = useMemo(() => items.slice(firstIndex), [items, firstIndex]);
  const hasTracks = items.some((item) => item.trackId !== null);

  function offerUndo(message: string, removedItems: QueueItem[], index: number): void {
    const onPress = (): void => void restoreItems(removedItems, index);
    toastStore.getState().showToast(message, { label: 'Undo', onPress });
  }

  function removeItem(index: number): void {
    const item = items[index];
    if (!item) return;
    void removeItems(({ id }) => id === item.id);
    offerUndo('Removed from the queue', [item], index);
  }

  function handleClear(): void {
    clearUpcoming();
    offerUndo('Queue cleared', upcomingItems, firstIndex);
  }

  return (
    <Sheet
      title="Queue"
      isFullHeight
      footer={
        hasTracks && (
          <Button
            variant="secondary"
            icon="add"
            label="Save as playlist"
            onPress={() => router.push('/new-playlist?kind=queue')}
          />
        )
      }
    >
      <EditableList
        items={upcomingItems}
        getKey={({ id }) => String(id)}
        renderRow={(item, rowIndex) => (
          <QueueRow item={item} onPress={() => void skipToIndex(firstIndex + rowIndex)} />
        )}
        onMove={(fromRowIndex, toRowIndex) =>
          moveItem(firstIndex + fromRowIndex, firstIndex + toRowIndex)
        }
        onRemove={(rowIndex) => removeItem(firstIndex + rowIndex)}
        ListHeaderComponent={<QueueHeader upcomingItems={upcomingItems} onClear={handleClear} />}
        ListEmptyComponent={
          <EmptyState
            graphic="list"
            title="Nothing up next"
            message="Choose “Play next” or “Add to queue” in any song’s menu."
          />
        }
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
