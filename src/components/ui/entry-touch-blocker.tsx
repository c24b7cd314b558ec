import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const DOUBLE_TAP_INTERVAL_MS = 250;

/** Covers a screen that has just opened, so that the second tap of a double tap changes nothing. */
export function EntryTouchBlocker(): ReactElement | null {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isBlocking) return null;
  // On Android, gestures pass through a transparent view that has none of its own.
  return (
    <GestureDetector gesture={Gesture.Tap()}>
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
