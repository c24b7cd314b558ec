import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import type { ColorName } from '@/styles/colors';
import { RADII, SIZES } from '@/styles/metrics';

import { Icon, type IconName } from './icon';

export type Tone = 'accent' | 'error' | 'neutral';

export const TONE_COLORS: Record<Tone, { background: ColorName; content: ColorName }> = {
  accent: { background: 'accentTint', content: 'accentText' },
  error: { background: 'errorTint', content: 'errorText' },
  neutral: { background: 'controlBackground', content: 'secondaryText' },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  radius?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = SIZES.rowArtwork,
  radius = RADII.artwork,
}: IconTileProps): ReactElement {
  const { background, content } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius: radius, backgroundColor }]}
    >
      <Icon name={icon} size={Math.round(size * 0.44)} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
