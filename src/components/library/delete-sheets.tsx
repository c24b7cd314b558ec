import type { ReactElement } from 'react';
import * as z from 'zod';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { Collection } from '@/domain/library/collection';
import { formatQuantity } from '@/domain/text/format';
import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

import { closeSheetAndRun, trackParamsSchema } from './library-routes';
import { SheetLoader } from './sheet-loader';

const collectionParamsSchema = z.object({ kind: z.enum(['folder', 'album']), id: z.string() });

const CONSEQUENCE = 'will be deleted from Duskdial, your playlists and the queue.';

function getTrackMessage({ cloudKey }: Track): string {
  return `This song ${CONSEQUENCE} ${cloudKey ? 'The copy in your cloud stays.' : 'This can’t be undone.'}`;
}

function getCollectionMessage({ kind, trackCount }: Collection): string {
  const location = kind === 'folder' ? 'in this folder and its subfolders' : 'on this album';
  return `${formatQuantity(trackCount, 'song')} ${location} ${CONSEQUENCE} This can’t be undone.`;
}

export function DeleteTrackSheet(): ReactElement {
  const { trackId } = useRouteParams(trackParamsSchema);
  const { libraryQueries, libraryStore } = useStores();
  const { deleteList } = libraryStore.getState();
  return (
    <SheetLoader query={libraryQueries.getTrack(trackId)}>
      {(track) => (
        <ConfirmSheet
          title={`Delete “${track.title}”?`}
          message={getTrackMessage(track)}
          confirmLabel="Delete song"
          onConfirm={() => closeSheetAndRun(() => deleteList({ kind: 'track', id: trackId }))}
        />
      )}
    </SheetLoader>
  );
}

export function DeleteCollectionSheet(): ReactElement {
  const reference = useRouteParams(collectionParamsSchema);
  const { libraryQueries, libraryStore } = useStores();
  const { deleteList } = libraryStore.getState();
  return (
    <SheetLoader query={libraryQueries.getCollection(reference)}>
      {(collection) => (
        <ConfirmSheet
          title={`Delete “${collection.title}”?`}
          message={getCollectionMessage(collection)}
          confirmLabel={`Delete ${formatQuantity(collection.trackCount, 'song')}`}
          onConfirm={() => closeSheetAndRun(() => deleteList(reference))}
        />
      )}
    </SheetLoader>
  );
}
