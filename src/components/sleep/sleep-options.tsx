import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { MediaCover } from '@/components/player/media-cover';
import { useSourceSummary } from '@/components/source/use-source-summary';
import { RowCard } from '@/components/ui/card';
import { CardRow } from '@/components/ui/card-row';
import { Icon } from '@/components/ui/icon';
import { SwitchRow } from '@/components/ui/switch-row';
import { bypassesEffects } from '@/domain/media';
import { useStoreState } from '@/hooks/use-app';

const COVER_SIZE = 36;
const FADE_NOTE = 'Over the last 30 seconds';
const SYSTEM_PLAYER_NOTE = 'Device Library songs can’t fade, so they are only paused';

export function SleepOptions(): ReactElement {
  const { fadeOut, sourceRef, updateSettings } = useStoreState('sleepStore', (state) => state);
  const media = useStoreState('playerStore', (state) => state.currentMedia);
  const source = useSourceSummary(sourceRef, COVER_SIZE);
  return (
    <RowCard>
      <SwitchRow
        icon="volume-low-outline"
        title="Fade out"
        subtitle={media && bypassesEffects(media) ? SYSTEM_PLAYER_NOTE : FADE_NOTE}
        isOn={fadeOut}
        onChange={(isOn) => updateSettings({ fadeOut: isOn })}
      />
      <CardRow
        icon="musical-notes-outline"
        title="Fall asleep to"
        subtitle={source?.name ?? (media ? 'Current queue' : 'Choose a playlist or a station')}
        onPress={() => router.push('/sleep-source')}
        trailing={
          <>
            {source?.cover ??
              (media && <MediaCover media={media} size={COVER_SIZE} radius={COVER_SIZE / 4} />)}
            <Icon name="chevron-forward" size={16} color="secondaryText" />
          </>
        }
      />
      <CardRow
        icon="bed-outline"
        title="Bedside clock"
        onPress={() => router.replace('/bedside')}
      />
    </RowCard>
  );
}
