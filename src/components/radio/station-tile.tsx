import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import range from 'lodash/range';
import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { G, Path, Svg } from 'react-native-svg';

import { getTickPath } from '@/components/ui/polar-geometry';
import { getMonogram } from '@/domain/radio/station-labels';
import type { Station } from '@/domain/station';
import { createStylesHook } from '@/hooks/use-theme';
import { RADII, SIZES } from '@/styles/metrics';
import { getStationGradient, RADIO_TILE_COLORS } from '@/styles/radio';
import { FONT_FAMILIES } from '@/styles/typography';

const MIN_LARGE_TILE_SIZE = 140;
/** Fractions of the tile's side. */
const SMALL_PROPORTIONS = { disc: 0.74, monogram: 0.32 };
const LARGE_PROPORTIONS = { disc: 0.62, monogram: 0.25 };
/** Many logos are small icons, so a large tile shows one inside its disc instead of enlarging it. */
const LARGE_LOGO_PROPORTION = 0.4;

const DIAL_CENTER = { x: 50, y: 50 };
const TICK_DEGREES = range(0, 360, 5);

function getTicksPath(tickDegrees: number[], outerRadius: number): string {
  return tickDegrees.map((degrees) => getTickPath(DIAL_CENTER, 36, outerRadius, degrees)).join('');
}

const MINOR_TICKS_PATH = getTicksPath(
  TICK_DEGREES.filter((degrees) => degrees % 30 !== 0),
  38.2,
);
const MAJOR_TICKS_PATH = getTicksPath(range(0, 360, 30), 40.5);
const POINTER_PATH = getTickPath(DIAL_CENTER, 34.5, 43, 45);

function DialTicks(): ReactElement {
  return (
    <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
      <G strokeLinecap="round" strokeWidth={0.45}>
        <Path d={MINOR_TICKS_PATH} stroke={RADIO_TILE_COLORS.minorTick} />
        <Path d={MAJOR_TICKS_PATH} stroke={RADIO_TILE_COLORS.majorTick} />
        <Path d={POINTER_PATH} stroke={RADIO_TILE_COLORS.pointer} strokeWidth={1.3} />
      </G>
    </Svg>
  );
}

interface StationTileProps {
  station: Station;
  size?: number;
  radius?: number;
}

/** The station's logo. Its monogram shows while the logo is missing, loading or broken. */
export function StationTile({
  station,
  size = SIZES.rowArtwork,
  radius = RADII.artwork,
}: StationTileProps): ReactElement {
  const styles = useStyles();
  // A list reuses a tile for another station, so the state is a URL and not a boolean.
  const [loadedLogoUrl, setLoadedLogoUrl] = useState<string | null>(null);
  const isLogoLoaded = loadedLogoUrl === station.favicon;
  const isLarge = size >= MIN_LARGE_TILE_SIZE;
  const proportions = isLarge ? LARGE_PROPORTIONS : SMALL_PROPORTIONS;
  const discSize = size * proportions.disc;
  const logoSize = isLarge ? size * LARGE_LOGO_PROPORTION : size;
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size, borderRadius: radius }]}>
      <LinearGradient
        colors={getStationGradient(station)}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {isLarge && <DialTicks />}
      <View style={[styles.disc, { width: discSize, height: discSize }]} />
      {!isLogoLoaded && (
        <Text
          allowFontScaling={false}
          style={[styles.monogram, { fontSize: size * proportions.monogram }]}
        >
          {getMonogram(station.name)}
        </Text>
      )}
      {station.favicon !== '' && (
        <Image
          recyclingKey={station.favicon}
          source={{ uri: station.favicon }}
          contentFit="contain"
          onLoad={() => setLoadedLogoUrl(station.favicon)}
          style={[
            styles.logo,
            isLarge && styles.largeLogo,
            { width: logoSize, height: logoSize, opacity: isLogoLoaded ? 1 : 0 },
          ]}
        />
      )}
      <View style={[StyleSheet.absoluteFill, styles.outline, { borderRadius: radius }]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  disc: {
    position: 'absolute',
    borderRadius: RADII.capsule,
    borderWidth: 1,
    borderColor: RADIO_TILE_COLORS.discOutline,
    backgroundColor: RADIO_TILE_COLORS.disc,
  },
  monogram: { fontFamily: FONT_FAMILIES[800], color: RADIO_TILE_COLORS.text },
  logo: { position: 'absolute', backgroundColor: RADIO_TILE_COLORS.logoBackground },
  largeLogo: { borderRadius: RADII.card },
  outline: { borderWidth: 1, borderColor: colors.border },
}));
