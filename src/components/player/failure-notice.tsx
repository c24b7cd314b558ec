import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { useStores, useStoreState } from '@/hooks/use-app';
import { hasNextItem } from '@/stores/player/player-state';
import { COMPACT_FONT_SCALE, GAPS, INSETS } from '@/styles/metrics';

/** Replaces the seek bar and the transport buttons after playback has failed. */
export function FailureNotice({ message }: { message: string }): ReactElement {
  const { playerStore, toastStore } = useStores();
  const { play, skipToNext } = playerStore.getState();
  const canSkip = useStoreState('playerStore', hasNextItem);

  // The same message is also a toast, for when another screen is in front.
  useEffect(() => {
    const { toast, dismissToast } = toastStore.getState();
    if (toast?.message === message) dismissToast();
  }, [toastStore, message]);

  return (
    <Card style={styles.card}>
      <View accessible role="alert" style={styles.row}>
        <Icon name="alert-circle" size={22} color="errorText" />
        <AppText
          variant="callout"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.flexible}
        >
          {message}
        </AppText>
      </View>
      <View style={styles.row}>
        <Button
          isCompact
          icon="refresh"
          label="Retry"
          onPress={() => void play()}
          style={styles.flexible}
        />
        {canSkip && (
          <Button
            isCompact
            variant="secondary"
            icon="play-skip-forward"
            label="Skip"
            onPress={() => void skipToNext()}
            style={styles.flexible}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAPS.grid, marginTop: INSETS.card, padding: INSETS.card },
  row: { flexDirection: 'row', gap: GAPS.tile },
  flexible: { flex: 1 },
});
