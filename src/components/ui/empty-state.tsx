import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAPS, INSETS, LABEL_FONT_SCALE, RADII } from '@/styles/metrics';

import { AppText } from './app-text';
import { Button } from './button';
import type { IconName } from './icon';
import { IconTile, type Tone } from './icon-tile';

interface EmptyStateProps {
  /** An icon's name, or an illustration. */
  graphic: IconName | ReactElement;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({
  graphic,
  tone,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {typeof graphic === 'string' ? (
        <IconTile icon={graphic} tone={tone} size={80} radius={RADII.sheet} />
      ) : (
        graphic
      )}
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={LABEL_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText variant="callout" color="secondaryText" style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry(): void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState graphic="alert-circle-outline" tone="error" title={title} message={message}>
      <Button icon="refresh" label="Retry" onPress={onRetry} />
    </EmptyState>
  );
}

const CONTENT_WIDTH = 280;

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: INSETS.screen },
  title: { marginTop: 22, textAlign: 'center' },
  message: { maxWidth: CONTENT_WIDTH, marginTop: 8, textAlign: 'center' },
  actions: { width: CONTENT_WIDTH, gap: GAPS.tile, marginTop: 26 },
});
