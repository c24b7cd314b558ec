import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';
import { GAPS } from '@/styles/metrics';

/** Buttons of equal width side by side, or one above the other if the text is large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  if (useHasLargeText()) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: GAPS.tile },
  row: { flexDirection: 'row', gap: GAPS.tile },
  cell: { flex: 1 },
});
