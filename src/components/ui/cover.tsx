import { Image } from 'expo-image';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/use-app';
import { createStylesHook } from '@/hooks/use-theme';
import { RADII, SIZES } from '@/styles/metrics';

import { Icon, type IconName } from './icon';

const MOSAIC_IMAGE_COUNT = 4;

interface CoverProps {
  /** Four or more make a mosaic, fewer show the first, and none shows `fallbackIcon`. */
  artworkPaths: readonly (string | null)[];
  size?: number;
  radius?: number;
  fallbackIcon?: IconName;
}

export function Cover({
  artworkPaths,
  size = SIZES.rowArtwork,
  radius = RADII.artwork,
  fallbackIcon = 'musical-note',
}: CoverProps): ReactElement {
  const styles = useStyles();
  const { fileStorage } = useServices();
  const paths = compact(artworkPaths);
  const isMosaic = paths.length >= MOSAIC_IMAGE_COUNT;
  return (
    <View aria-hidden style={[styles.cover, { width: size, height: size, borderRadius: radius }]}>
      {paths.length === 0 && (
        <Icon name={fallbackIcon} size={Math.round(size * 0.4)} color="tertiaryText" />
      )}
      {paths.slice(0, isMosaic ? MOSAIC_IMAGE_COUNT : 1).map((path, index) => (
        <Image
          key={index}
          recyclingKey={path}
          source={{ uri: fileStorage.getUri(path) }}
          cachePolicy="memory"
          style={isMosaic ? styles.quarterImage : styles.fullImage}
        />
      ))}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius: radius }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.controlBackground,
  },
  fullImage: { width: '100%', height: '100%' },
  quarterImage: { width: '50%', height: '50%' },
  outline: { borderWidth: 1, borderColor: colors.border },
}));
