import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TrackMenuButton } from '@/components/library/track-menu-button';
import { AvailabilityBadge } from '@/components/library/track-row';
import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import { getStorageLabel, isStreamOnly } from '@/domain/cloud/cloud-file';
import { describeJob } from '@/domain/cloud/transfer-job';
import { getCurrentItem } from '@/domain/queue/queue';
import { joinDetails } from '@/domain/text/format';
import { getArtistLabel, type Track } from '@/domain/track';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useTrack } from '@/hooks/use-track';
import { getTransferJob } from '@/stores/cloud/transfer-state';
import { SIZES } from '@/styles/metrics';

import { JOB_COLORS, TransferControl } from './transfer-control';

function DownloadControl({ track }: { track: Track }): ReactElement {
  const { addJobs } = useStores().downloadStore.getState();
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  if (!isStreamOnly(track)) {
    return (
      <View style={styles.storedMark}>
        <Icon name="checkmark-circle" size={24} color="successText" />
      </View>
    );
  }
  return (
    <IconButton
      icon="cloud-download-outline"
      iconSize={24}
      color="secondaryText"
      label={`Download ${track.title}`}
      disabled={!isOnline}
      onPress={() => addJobs([track.id])}
    />
  );
}

interface CloudTrackRowProps {
  trackId: string;
  onPress(trackId: string): void;
}

export const CloudTrackRow = memo(function CloudTrackRow({
  trackId,
  onPress,
}: CloudTrackRowProps): ReactElement {
  const track = useTrack(trackId);
  const downloadJob = useStoreState('downloadStore', (state) => getTransferJob(state, trackId));
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const isCurrent = useStoreState(
    'playerStore',
    (state) => getCurrentItem(state)?.trackId === trackId,
  );
  if (!track) return <SkeletonRow />;

  const job = isStreamOnly(track) ? downloadJob : undefined;
  return (
    <ListRow
      title={track.title}
      subtitle={
        job
          ? describeJob(job, track.byteCount)
          : joinDetails(getArtistLabel(track), getStorageLabel(track))
      }
      subtitleColor={job && JOB_COLORS[job.state]}
      isHighlighted={isCurrent}
      disabled={!isOnline && isStreamOnly(track)}
      leading={<Cover artworkPaths={[track.artworkPath]} />}
      detail={track.availability !== 'available' && <AvailabilityBadge track={track} />}
      trailing={
        <>
          {job ? (
            <TransferControl kind="download" job={job} title={track.title} />
          ) : (
            <DownloadControl track={track} />
          )}
          <TrackMenuButton track={track} />
        </>
      }
      onPress={() => onPress(trackId)}
    />
  );
});

const styles = StyleSheet.create({
  storedMark: { width: SIZES.touchTarget, alignItems: 'center' },
});
