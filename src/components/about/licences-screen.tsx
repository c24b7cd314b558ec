import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { TabScreen } from '@/components/ui/tab-screen';
import { useBarLayout } from '@/hooks/use-bar-layout';
import LICENCES from '@assets/licences.json';

function LicenceRow({ name, licence, text }: (typeof LICENCES)[number]): ReactElement {
  if (!text) return <ListRow title={name} subtitle={licence} />;
  return (
    <ListRow
      title={name}
      subtitle={licence}
      detail={<Icon name="chevron-forward" size={18} color="tertiaryText" />}
      onPress={() => router.push({ pathname: '/licence', params: { name } })}
    />
  );
}

export function LicencesScreen(): ReactElement {
  const { contentPadding } = useBarLayout();
  return (
    <TabScreen title="Licences" hasBackButton>
      <FlashList
        data={LICENCES}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenceRow {...item} />}
        contentContainerStyle={{ paddingBottom: contentPadding }}
      />
    </TabScreen>
  );
}
