import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { getPreviousIndex } from '@/domain/queue/queue';
import { useStores, useStoreState } from '@/hooks/use-app';
import { hasNextItem } from '@/stores/player/player-state';
import { COMPACT_FONT_SCALE, GAPS, INSETS } from '@/styles/metrics';

function RecoveryButtons(): ReactElement {
  const player = useStoreState('playerStore', (state) => state);
  const previousIndex = getPreviousIndex(player, player.repeat);
  return (
    <View style={styles.row}>
      {previousIndex !== null && (
        <IconButton
          variant="filled"
          icon="play-skip-back"
          label="Previous"
          // skipToPrevious would restart a track that failed after its first seconds.
          onPress={() => void player.skipToIndex(previousIndex)}
        />
      )}
      <Button
        isCompact
        icon="refresh"
        label="Retry"
        onPress={() => void player.play()}
        style={styles.flexible}
      />
      {hasNextItem(player) && (
        <IconButton
          variant="filled"
          icon="play-skip-forward"
          label="Next"
          onPress={() => void player.skipToNext()}
        />
      )}
    </View>
  );
}

/** Replaces the seek bar and the transport buttons after playback has failed. */
export function FailureNotice({ message }: { message: string }): ReactElement {
  const { toastStore } = useStores();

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
      <RecoveryButtons />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAPS.grid, marginTop: INSETS.card, padding: INSETS.card },
  row: { flexDirection: 'row', gap: GAPS.tile },
  flexible: { flex: 1 },
});
