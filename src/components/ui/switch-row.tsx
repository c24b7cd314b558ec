import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '@/hooks/use-theme';
import { RADII } from '@/styles/metrics';

import { CardRow, type CardRowProps } from './card-row';
import { triggerHaptic } from './haptics';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<CardRowProps, 'icon' | 'title' | 'subtitle' | 'disabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A card row that is a switch as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  function handlePress(): void {
    triggerHaptic();
    onChange(!isOn);
  }

  return (
    <CardRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      onPress={handlePress}
      trailing={
        <View style={[styles.track, isOn && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: RADII.capsule,
    backgroundColor: colors.inactiveTick,
  },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.capsule,
    backgroundColor: colors.thumb,
    boxShadow: `0 1px 3px ${colors.shadow}`,
  },
}));
