import type { ReactElement } from 'react';

import { Cover } from '@/components/ui/cover';
import type { Media } from '@/domain/media';

interface MediaCoverProps {
  media: Media;
  size?: number;
  radius?: number;
}

export function MediaCover({ media, ...props }: MediaCoverProps): ReactElement {
  if (media.kind === 'station') return <Cover artworkPaths={[]} fallbackIcon="radio" {...props} />;
  return <Cover artworkPaths={[media.track.artworkPath]} {...props} />;
}
