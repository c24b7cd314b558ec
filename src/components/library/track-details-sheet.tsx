import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Cover } from '@/components/ui/cover';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { formatFileSize } from '@/domain/playback/segment';
import {
  formatAudioProperties,
  formatDate,
  formatInteger,
  formatPlaybackTime,
} from '@/domain/text/format';
import { getArtistLabel, type Track, type TrackSource } from '@/domain/track';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';
import { GAPS, INSETS, RADII } from '@/styles/metrics';

import { trackParamsSchema } from './library-routes';
import { SheetLoader } from './sheet-loader';

const COVER_SIZE = 72;

const SOURCE_LABELS: Record<TrackSource, string> = {
  local: 'Imported file',
  cloud: 'Cloud',
  deviceLibrary: 'Device Library',
  video: 'Video',
};

/** Values by label. A value that the track lacks is empty or null. */
type Details = Record<string, string | number | null>;

function getTagDetails(track: Track): Details {
  return {
    Album: track.album,
    'Album artist': track.albumArtist,
    Genre: track.genre,
    Year: track.year,
    Disc: track.discNumber,
    Track: track.trackNumber,
    Length: formatPlaybackTime(track.durationMs),
    Plays: formatInteger(track.playCount),
  };
}

function getFileDetails(track: Track): Details {
  return {
    Source: SOURCE_LABELS[track.source],
    Format: formatAudioProperties(track),
    Size: track.byteCount > 0 ? formatFileSize(track) : null,
    Folder: track.folder,
    File: track.fileName,
    Added: formatDate(track.addedAt),
  };
}

function DetailCard({ details }: { details: Details }): ReactElement {
  const entries = Object.entries(details).filter(([, value]) => value);
  return (
    <Card style={styles.card}>
      {entries.map(([label, value]) => (
        <View key={label} accessible style={styles.detail}>
          <AppText color="secondaryText">{label}</AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

export function TrackDetailsSheet(): ReactElement {
  const { trackId } = useRouteParams(trackParamsSchema);
  return (
    <SheetLoader query={useStores().libraryQueries.getTrack(trackId)}>
      {(track) => (
        <Sheet title="Details">
          <SheetScrollView>
            <View style={styles.summary}>
              <Cover artworkPaths={[track.artworkPath]} size={COVER_SIZE} radius={RADII.field} />
              <View style={styles.names}>
                <AppText variant="heading" selectable>
                  {track.title}
                </AppText>
                <AppText color="secondaryText" selectable>
                  {getArtistLabel(track)}
                </AppText>
              </View>
            </View>
            <DetailCard details={getTagDetails(track)} />
            <DetailCard details={getFileDetails(track)} />
          </SheetScrollView>
        </Sheet>
      )}
    </SheetLoader>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: GAPS.grid, marginBottom: 4 },
  names: { flex: 1, gap: 2 },
  card: { gap: GAPS.row, padding: INSETS.card },
  detail: { flexDirection: 'row', gap: INSETS.screen },
  value: { flex: 1, textAlign: 'right' },
});
