import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';

export function NoMatches(): ReactElement {
  return (
    <EmptyState
      graphic="search"
      tone="neutral"
      title="No matches"
      message="Try another spelling or fewer words."
    />
  );
}
