import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { TextButton } from '@/components/ui/text-button';
import type { BackendError } from '@/services/backend/backend-client';
import { INSETS } from '@/styles/metrics';

interface RetryRowProps {
  title: string;
  error: BackendError;
  onRetry(): void;
}

/** A failure that leaves the rest of its list usable. */
export function RetryRow({ title, error, onRetry }: RetryRowProps): ReactElement {
  return (
    <ListRow
      title={title}
      subtitle={error.userMessage}
      leading={<IconTile icon="alert-circle-outline" tone="error" />}
      trailing={<TextButton isCompact label="Retry" style={styles.button} onPress={onRetry} />}
    />
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: INSETS.screen - INSETS.highlight },
});
