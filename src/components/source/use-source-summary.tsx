import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { StationTile } from '@/components/radio/station-tile';
import { Cover } from '@/components/ui/cover';
import { formatStationDetails } from '@/domain/radio/station-labels';
import type { SourceReference } from '@/domain/source-reference';
import { formatTrackTotals } from '@/domain/text/format';
import { useStores } from '@/hooks/use-app';

export interface SourceSummary {
  /** Empty while a playlist loads. */
  name: string;
  details: string;
  cover: ReactElement;
}

/** Describes a playlist or station. Returns null for a null `sourceRef`. */
export function useSourceSummary(
  sourceRef: SourceReference | null,
  coverSize: number,
): SourceSummary | null {
  const playlistId = sourceRef?.kind === 'playlist' ? sourceRef.playlistId : '';
  const query = useStores().playlistQueries.getPlaylist(playlistId);
  const playlist = useQuery({ ...query, enabled: playlistId !== '' }).data;
  const coverProps = { size: coverSize, radius: coverSize / 4 };
  if (!sourceRef) return null;

  if (sourceRef.kind === 'station') {
    const { station } = sourceRef;
    const cover = <StationTile station={station} {...coverProps} />;
    return { name: station.name, details: formatStationDetails(station), cover };
  }
  const cover = <Cover artworkPaths={playlist?.artworkPaths ?? []} {...coverProps} />;
  if (playlist) return { name: playlist.name, details: formatTrackTotals(playlist), cover };
  return { name: playlist === null ? 'Deleted playlist' : '', details: '', cover };
}
