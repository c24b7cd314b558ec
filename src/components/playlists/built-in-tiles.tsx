import { useQuery } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useShuffleAction } from '@/components/library/use-shuffle-action';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import {
  BUILT_IN_PLAYLIST_IDS,
  BUILT_IN_PLAYLIST_NAMES,
  type BuiltInPlaylistId,
  createPlaylistReference,
} from '@/domain/playlists/playlist';
import { formatQuantity } from '@/domain/text/format';
import { useStores } from '@/hooks/use-app';
import { ThemeContext } from '@/providers/theme-context';
import { ARTWORK_THEME } from '@/styles/colors';
import { TILE_GRADIENTS } from '@/styles/gradients';
import { COMPACT_FONT_SCALE, GAPS, INSETS, RADII } from '@/styles/metrics';

import { getPlaylistAppearance } from './playlist-appearance';
import { openPlaylist } from './playlist-routes';

const TILE_PADDING = 13;
const ICON_SIZE = 26;
const RING_CENTER = TILE_PADDING + ICON_SIZE / 2;
const RING_RADII = [30, 46, 62, 78, 94];

function Rings(): ReactElement {
  return (
    <Svg aria-hidden width="100%" height="100%">
      {RING_RADII.map((radius, index) => (
        <Circle
          key={radius}
          cx={RING_CENTER}
          cy={RING_CENTER}
          r={radius}
          fill="none"
          stroke={ARTWORK_THEME.colors.primaryText}
          strokeOpacity={0.18 - index * 0.03}
        />
      ))}
    </Svg>
  );
}

function BuiltInTile({ id }: { id: BuiltInPlaylistId }): ReactElement {
  const name = BUILT_IN_PLAYLIST_NAMES[id];
  const { icon, gradient } = getPlaylistAppearance(id);
  const { data: playlist } = useQuery(useStores().playlistQueries.getPlaylist(id));
  const shuffleAction = useShuffleAction(createPlaylistReference({ id, name }));
  return (
    <Touchable longPressAction={shuffleAction} onPress={() => openPlaylist(id)} style={styles.tile}>
      <LinearGradient colors={TILE_GRADIENTS[gradient]} style={StyleSheet.absoluteFill}>
        <Rings />
      </LinearGradient>
      <Icon name={icon} size={ICON_SIZE} />
      <View style={styles.text}>
        {/* At most one line for each word, so that large text shrinks instead of splitting a word. */}
        <AppText
          variant="label"
          numberOfLines={name.split(' ').length}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {name}
        </AppText>
        <AppText variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {playlist ? formatQuantity(playlist.trackCount, 'song') : ' '}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Favourites, Recently added and Most played. */
export function BuiltInTiles(): ReactElement {
  return (
    <ThemeContext value={ARTWORK_THEME}>
      <View style={styles.tiles}>
        {BUILT_IN_PLAYLIST_IDS.map((id) => (
          <BuiltInTile key={id} id={id} />
        ))}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    gap: GAPS.tile,
    paddingHorizontal: INSETS.screen,
    paddingTop: 8,
    paddingBottom: 2,
  },
  tile: {
    flex: 1,
    minHeight: 120,
    justifyContent: 'space-between',
    overflow: 'hidden',
    padding: TILE_PADDING,
    paddingRight: 9,
    borderRadius: RADII.cover,
  },
  text: { gap: 1, marginTop: 8 },
});
