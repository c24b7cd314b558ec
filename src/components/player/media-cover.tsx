import type { ReactElement } from 'react';

import { StationTile } from '@/components/radio/station-tile';
import { Cover } from '@/components/ui/cover';
import type { Media } from '@/domain/media';

interface MediaCoverProps {
  media: Media;
  size?: number;
  radius?: number;
}

export function MediaCover({ media, ...props }: MediaCoverProps): ReactElement {
  if (media.kind === 'station') return <StationTile station={media.station} {...props} />;
  return <Cover artworkPaths={[media.track.artworkPath]} {...props} />;
}
