import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Media } from '@/domain/media';
import { useServices } from '@/hooks/use-app';
import { PLAYER_SCRIM, RADIO_SCRIM, TILE_GRADIENTS } from '@/styles/gradients';
import { getStationGradient } from '@/styles/radio';

const BLUR_RADIUS = 70;
const CROSS_DISSOLVE_MS = 400;

export function PlayerBackdrop({ media }: { media: Media }): ReactElement {
  const { fileStorage } = useServices();
  const isStation = media.kind === 'station';
  const artworkPath = isStation ? null : media.track.artworkPath;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <LinearGradient
        colors={isStation ? getStationGradient(media.station) : TILE_GRADIENTS.orange}
        style={StyleSheet.absoluteFill}
      />
      {artworkPath !== null && (
        <Image
          source={{ uri: fileStorage.getUri(artworkPath) }}
          blurRadius={BLUR_RADIUS}
          cachePolicy="memory"
          transition={CROSS_DISSOLVE_MS}
          style={styles.artwork}
        />
      )}
      <LinearGradient
        {...(isStation ? RADIO_SCRIM : PLAYER_SCRIM)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { overflow: 'hidden' },
  // Enlarged, so that the blur's faded edges are outside the screen.
  artwork: { flex: 1, transform: [{ scale: 1.5 }] },
});
