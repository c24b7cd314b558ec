import { FlashList } from '@shopify/flash-list';
import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LibraryQueryView } from '@/components/library/library-query-view';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { closeScreen } from '@/components/ui/navigation';
import { SectionHeader } from '@/components/ui/section-header';
import { Sheet } from '@/components/ui/sheet';
import { SkeletonRow } from '@/components/ui/skeleton-rows';
import { BUILT_IN_PLAYLIST_IDS } from '@/domain/playlists/playlist';
import { getSourceKey, type SourceReference } from '@/domain/source-reference';
import type { Station } from '@/domain/station';
import { useStores, useStoreState } from '@/hooks/use-app';
import { INSETS, SIZES } from '@/styles/metrics';

import { type SourceSummary, useSourceSummary } from './use-source-summary';

type ListItem =
  { type: 'header'; title: string } | { type: 'option'; sourceRef: SourceReference | null };

interface SourceChoice {
  /** Describes the choice of no playlist or station. */
  defaultSummary: SourceSummary;
  selectedRef: SourceReference | null;
  onSelect(sourceRef: SourceReference | null): void;
}

function getListItems(playlistIds: string[], stations: Station[]): ListItem[] {
  const createOption = (sourceRef: SourceReference | null): ListItem => ({
    type: 'option',
    sourceRef,
  });
  return [
    createOption(null),
    { type: 'header', title: 'Playlists' },
    ...playlistIds.map((playlistId) => createOption({ kind: 'playlist', playlistId })),
    { type: 'header', title: 'Stations' },
    ...stations.map((station) => createOption({ kind: 'station', station })),
  ];
}

function SourceOption({
  sourceRef,
  defaultSummary,
  selectedRef,
  onSelect,
}: SourceChoice & { sourceRef: SourceReference | null }): ReactElement {
  const { name, details, cover } = useSourceSummary(sourceRef, SIZES.rowArtwork) ?? defaultSummary;
  const isSelected = getSourceKey(sourceRef) === getSourceKey(selectedRef);

  function handlePress(): void {
    onSelect(sourceRef);
    closeScreen();
  }

  if (name === '') return <SkeletonRow />;
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      title={name}
      subtitle={details}
      leading={cover}
      detail={isSelected && <Icon name="checkmark" color="accentFill" />}
      isHighlighted={isSelected}
      onPress={handlePress}
    />
  );
}

/** Lists the playlists, the favourite stations and the recent stations. */
export function SourceSheet({ title, ...choice }: SourceChoice & { title: string }): ReactElement {
  const { playlistQueries } = useStores();
  const { favourites, recents } = useStoreState('stationStore', (state) => state);
  const selectedStation = choice.selectedRef?.kind === 'station' && choice.selectedRef.station;
  const stations = uniqBy(compact([...favourites, ...recents, selectedStation]), 'stationId');
  return (
    <Sheet title={title} closeLabel="Cancel" isFullHeight>
      <LibraryQueryView query={playlistQueries.getPlaylists()}>
        {(playlists) => (
          <FlashList
            data={getListItems(
              [...playlists.map(({ id }) => id), ...BUILT_IN_PLAYLIST_IDS],
              stations,
            )}
            getItemType={(item) => item.type}
            keyExtractor={(item) =>
              item.type === 'header' ? item.title : getSourceKey(item.sourceRef)
            }
            renderItem={({ item }) =>
              item.type === 'header' ? (
                <SectionHeader title={item.title} />
              ) : (
                <SourceOption sourceRef={item.sourceRef} {...choice} />
              )
            }
            ListFooterComponent={
              <AppText color="secondaryText" style={styles.hint}>
                Stations that you star or play in Radio appear here.
              </AppText>
            }
          />
        )}
      </LibraryQueryView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: INSETS.screen, paddingVertical: 8 },
});
