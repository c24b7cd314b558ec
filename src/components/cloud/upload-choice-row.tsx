import type { ReactElement } from 'react';

import { Cover } from '@/components/ui/cover';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import { formatFileSize } from '@/domain/playback/segment';
import { joinDetails } from '@/domain/text/format';
import { getArtistLabel } from '@/domain/track';
import { useTrack } from '@/hooks/use-track';

interface UploadChoiceRowProps {
  trackId: string;
  isSelected: boolean;
  onPress(): void;
}

export function UploadChoiceRow({
  trackId,
  isSelected,
  onPress,
}: UploadChoiceRowProps): ReactElement {
  const track = useTrack(trackId);
  if (!track) return <SkeletonRow />;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      title={track.title}
      subtitle={joinDetails(getArtistLabel(track), formatFileSize(track))}
      leading={<Cover artworkPaths={[track.artworkPath]} />}
      detail={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'accentFill' : 'tertiaryText'}
        />
      }
      onPress={onPress}
    />
  );
}
