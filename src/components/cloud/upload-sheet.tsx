import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { LibraryQueryView } from '@/components/library/library-query-view';
import { NoMatches } from '@/components/library/no-matches';
import { useMatchingTrackIds } from '@/components/library/use-search';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { formatQuantity } from '@/domain/text/format';
import { useStores, useStoreState } from '@/hooks/use-app';

import { UploadChoiceRow } from './upload-choice-row';
import { useStartUpload } from './use-start-upload';

interface UploadChoicesProps {
  trackIds: string[];
  selectedIds: ReadonlySet<string>;
  onChange(selectedIds: ReadonlySet<string>): void;
}

function UploadChoices({ trackIds, selectedIds, onChange }: UploadChoicesProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matchingIds = useMatchingTrackIds(trackIds, searchText);
  const isAllSelected = matchingIds.every((trackId) => selectedIds.has(trackId));
  const selectAllAction = {
    label: isAllSelected ? 'Select none' : 'Select all',
    onPress: () => setSelected(matchingIds, !isAllSelected),
  };

  function setSelected(changedIds: readonly string[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    changedIds.forEach((trackId) => (isSelected ? nextIds.add(trackId) : nextIds.delete(trackId)));
    onChange(nextIds);
  }

  return (
    <>
      <SearchField
        label="Search songs to upload"
        placeholder="Songs, artists, albums"
        value={searchText}
        onChangeText={setSearchText}
      />
      <SectionHeader
        title="On this phone"
        detail={formatQuantity(matchingIds.length, 'song')}
        action={matchingIds.length > 0 ? selectAllAction : undefined}
      />
      <FlashList
        data={matchingIds}
        extraData={selectedIds}
        keyExtractor={(trackId) => trackId}
        renderItem={({ item }) => (
          <UploadChoiceRow
            trackId={item}
            isSelected={selectedIds.has(item)}
            onPress={() => setSelected([item], !selectedIds.has(item))}
          />
        )}
        ListEmptyComponent={NoMatches}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

function NothingToUpload(): ReactElement {
  return (
    <EmptyState
      graphic="cloud-done-outline"
      title="Nothing to upload"
      message="Songs that you import, and that aren’t in your cloud yet, appear here."
    >
      <Button icon="add" label="Import music" onPress={() => router.replace('/import')} />
    </EmptyState>
  );
}

export function UploadSheet(): ReactElement {
  const { cloudQueries } = useStores();
  const isSignedIn = useStoreState('cloudStore', (state) => state.ownerId !== null);
  const startUpload = useStartUpload();
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const submitButton = (
    <Button
      icon="cloud-upload-outline"
      label={`Upload ${formatQuantity(selectedIds.size, 'song')}`}
      onPress={() => (isSignedIn ? startUpload([...selectedIds]) : router.push('/sign-in'))}
    />
  );
  return (
    <Sheet
      title="Choose songs"
      closeLabel="Cancel"
      isFullHeight
      hasUnsavedInput={selectedIds.size > 0}
      footer={selectedIds.size > 0 && submitButton}
    >
      <LibraryQueryView query={cloudQueries.getUploadableTrackIds()}>
        {(trackIds) =>
          trackIds.length === 0 ? (
            <NothingToUpload />
          ) : (
            <UploadChoices
              trackIds={trackIds}
              selectedIds={selectedIds}
              onChange={setSelectedIds}
            />
          )
        }
      </LibraryQueryView>
    </Sheet>
  );
}
