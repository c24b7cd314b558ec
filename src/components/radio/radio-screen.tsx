import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { TabScreen, TabScrollView } from '@/components/ui/tab-screen';

export function RadioScreen(): ReactElement {
  return (
    <TabScreen title="Radio">
      <TabScrollView>
        <EmptyState
          graphic="radio-outline"
          title="No favourites yet"
          message="Stations that you star appear here."
        />
      </TabScrollView>
    </TabScreen>
  );
}
