import type { ReactElement } from 'react';

import { type Collection, getInitials } from '@/domain/library/collection';

import { CollectionRow } from './collection-row';
import { getIndexInset, IndexedList } from './indexed-list';

interface CollectionListProps {
  /** Rows that stay first, whatever the order of `collections`. */
  pinnedCollections: Collection[];
  collections: Collection[];
}

export function CollectionList({
  pinnedCollections,
  collections,
}: CollectionListProps): ReactElement {
  const initials = getInitials(collections);
  return (
    <IndexedList
      data={[...pinnedCollections, ...collections]}
      initials={initials}
      leadingRowCount={pinnedCollections.length}
      keyExtractor={({ kind, id }) => `${kind}/${id}`}
      renderItem={({ item }) => <CollectionRow collection={item} />}
      contentContainerStyle={{ paddingTop: 4, paddingRight: getIndexInset(initials) }}
    />
  );
}
