import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AvailabilityBadge } from '@/components/library/track-row';
import { MediaCover } from '@/components/player/media-cover';
import { DragHandle } from '@/components/ui/editable-list';
import { ListRow } from '@/components/ui/list-row';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import { getMediaSubtitle, getMediaTitle } from '@/domain/media';
import type { QueueItem } from '@/domain/queue/queue';
import { useServices } from '@/hooks/use-app';
import { getQueuedMediaQuery } from '@/stores/queue/queue-queries';

export function QueueRow({ item, onPress }: { item: QueueItem; onPress(): void }): ReactElement {
  const { data: media } = useQuery(getQueuedMediaQuery(useServices().database, item));
  if (!media) return <SkeletonRow />;
  const title = getMediaTitle(media);
  return (
    <ListRow
      title={title}
      subtitle={getMediaSubtitle(media, null)}
      leading={<MediaCover media={media} />}
      detail={media.kind === 'track' && <AvailabilityBadge track={media.track} />}
      trailing={<DragHandle title={title} />}
      onPress={onPress}
    />
  );
}
