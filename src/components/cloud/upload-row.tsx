import { memo, type ReactElement } from 'react';

import { Cover } from '@/components/ui/cover';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import { describeJob } from '@/domain/cloud/transfer-job';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useTrack } from '@/hooks/use-track';
import { getTransferJob } from '@/stores/cloud/transfer-state';

import { JOB_COLORS, TransferControl } from './transfer-control';

export const UploadRow = memo(function UploadRow({ trackId }: { trackId: string }): ReactElement {
  const { cancelJobs } = useStores().uploadStore.getState();
  const track = useTrack(trackId);
  const job = useStoreState('uploadStore', (state) => getTransferJob(state, trackId));
  const isPremium = useStoreState('entitlementStore', (state) => state.premium);
  if (!track || !job) return <SkeletonRow />;

  const needsPremium = job.state === 'queued' && !isPremium;
  return (
    <ListRow
      title={track.title}
      subtitle={needsPremium ? 'Waiting for Premium' : describeJob(job, track.byteCount)}
      subtitleColor={JOB_COLORS[job.state]}
      leading={<Cover artworkPaths={[track.artworkPath]} />}
      trailing={
        <>
          <TransferControl kind="upload" job={job} title={track.title} />
          {job.state === 'failed' && (
            <IconButton
              icon="close-circle-outline"
              iconSize={26}
              color="secondaryText"
              label={`Cancel upload of ${track.title}`}
              onPress={() => cancelJobs([trackId])}
            />
          )}
        </>
      }
    />
  );
});
