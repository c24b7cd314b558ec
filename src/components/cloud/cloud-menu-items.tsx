import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { closeSheetAndRun } from '@/components/library/library-routes';
import { MenuItem } from '@/components/ui/menu-item';
import { canUploadTrack } from '@/domain/cloud/cloud-file';
import type { Track } from '@/domain/track';
import { useStores, useStoreState } from '@/hooks/use-app';

import { useStartUpload } from './use-start-upload';

function confirmDeletion(trackId: string): void {
  router.replace({ pathname: '/delete-cloud-file', params: { trackId } });
}

function DownloadMenuItem({ track }: { track: Track }): ReactElement {
  const { cloudStore, downloadStore } = useStores();
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const hasJob = useStoreState('downloadStore', (state) => state.jobs.has(track.id));

  function removeDownload(): void {
    const isLastCopy = track.cloudKey === null;
    if (isLastCopy) confirmDeletion(track.id);
    else closeSheetAndRun(() => cloudStore.getState().removeDownload(track.id));
  }

  function toggleJob(): void {
    const { addJobs, cancelJobs } = downloadStore.getState();
    closeSheetAndRun(() => (hasJob ? cancelJobs([track.id]) : addJobs([track.id])));
  }

  if (track.downloaded) {
    return <MenuItem icon="remove-circle" label="Remove download" onPress={removeDownload} />;
  }
  if (hasJob) return <MenuItem icon="close-circle" label="Cancel download" onPress={toggleJob} />;
  return (
    <MenuItem icon="cloud-download" label="Download" disabled={!isOnline} onPress={toggleJob} />
  );
}

/** The cloud actions of a track's menu. There are none while nobody is signed in. */
export function CloudMenuItems({ track }: { track: Track }): ReactElement | null {
  const isSignedIn = useStoreState('cloudStore', (state) => state.ownerId !== null);
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const startUpload = useStartUpload();
  if (!isSignedIn) return null;
  return (
    <>
      {canUploadTrack(track) && (
        <MenuItem
          icon="cloud-upload"
          label="Upload to cloud"
          disabled={!isOnline}
          onPress={() => startUpload([track.id])}
        />
      )}
      {track.source === 'cloud' && <DownloadMenuItem track={track} />}
      {track.cloudKey !== null && (
        <MenuItem
          icon="cloud-offline"
          label="Delete from cloud"
          isDestructive
          disabled={!isOnline}
          onPress={() => confirmDeletion(track.id)}
        />
      )}
    </>
  );
}
