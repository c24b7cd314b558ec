import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { CountTile, CountTileRow } from '@/components/ui/count-tile';
import { Cover } from '@/components/ui/cover';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { formatQuantity, formatInteger } from '@/domain/text/format';
import {
  getProcessedCount,
  getProgressPercent,
  type ImportProgress,
} from '@/stores/import/import-store';
import { GAPS, INSETS, SIZES } from '@/styles/metrics';

export function ImportSummary({ progress }: { progress: ImportProgress }): ReactElement {
  const percent = getProgressPercent(progress);
  return (
    <View style={styles.summary}>
      <View style={styles.section}>
        <View style={styles.totals}>
          <AppText variant="largeTitle" isTabular>
            {formatInteger(getProcessedCount(progress))}
          </AppText>
          <AppText variant="callout" color="secondaryText" style={styles.flexibleText}>
            of {formatQuantity(progress.totalCount, 'file')}
          </AppText>
          <AppText variant="label" color="secondaryText" isTabular>
            {percent}%
          </AppText>
        </View>
        <ProgressBar label="Import progress" progress={percent / 100} />
      </View>
      {progress.status === 'running' && (
        <ListRow
          title={progress.currentFileName}
          subtitle="Copying and reading tags"
          leading={<Cover artworkPaths={[progress.latestArtworkPath]} size={SIZES.touchTarget} />}
        />
      )}
      <View style={styles.section}>
        <CountTileRow>
          <CountTile
            label="Imported"
            count={progress.importedCount}
            icon="checkmark-circle"
            iconColor="successText"
          />
          <CountTile
            label="Skipped"
            count={progress.skippedCount}
            icon="copy"
            iconColor="secondaryText"
          />
          <CountTile
            label="Failed"
            count={progress.failures.length}
            icon="alert-circle"
            iconColor="errorText"
          />
        </CountTileRow>
        {progress.skippedCount > 0 && (
          <AppText variant="subtitle" color="tertiaryText">
            Skipped files are already in your library.
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  section: { gap: GAPS.tile, paddingHorizontal: INSETS.screen, paddingVertical: 6 },
  totals: { flexDirection: 'row', alignItems: 'baseline', gap: 5 },
  flexibleText: { flex: 1 },
});
