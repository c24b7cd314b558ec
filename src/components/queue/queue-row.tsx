import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AvailabilityBadge } from '@/components/library/track-row';
import { MediaCover } from '@/components/player/media-cover';
import { DragHandle } from '@/components/ui/editable-list';
import { ListRow } from '@/components/ui/list-row';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import { getMediaSubtitle, getMediaTitle, type Media } from '@/domain/media';
import type { QueueItem } from '@/domain/queue/queue';
import { useServices } from '@/hooks/use-app';
import { useTrack } from '@/hooks/use-track';
import { getQueuedStationQuery } from '@/stores/queue/queue-queries';

interface RowProps {
  onPress(): void;
}

function MediaRow({ media, onPress }: RowProps & { media: Media | null }): ReactElement {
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

function QueuedTrackRow({ trackId, onPress }: RowProps & { trackId: string }): ReactElement {
  const track = useTrack(trackId);
  return <MediaRow media={track && { kind: 'track', track }} onPress={onPress} />;
}

function QueuedStationRow({ stationId, onPress }: RowProps & { stationId: string }): ReactElement {
  const { data: media = null } = useQuery(getQueuedStationQuery(useServices(), stationId));
  return <MediaRow media={media} onPress={onPress} />;
}

export function QueueRow({ item, onPress }: RowProps & { item: QueueItem }): ReactElement {
  if (item.trackId !== null) return <QueuedTrackRow trackId={item.trackId} onPress={onPress} />;
  return <QueuedStationRow stationId={item.stationId} onPress={onPress} />;
}
