import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's Back button while the screen is focused, unless `onPress` is null. */
export function useBackButton(onPress: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!onPress || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onPress();
        return true;
      });
      return () => subscription.remove();
    }, [onPress]),
  );
}
