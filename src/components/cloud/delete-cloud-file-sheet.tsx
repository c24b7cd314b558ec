import type { ReactElement } from 'react';

import { closeSheetAndRun, trackParamsSchema } from '@/components/library/library-routes';
import { SheetLoader } from '@/components/library/sheet-loader';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { isStreamOnly } from '@/domain/cloud/cloud-file';
import { isImageTrack } from '@/domain/playback/segment';
import type { Track } from '@/domain/track';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

function DeletionConfirmation({ track }: { track: Track }): ReactElement {
  const { deleteFile, removeDownload } = useStores().cloudStore.getState();
  const { cloudKey, id } = track;
  const title = isImageTrack(track) ? track.album : track.title;
  const scope = isImageTrack(track)
    ? 'This affects every song on the disc, as they share one file. '
    : '';
  if (cloudKey === null) {
    return (
      <ConfirmSheet
        title={`Remove “${title}”?`}
        message={`${scope}It’s no longer in your cloud, so it can’t be downloaded again. It also leaves your playlists.`}
        confirmLabel="Remove download"
        onConfirm={() => closeSheetAndRun(() => removeDownload(id))}
      />
    );
  }
  return (
    <ConfirmSheet
      title={`Delete “${title}” from your cloud?`}
      message={
        isStreamOnly(track)
          ? `${scope}This phone has no copy, so it also leaves your playlists. This can’t be undone.`
          : `${scope}The copy on this phone stays. Your other devices can no longer stream it.`
      }
      confirmLabel="Delete from cloud"
      onConfirm={() => closeSheetAndRun(() => deleteFile(cloudKey))}
    />
  );
}

/** Confirms the deletion of a track's cloud file, or of its download if that is the last copy. */
export function DeleteCloudFileSheet(): ReactElement {
  const { trackId } = useRouteParams(trackParamsSchema);
  return (
    <SheetLoader query={useStores().libraryQueries.getTrack(trackId)}>
      {(track) => <DeletionConfirmation track={track} />}
    </SheetLoader>
  );
}
