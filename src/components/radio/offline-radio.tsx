import { router } from 'expo-router';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { useServices, useStores, useStoreState } from '@/hooks/use-app';
import { GAPS, INSETS, RADII } from '@/styles/metrics';

import { StationList, StationRows } from './station-list';

function NoConnectionCard(): ReactElement {
  const { logger, networkMonitor } = useServices();
  const { networkStore, toastStore } = useStores();

  async function checkConnection(): Promise<void> {
    await networkMonitor.refreshState().catch(logger.logError);
    if (!networkStore.getState().isOnline) toastStore.getState().showError('You’re still offline.');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.notice}>
        <IconTile icon="cloud-offline-outline" size={56} radius={RADII.cover} />
        <View style={styles.text}>
          <AppText role="heading" variant="heading">
            No connection
          </AppText>
          <AppText color="secondaryText">
            Stations play when you’re back online. Your own music still works.
          </AppText>
        </View>
      </View>
      <ButtonRow>
        <Button isCompact label="Retry" onPress={() => void checkConnection()} />
        <Button
          isCompact
          variant="secondary"
          label="Open Library"
          onPress={() => router.navigate('/')}
        />
      </ButtonRow>
    </Card>
  );
}

function LastResults(): ReactElement | null {
  const lastResults = useStoreState('stationSearchStore', (state) => state.lastResults);
  if (lastResults.length === 0) return null;
  return (
    <>
      <SectionHeader title="Last results" />
      <StationRows stations={lastResults} origin="Last results" />
    </>
  );
}

export function OfflineRadio(): ReactElement {
  const favourites = useStoreState('stationStore', (state) => state.favourites);
  return (
    <>
      <View style={styles.searchField}>
        <SearchField
          label="Search stations"
          placeholder="Search needs a connection"
          aria-disabled
          editable={false}
          value=""
          onChangeText={noop}
        />
      </View>
      <StationList
        stations={favourites}
        origin="Favourites"
        ListHeaderComponent={
          <>
            <NoConnectionCard />
            {favourites.length > 0 && (
              <SectionHeader title="Favourites" detail="Saved on this phone" />
            )}
          </>
        }
        ListFooterComponent={<LastResults />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  searchField: { opacity: 0.7 },
  card: {
    gap: GAPS.grid,
    marginHorizontal: INSETS.screen,
    marginTop: 8,
    marginBottom: 4,
    padding: INSETS.card,
  },
  notice: { flexDirection: 'row', gap: GAPS.grid },
  text: { flex: 1, gap: 2 },
});
