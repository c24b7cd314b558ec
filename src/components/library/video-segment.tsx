import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TabScrollView } from '@/components/ui/tab-screen';

export function VideoSegment({ onBrowse }: { onBrowse(): void }): ReactElement {
  return (
    <TabScrollView>
      <EmptyState
        graphic="videocam-off-outline"
        tone="neutral"
        title="Temporarily unavailable"
        message="Music from online video can’t be played or added at the moment."
      >
        <Button variant="secondary" label="Browse your music" onPress={onBrowse} />
      </EmptyState>
    </TabScrollView>
  );
}
