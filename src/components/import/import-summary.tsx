import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ProgressBar } from '@/components/ui/progress-bar';
import { formatCount, formatInteger } from '@/domain/text/format';
import {
  getProcessedCount,
  getProgressPercent,
  type ImportProgress,
} from '@/stores/import/import-store';
import type { ColorName } from '@/styles/colors';
import { COMPACT_FONT_SCALE, GAPS, INSETS, RADII, SIZES } from '@/styles/metrics';

interface CountTileProps {
  label: string;
  count: number;
  icon: IconName;
  iconColor: ColorName;
}

function CountTile({ label, count, icon, iconColor }: CountTileProps): ReactElement {
  return (
    <Card style={styles.tile}>
      <View accessible role="group" aria-label={`${count} ${label.toLowerCase()}`}>
        <View style={styles.tileHeader}>
          <AppText
            variant="title"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.flexibleText}
          >
            {formatInteger(count)}
          </AppText>
          <Icon name={icon} size={18} color={iconColor} />
        </View>
        <AppText
          variant="subtitle"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </AppText>
      </View>
    </Card>
  );
}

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
            of {formatCount(progress.totalCount, 'file')}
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
        <View style={styles.tiles}>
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
        </View>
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
  tiles: { flexDirection: 'row', gap: GAPS.chip },
  tile: { flex: 1, paddingHorizontal: 13, paddingVertical: 11, borderRadius: RADII.cover },
  tileHeader: { flexDirection: 'row', alignItems: 'center' },
});
