import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as z from 'zod';

import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { closeScreen } from '@/components/ui/navigation';
import { type Collection, COLLECTION_KINDS } from '@/domain/library/collection';
import { formatTrackTotals } from '@/domain/text/format';
import { useStores } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';
import { INSETS } from '@/styles/metrics';

import { CollectionHeader } from './collection-header';
import { COLLECTION_ICONS } from './collection-row';
import { LibraryQueryView } from './library-query-view';
import { TrackList } from './track-list';

const paramsSchema = z.object({ kind: z.enum(COLLECTION_KINDS), id: z.string() });

function CollectionTracks({ collection }: { collection: Collection }): ReactElement {
  const { libraryQueries } = useStores();
  const { kind, title, subtitle, artworkPaths } = collection;
  return (
    <LibraryQueryView query={libraryQueries.getTrackIds(collection)}>
      {(trackIds) => (
        <TrackList
          trackIds={trackIds}
          origin={title}
          albumArtist={kind === 'album' ? subtitle : undefined}
          ListHeaderComponent={
            <CollectionHeader
              title={title}
              subtitle={subtitle}
              details={formatTrackTotals(collection)}
              artworkPaths={artworkPaths}
              fallbackIcon={COLLECTION_ICONS[kind]}
              trackIds={trackIds}
            />
          }
        />
      )}
    </LibraryQueryView>
  );
}

export function CollectionScreen(): ReactElement {
  const reference = useRouteParams(paramsSchema);
  const { libraryQueries } = useStores();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <LibraryQueryView query={libraryQueries.getCollection(reference)}>
        {(collection) =>
          collection ? (
            <CollectionTracks collection={collection} />
          ) : (
            <EmptyState
              graphic="musical-notes-outline"
              title="Nothing here"
              message="These songs are no longer in your library."
            />
          )
        }
      </LibraryQueryView>
      <IconButton
        variant="header"
        icon="chevron-back"
        label="Back"
        onPress={closeScreen}
        style={[styles.backButton, { top: insets.top + 8 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backButton: { position: 'absolute', left: INSETS.screen },
});
