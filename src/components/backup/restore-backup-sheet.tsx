import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { CardRow } from '@/components/ui/card-row';
import { FilePromptSheet } from '@/components/ui/file-prompt-sheet';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { DEFAULT_ALARM } from '@/domain/alarm/alarm';
import { formatAlarmSummary } from '@/domain/alarm/alarm-labels';
import { getNextRingTime } from '@/domain/alarm/fire-times';
import { formatQuantity, formatDate, formatInteger } from '@/domain/text/format';
import { useStores } from '@/hooks/use-app';
import { useClock } from '@/hooks/use-clock';
import type { Backup } from '@/stores/backup/backup-file';

import { RestoreReportSheet } from './restore-report-sheet';

function BackupContents({ backup }: { backup: Backup }): ReactElement {
  const { library, stations, equalizer } = backup;
  const favouriteCount = library.tracks.filter(({ favourite }) => favourite).length;
  const playedCount = library.tracks.filter(({ playCount }) => playCount > 0).length;
  return (
    <RowCard>
      <CardRow
        icon="musical-notes-outline"
        title="Playlists"
        value={formatInteger(library.playlists.length)}
      />
      <CardRow
        icon="heart-outline"
        title="Favourites"
        value={formatQuantity(favouriteCount, 'song')}
      />
      <CardRow
        icon="flame-outline"
        title="Play counts"
        value={formatQuantity(playedCount, 'song')}
      />
      <CardRow icon="radio-outline" title="Stations" value={formatInteger(stations.length)} />
      <CardRow
        icon="options-outline"
        title="Presets"
        value={formatInteger(equalizer.userPresets.length)}
      />
    </RowCard>
  );
}

function ConfirmRestoreSheet({ backup }: { backup: Backup }): ReactElement {
  const { alarmStore, backupStore } = useStores();
  const clock = useClock();
  const [replacesSettings, setReplacesSettings] = useState(true);
  // An alarm that the listener relies on is replaced only on request.
  const [replacesAlarm, setReplacesAlarm] = useState(
    getNextRingTime(alarmStore.getState()) === null,
  );
  const restoration = useMutation({
    mutationFn: () =>
      backupStore.getState().restoreBackup(backup, { replacesSettings, replacesAlarm }),
    networkMode: 'always',
    gcTime: 0,
  });
  if (restoration.data) return <RestoreReportSheet report={restoration.data} />;

  return (
    <Sheet
      title="Restore backup"
      closeLabel={restoration.isPending ? null : 'Cancel'}
      footer={
        <Button
          label="Restore"
          isBusy={restoration.isPending}
          onPress={() => restoration.mutate()}
        />
      }
    >
      <SheetScrollView>
        <AppText variant="callout" color="secondaryText">
          Made on {formatDate(backup.createdAt)}. Restoring adds to what you have and deletes
          nothing.
        </AppText>
        <RowCard>
          <SwitchRow
            icon="settings-outline"
            title="Use its settings"
            subtitle="Sound, sleep and theme"
            isOn={replacesSettings}
            onChange={setReplacesSettings}
          />
          <SwitchRow
            icon="alarm-outline"
            title="Use its alarm"
            subtitle={formatAlarmSummary({ ...DEFAULT_ALARM, ...backup.alarm }, clock)}
            isOn={replacesAlarm}
            onChange={setReplacesAlarm}
          />
        </RowCard>
        <BackupContents backup={backup} />
      </SheetScrollView>
    </Sheet>
  );
}

export function RestoreBackupSheet(): ReactElement {
  const { pickBackup } = useStores().backupStore.getState();
  return (
    <FilePromptSheet
      title="Restore backup"
      prompt={{
        graphic: 'download-outline',
        title: 'Choose your backup',
        message:
          'It holds no music, so add yours to the library first. You’ll see what’s in it before anything changes.',
      }}
      importFile={pickBackup}
    >
      {(backup) => <ConfirmRestoreSheet backup={backup} />}
    </FilePromptSheet>
  );
}
