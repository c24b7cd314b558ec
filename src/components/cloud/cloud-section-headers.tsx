import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SelectionMenuButton } from '@/components/library/selection-menu-button';
import { SectionHeader } from '@/components/ui/section-header';
import type { LabelledAction } from '@/components/ui/touchable';
import { formatInteger } from '@/domain/text/format';
import { useStores, useStoreState } from '@/hooks/use-app';
import { INSETS } from '@/styles/metrics';

export const CLOUD_LIST_TITLE = 'Cloud';

export function UploadsHeader(): ReactElement {
  const { addJobs, cancelJobs } = useStores().uploadStore.getState();
  const jobs = useStoreState('uploadStore', (state) => state.jobs);
  const finishedJobs = useStoreState('uploadStore', (state) => state.finishedJobs);
  const doneCount = finishedJobs.filter(({ state }) => state === 'done').length;
  const hasQueuedJob = [...jobs.values()].some(({ state }) => state === 'queued');
  const action = hasQueuedJob
    ? { label: 'Cancel all', onPress: () => cancelJobs([...jobs.keys()]) }
    : { label: 'Retry all', onPress: () => addJobs([...jobs.keys()]) };
  return (
    <SectionHeader
      title="Uploads"
      detail={
        doneCount > 0
          ? `${formatInteger(doneCount)} of ${formatInteger(doneCount + jobs.size)} done`
          : undefined
      }
      action={jobs.size > 1 ? action : undefined}
    />
  );
}

function useDownloadAction(
  ownerId: string,
  trackIds: readonly string[],
): LabelledAction | undefined {
  const { cloudQueries, downloadStore } = useStores();
  const { addJobs, cancelJobs } = downloadStore.getState();
  const jobs = useStoreState('downloadStore', (state) => state.jobs);
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const streamOnlyIds = new Set(useQuery(cloudQueries.getStreamOnlyTrackIds(ownerId)).data);
  const downloadableIds = trackIds.filter((trackId) => streamOnlyIds.has(trackId));

  if ([...jobs.values()].some(({ state }) => state === 'queued')) {
    return { label: 'Stop downloads', onPress: () => cancelJobs([...jobs.keys()]) };
  }
  if (!isOnline || downloadableIds.length === 0) return undefined;
  return { label: 'Download all', onPress: () => addJobs(downloadableIds) };
}

interface FilesHeaderProps {
  ownerId: string;
  trackIds: readonly string[];
}

export function FilesHeader({ ownerId, trackIds }: FilesHeaderProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <SectionHeader title="In your cloud" action={useDownloadAction(ownerId, trackIds)} />
      </View>
      <SelectionMenuButton title={CLOUD_LIST_TITLE} trackIds={trackIds} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', paddingRight: INSETS.highlight },
  header: { flex: 1, marginRight: -INSETS.highlight },
});
