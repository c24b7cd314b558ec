import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { closeScreen } from '@/components/ui/navigation';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { useStoreState } from '@/hooks/use-app';
import { GAPS, INSETS } from '@/styles/metrics';

export function NoticesSheet(): ReactElement {
  const { notices, clearNotices } = useStoreState('noticeStore', (state) => state);

  useEffect(() => clearNotices, [clearNotices]);

  return (
    <Sheet
      title={notices.length > 0 ? 'What happened' : 'Nothing to report'}
      closeLabel={null}
      footer={<Button label="OK" onPress={closeScreen} />}
    >
      <SheetScrollView>
        {notices.map(({ title, message }) => (
          <Card key={title} style={styles.card}>
            <IconTile icon="warning-outline" size={40} />
            <View accessible style={styles.text}>
              <AppText variant="rowTitle">{title}</AppText>
              <AppText color="secondaryText">{message}</AppText>
            </View>
          </Card>
        ))}
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: GAPS.row, padding: INSETS.card },
  text: { flex: 1, gap: 4 },
});
