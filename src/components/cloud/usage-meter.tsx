import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InlineError } from '@/components/ui/inline-error';
import { ProgressBar } from '@/components/ui/progress-bar';
import { CLOUD_FAILURES } from '@/domain/cloud/cloud-error';
import { CLOUD_LIMITS } from '@/domain/cloud/cloud-file';
import { formatPartialByteCount } from '@/domain/cloud/transfer-job';
import { formatByteCount, formatQuantity } from '@/domain/text/format';
import { useStoreState } from '@/hooks/use-app';
import { GAPS, INSETS } from '@/styles/metrics';

const { quotaByteCount } = CLOUD_LIMITS;

export function UsageMeter(): ReactElement {
  const usage = useStoreState('cloudStore', (state) => state.usage);
  const jobs = useStoreState('uploadStore', (state) => state.jobs);
  const isFull = [...jobs.values()].some(({ error }) => error === 'storageFull');
  return (
    <View style={styles.meter}>
      <View style={styles.totals}>
        <AppText variant="callout" color="secondaryText" style={styles.amount}>
          <AppText variant="title">
            {usage ? formatPartialByteCount(usage.usedByteCount, quotaByteCount) : '–'}
          </AppText>
          {` of ${formatByteCount(quotaByteCount)} used`}
        </AppText>
        <AppText variant="subtitle" color="secondaryText">
          {usage ? formatQuantity(usage.fileCount, 'file') : 'Checking…'}
        </AppText>
      </View>
      <ProgressBar
        label="Cloud storage used"
        progress={(usage?.usedByteCount ?? 0) / quotaByteCount}
      />
      {isFull && <InlineError message={CLOUD_FAILURES.storageFull.message} />}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: GAPS.tile, padding: INSETS.card, paddingTop: 12 },
  totals: { flexDirection: 'row', alignItems: 'baseline', gap: GAPS.chip },
  amount: { flex: 1, lineHeight: 30 },
});
