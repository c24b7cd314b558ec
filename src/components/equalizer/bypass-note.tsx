import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { Media } from '@/domain/media';
import { createStylesHook } from '@/hooks/use-theme';
import { GAPS, INSETS, RADII } from '@/styles/metrics';

/** Says why the equalizer does not apply to `media`. */
export function BypassNote({ media }: { media: Media }): ReactElement {
  const styles = useStyles();
  const isVideo = media.kind === 'track' && media.track.source === 'video';
  return (
    <View accessible aria-live="polite" style={styles.note}>
      <Icon name="information-circle" size={26} color="accentText" />
      <View style={styles.text}>
        <AppText variant="rowTitle" color="accentText">
          EQ not available
        </AppText>
        <AppText variant="subtitle">
          {isVideo
            ? 'Videos play through their own service, which skips the equalizer.'
            : 'Device Library songs play through the system player, which skips the equalizer.'}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAPS.row,
    paddingHorizontal: INSETS.card,
    paddingVertical: 11,
    borderRadius: RADII.card,
    backgroundColor: colors.accentTint,
  },
  text: { flex: 1, gap: 1 },
}));
