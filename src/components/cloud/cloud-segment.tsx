import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { TabScrollView } from '@/components/ui/tab-screen';

export function CloudSegment(): ReactElement {
  return (
    <TabScrollView>
      <EmptyState
        graphic="cloud-offline-outline"
        title="Cloud isn’t available"
        message="This version of Duskdial isn’t connected to cloud storage."
      />
    </TabScrollView>
  );
}
