import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { Collection } from '@/domain/library/collection';
import { useBarLayout } from '@/hooks/use-bar-layout';

import { CollectionRow } from './collection-row';

export function CollectionList({ collections }: { collections: Collection[] }): ReactElement {
  const { contentPadding } = useBarLayout();
  return (
    <FlashList
      data={collections}
      keyExtractor={({ kind, id }) => `${kind}/${id}`}
      renderItem={({ item }) => <CollectionRow collection={item} />}
      contentContainerStyle={{ paddingTop: 4, paddingBottom: contentPadding }}
    />
  );
}
