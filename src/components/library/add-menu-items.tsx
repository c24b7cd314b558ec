import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MenuItem } from '@/components/ui/menu-item';
import type { TitledListReference } from '@/domain/library/list-reference';
import { useStores } from '@/hooks/use-app';

import { closeSheetAndRun } from './library-routes';

/** The items of every track and list menu that add to the queue or to a playlist. */
export function AddMenuItems({ list }: { list: TitledListReference }): ReactElement {
  const { playListNext, addListToQueue } = useStores().libraryStore.getState();
  const { kind, id } = list;
  return (
    <>
      <MenuItem
        icon="play-skip-forward"
        label="Play next"
        onPress={() => closeSheetAndRun(() => playListNext(list))}
      />
      <MenuItem
        icon="list"
        label="Add to queue"
        onPress={() => closeSheetAndRun(() => addListToQueue(list))}
      />
      <MenuItem
        icon="add-circle"
        label={kind === 'track' ? 'Add to playlist' : 'Add all to playlist'}
        onPress={() => router.replace({ pathname: '/add-to-playlist', params: { kind, id } })}
      />
    </>
  );
}
