import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { CardRow } from '@/components/ui/card-row';
import { CountTile, CountTileRow } from '@/components/ui/count-tile';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { closeScreen } from '@/components/ui/navigation';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { formatAlarmSummary } from '@/domain/alarm/alarm-labels';
import type { BackupTrack } from '@/domain/backup/library-backup';
import type { Additions } from '@/domain/backup/merge-rules';
import { formatInteger, joinDetails } from '@/domain/text/format';
import { getArtistLabel } from '@/domain/track';
import { useStoreState } from '@/hooks/use-app';
import { useClock } from '@/hooks/use-clock';
import type { RestoreReport } from '@/stores/backup/backup-store';
import { GAPS, INSETS, SIZES } from '@/styles/metrics';

function formatAddedCount(addedCount: number): string {
  return addedCount === 0 ? 'None new' : `${formatInteger(addedCount)} added`;
}

function describeAdditions({ addedItems, overflowCount }: Additions<unknown>): {
  value: string;
  subtitle: string;
} {
  return {
    value: formatAddedCount(addedItems.length),
    subtitle: overflowCount > 0 ? `No room for ${formatInteger(overflowCount)} more` : '',
  };
}

function ChangesCard({ report }: { report: RestoreReport }): ReactElement {
  const clock = useClock();
  const alarmSummary = useStoreState('alarmStore', (alarm) => formatAlarmSummary(alarm, clock));
  const renamedCount = report.renamedPlaylistCount;
  return (
    <RowCard>
      <CardRow
        icon="musical-notes-outline"
        title="Playlists"
        subtitle={renamedCount > 0 ? `${formatInteger(renamedCount)} renamed to keep yours` : ''}
        value={formatAddedCount(report.addedPlaylistCount)}
      />
      <CardRow icon="radio-outline" title="Stations" {...describeAdditions(report.stations)} />
      <CardRow icon="options-outline" title="Presets" {...describeAdditions(report.presets)} />
      {report.replacesSettings && (
        <CardRow icon="settings-outline" title="Settings" value="Restored" />
      )}
      {report.replacesAlarm && <CardRow icon="alarm-outline" title="Alarm" value={alarmSummary} />}
    </RowCard>
  );
}

function ReportHeader({ report }: { report: RestoreReport }): ReactElement {
  const missingCount = report.missingTracks.length;
  return (
    <>
      <View style={styles.totals}>
        <CountTileRow>
          <CountTile
            label="Songs found"
            count={report.foundTrackCount}
            icon="checkmark-circle"
            iconColor="successText"
          />
          <CountTile
            label="Songs missing"
            count={missingCount}
            icon="alert-circle"
            iconColor="errorText"
          />
        </CountTileRow>
        <ChangesCard report={report} />
      </View>
      {missingCount > 0 && (
        <>
          <SectionHeader title="Missing songs" />
          <AppText variant="subtitle" color="secondaryText" style={styles.hint}>
            Add them to your library and restore again: each returns to its place in your playlists.
          </AppText>
        </>
      )}
    </>
  );
}

function MissingTrackRow({ track }: { track: BackupTrack }): ReactElement {
  const origin = track.deviceId === null ? track.fileName : 'Device Library';
  return (
    <ListRow
      title={track.title}
      subtitle={joinDetails(getArtistLabel(track), origin)}
      leading={<IconTile icon="musical-note" tone="error" size={SIZES.touchTarget} />}
    />
  );
}

export function RestoreReportSheet({ report }: { report: RestoreReport }): ReactElement {
  return (
    <Sheet
      title="Backup restored"
      closeLabel={null}
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <FlatList
        data={report.missingTracks}
        renderItem={({ item }) => <MissingTrackRow track={item} />}
        ListHeaderComponent={<ReportHeader report={report} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  totals: { gap: GAPS.tile, paddingHorizontal: INSETS.screen, paddingVertical: 6 },
  hint: { paddingHorizontal: INSETS.screen, paddingBottom: 6 },
});
