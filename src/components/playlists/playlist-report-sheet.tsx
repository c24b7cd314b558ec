import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { CountTile, CountTileRow } from '@/components/ui/count-tile';
import { IconTile } from '@/components/ui/icon-tile';
import { InlineError } from '@/components/ui/inline-error';
import { ListRow } from '@/components/ui/list-row';
import { closeScreen } from '@/components/ui/navigation';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { describeOmittedEntry } from '@/domain/m3u/entry-labels';
import type { OmittedEntry } from '@/domain/m3u/match-entries';
import { formatQuantity } from '@/domain/text/format';
import type { PlaylistImportReport } from '@/stores/playlists/playlist-file-actions';
import { GAPS, INSETS, SIZES } from '@/styles/metrics';

import { PlaylistRow } from './playlist-rows';

const ENTRY_TILES = {
  unmatched: { icon: 'document-outline', tone: 'error' },
  stream: { icon: 'radio-outline', tone: 'error' },
  ambiguous: { icon: 'copy-outline', tone: 'accent' },
} as const;

function OmittedEntryRow({ entry }: { entry: OmittedEntry }): ReactElement {
  return (
    <ListRow
      {...describeOmittedEntry(entry)}
      leading={<IconTile {...ENTRY_TILES[entry.outcome]} size={SIZES.touchTarget} />}
    />
  );
}

function ReportHeader({ report }: { report: PlaylistImportReport }): ReactElement {
  const { playlist, matchedCount, repeatedCount, omittedEntries } = report;
  const ambiguousCount = omittedEntries.filter(({ outcome }) => outcome === 'ambiguous').length;
  return (
    <>
      {playlist && <PlaylistRow playlist={playlist} />}
      <View style={styles.totals}>
        {!playlist && (
          <InlineError message="No entry matched a song in your library. Add the music, then import the playlist again." />
        )}
        <CountTileRow>
          <CountTile
            label="Matched"
            count={matchedCount}
            icon="checkmark-circle"
            iconColor="successText"
          />
          <CountTile
            label="Ambiguous"
            count={ambiguousCount}
            icon="help-circle"
            iconColor="accentFill"
          />
          <CountTile
            label="Not found"
            count={omittedEntries.length - ambiguousCount}
            icon="alert-circle"
            iconColor="errorText"
          />
        </CountTileRow>
        {repeatedCount > 0 && (
          <AppText variant="subtitle" color="tertiaryText">
            {formatQuantity(repeatedCount, 'repeat')} skipped: a playlist holds each song once.
          </AppText>
        )}
      </View>
      {omittedEntries.length > 0 && <SectionHeader title="Left out" />}
    </>
  );
}

export function PlaylistReportSheet({ report }: { report: PlaylistImportReport }): ReactElement {
  return (
    <Sheet
      title={report.playlist ? 'Playlist imported' : 'Nothing imported'}
      closeLabel={null}
      footer={<Button label="Done" onPress={closeScreen} />}
    >
      <FlatList
        data={report.omittedEntries}
        renderItem={({ item }) => <OmittedEntryRow entry={item} />}
        ListHeaderComponent={<ReportHeader report={report} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  totals: { gap: GAPS.tile, paddingHorizontal: INSETS.screen, paddingVertical: 6 },
});
