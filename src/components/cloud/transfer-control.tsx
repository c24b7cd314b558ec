import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Touchable } from '@/components/ui/touchable';
import type { TransferJob, TransferKind } from '@/domain/cloud/transfer-job';
import { useStores, useStoreState } from '@/hooks/use-app';
import { createStylesHook } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/colors';
import { SIZES } from '@/styles/metrics';

export const JOB_COLORS: Record<TransferJob['state'], ColorName> = {
  queued: 'secondaryText',
  uploading: 'accentText',
  downloading: 'accentText',
  done: 'secondaryText',
  failed: 'errorText',
};

interface TransferControlProps {
  kind: TransferKind;
  job: TransferJob;
  title: string;
}

/** Cancels a queued or running job, and retries a failed one. */
export function TransferControl({ kind, job, title }: TransferControlProps): ReactElement {
  const styles = useStyles();
  const { addJobs, cancelJobs } = useStores()[`${kind}Store`].getState();
  const isOnline = useStoreState('networkStore', (state) => state.isOnline);
  const cancelLabel = `Cancel ${kind} of ${title}`;
  const cancelJob = (): void => cancelJobs([job.trackId]);

  if (job.state === 'failed') {
    return (
      <Button
        isCompact
        variant="secondary"
        icon="refresh"
        label="Retry"
        aria-label={`Retry ${kind} of ${title}`}
        disabled={!isOnline}
        hitSlop={4}
        style={styles.retry}
        onPress={() => addJobs([job.trackId])}
      />
    );
  }
  if (job.state === 'queued') {
    return (
      <IconButton
        icon="close-circle-outline"
        iconSize={26}
        color="secondaryText"
        label={cancelLabel}
        onPress={cancelJob}
      />
    );
  }
  return (
    <Touchable aria-label={cancelLabel} style={styles.progress} onPress={cancelJob}>
      <ProgressRing size={26} strokeWidth={3} progress={job.progress} />
      <View style={styles.stopMark} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  retry: { minHeight: SIZES.chip, paddingHorizontal: 10 },
  progress: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stopMark: {
    position: 'absolute',
    width: 9,
    height: 9,
    borderRadius: 2,
    backgroundColor: colors.accentFill,
  },
}));
