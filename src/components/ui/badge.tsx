import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/use-theme';
import { COMPACT_FONT_SCALE, RADII } from '@/styles/metrics';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { type Tone, TONE_COLORS } from './icon-tile';

interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const { background, content } = TONE_COLORS[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <AppText variant="micro" color={content} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderRadius: RADII.badge,
  },
});
