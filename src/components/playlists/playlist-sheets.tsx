import { useNavigation } from 'expo-router';
import type { ReactElement } from 'react';

import { closeSheetAndRun, listParamsSchema } from '@/components/library/library-routes';
import { SheetLoader } from '@/components/library/sheet-loader';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { NameSheet } from '@/components/ui/name-sheet';
import { closeScreen } from '@/components/ui/navigation';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

import { playlistParamsSchema } from './playlist-routes';

const optionalListParamsSchema = listParamsSchema.partial({ kind: true });

/** Returns a function that closes the sheet if `errorMessage` is null, and passes that message on. */
function useCloseOnSuccess(): (errorMessage: string | null) => string | null {
  const navigation = useNavigation();
  return (errorMessage) => {
    // The listener may have closed the sheet during a long save.
    if (errorMessage === null && navigation.isFocused()) closeScreen();
    return errorMessage;
  };
}

/** With a list in its params, the new playlist holds that list's tracks. */
export function NewPlaylistSheet(): ReactElement {
  const { kind, id } = useRouteParams(optionalListParamsSchema);
  const { createPlaylist } = useStores().playlistStore.getState();
  const closeOnSuccess = useCloseOnSuccess();
  return (
    <NameSheet
      title={kind === 'queue' ? 'Save as playlist' : 'New playlist'}
      submitLabel="Create playlist"
      onSubmit={(name) => createPlaylist(name, kind && { kind, id }).then(closeOnSuccess)}
    />
  );
}

export function RenamePlaylistSheet(): ReactElement {
  const { playlistId } = useRouteParams(playlistParamsSchema);
  const { playlistQueries, playlistStore } = useStores();
  const { renamePlaylist } = playlistStore.getState();
  const closeOnSuccess = useCloseOnSuccess();
  return (
    <SheetLoader query={playlistQueries.getPlaylist(playlistId)}>
      {(playlist) => (
        <NameSheet
          title="Rename playlist"
          initialName={playlist.name}
          submitLabel="Save"
          onSubmit={(name) => renamePlaylist(playlistId, name).then(closeOnSuccess)}
        />
      )}
    </SheetLoader>
  );
}

export function DeletePlaylistSheet(): ReactElement {
  const { playlistId } = useRouteParams(playlistParamsSchema);
  const { playlistQueries, playlistStore } = useStores();
  const { deletePlaylist } = playlistStore.getState();
  return (
    <SheetLoader query={playlistQueries.getPlaylist(playlistId)}>
      {(playlist) => (
        <ConfirmSheet
          title={`Delete “${playlist.name}”?`}
          message="Its songs stay in your library. This can’t be undone."
          confirmLabel="Delete playlist"
          onConfirm={() => closeSheetAndRun(() => deletePlaylist(playlist))}
        />
      )}
    </SheetLoader>
  );
}
