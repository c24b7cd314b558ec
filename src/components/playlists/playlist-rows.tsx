import type { ReactElement } from 'react';

import { Cover } from '@/components/ui/cover';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import type { PlaylistSummary } from '@/domain/playlists/playlist';
import { formatTrackTotals } from '@/domain/text/format';
import { SIZES } from '@/styles/metrics';

interface PlaylistRowProps extends Omit<ListRowProps, 'title'> {
  playlist: PlaylistSummary;
}

export function PlaylistRow({ playlist, ...rowProps }: PlaylistRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={playlist.name}
      subtitle={formatTrackTotals(playlist)}
      leading={
        <Cover
          artworkPaths={playlist.artworkPaths}
          size={SIZES.mosaic}
          fallbackIcon="musical-notes"
        />
      }
    />
  );
}

export function NewPlaylistRow({ onPress }: { onPress(): void }): ReactElement {
  return (
    <ListRow
      title="New playlist"
      titleColor="accentText"
      leading={<IconTile icon="add" size={SIZES.mosaic} />}
      onPress={onPress}
    />
  );
}
