import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { getMediaTitle, type Media } from '@/domain/media';
import { createStylesHook } from '@/hooks/use-theme';
import { RADII } from '@/styles/metrics';

import { MediaCover } from './media-cover';

/** The largest square that fits the space which the controls leave. */
export function PlayerCover({ media }: { media: Media }): ReactElement {
  const styles = useStyles();
  const [size, setSize] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={`Artwork for ${getMediaTitle(media)}`}
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      style={styles.space}
    >
      {size > 0 && (
        <View style={styles.shadow}>
          <MediaCover media={media} size={size} radius={RADII.sheet} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  shadow: {
    position: 'absolute',
    borderRadius: RADII.sheet,
    boxShadow: `0 18px 40px ${colors.shadow}`,
  },
}));
