import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SunIllustration } from '@/components/ui/sun-illustration';
import { TabScrollView } from '@/components/ui/tab-screen';
import { joinDetails, SUPPORTED_FORMAT_LABELS } from '@/domain/text/format';
import { useImportPicker } from '@/hooks/use-import-picker';

const SHORT_SCREEN_HEIGHT = 720;

export function EmptyLibrary({ onConnectCloud }: { onConnectCloud(): void }): ReactElement {
  const startImport = useImportPicker('push');
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <TabScrollView>
      <EmptyState
        graphic={<SunIllustration scale={isShortScreen ? 0.55 : 1} />}
        title="No music yet"
        message="Bring in your own files, or connect your cloud to listen anywhere."
      >
        <Button icon="add" label="Import files" onPress={() => startImport('files')} />
        <Button
          variant="secondary"
          icon="cloud-outline"
          label="Connect cloud"
          onPress={onConnectCloud}
        />
        <AppText variant="caption" color="tertiaryText" style={styles.formats}>
          {joinDetails(...SUPPORTED_FORMAT_LABELS)}
        </AppText>
      </EmptyState>
    </TabScrollView>
  );
}

const styles = StyleSheet.create({
  formats: { marginTop: 12, textAlign: 'center' },
});
