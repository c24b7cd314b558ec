import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './app-text';
import { Button } from './button';
import { ButtonRow } from './button-row';
import { closeScreen } from './navigation';

/** Replaces a sheet's footer. A second sheet would take the focus and the keyboard from the form. */
export function DiscardPrompt({ onKeep }: { onKeep(): void }): ReactElement {
  return (
    <>
      <View accessible role="alert" aria-live="polite">
        <AppText variant="rowTitle" style={styles.question}>
          Discard your changes?
        </AppText>
      </View>
      <ButtonRow>
        <Button variant="secondary" label="Keep editing" onPress={onKeep} />
        <Button variant="destructive" label="Discard" onPress={closeScreen} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  question: { textAlign: 'center' },
});
