import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import { Icon, type IconName } from '@/components/ui/icon';
import type { TitledListReference } from '@/domain/library/list-reference';
import { useStores } from '@/hooks/use-app';
import { createStylesHook } from '@/hooks/use-theme';
import { ThemeContext } from '@/providers/theme-context';
import { ARTWORK_THEME } from '@/styles/colors';
import { COLLECTION_HEADER_SCRIM, TILE_GRADIENTS } from '@/styles/gradients';
import { COMPACT_FONT_SCALE, GAPS, INSETS } from '@/styles/metrics';

export const HEADER_SCREEN_FRACTION = 0.475;

const LIST_CORNER_RADIUS = 24;
const FALLBACK_ICON_FRACTION = 0.27;

interface CollectionHeaderProps {
  list: TitledListReference;
  subtitle?: string;
  details: string;
  artworkPaths: string[];
  /** Drawn on `fallbackGradient` if there is no artwork. */
  fallbackIcon: IconName;
  fallbackGradient?: keyof typeof TILE_GRADIENTS;
  isEmpty?: boolean;
}

function PlayButtons({
  list,
  isEmpty,
}: Pick<CollectionHeaderProps, 'list' | 'isEmpty'>): ReactElement {
  const styles = useStyles();
  const { playList, shufflePlayList } = useStores().libraryStore.getState();
  return (
    <View style={styles.buttons}>
      <Button
        icon="play"
        label="Play"
        aria-label={`Play ${list.title}`}
        disabled={isEmpty}
        onPress={() => void playList(list)}
        style={styles.button}
      />
      <Button
        variant="secondary"
        icon="shuffle"
        label="Shuffle"
        aria-label={`Shuffle ${list.title}`}
        disabled={isEmpty}
        onPress={() => void shufflePlayList(list)}
        style={styles.button}
      />
    </View>
  );
}

/** The cover, title, Play and Shuffle above a list of tracks. */
export function CollectionHeader({
  list,
  subtitle = '',
  details,
  artworkPaths,
  fallbackIcon,
  fallbackGradient = 'orange',
  isEmpty,
}: CollectionHeaderProps): ReactElement {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const minHeight = height * HEADER_SCREEN_FRACTION;
  return (
    <View style={[styles.header, { minHeight }]}>
      <ThemeContext value={ARTWORK_THEME}>
        <LinearGradient
          colors={TILE_GRADIENTS[fallbackGradient]}
          style={[StyleSheet.absoluteFill, styles.cover]}
        >
          {artworkPaths.length > 0 ? (
            <Cover artworkPaths={artworkPaths} size={width} radius={0} />
          ) : (
            <View style={styles.fallbackIcon}>
              <Icon
                name={fallbackIcon}
                size={minHeight * FALLBACK_ICON_FRACTION}
                color="secondaryText"
              />
            </View>
          )}
        </LinearGradient>
        <LinearGradient {...COLLECTION_HEADER_SCRIM} style={StyleSheet.absoluteFill} />
        <View style={styles.content}>
          <AppText
            role="heading"
            variant="largeTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {list.title}
          </AppText>
          <View style={styles.details}>
            {subtitle !== '' && (
              <AppText variant="rowTitle" numberOfLines={1}>
                {subtitle}
              </AppText>
            )}
            <AppText variant="subtitle" color="secondaryText">
              {details}
            </AppText>
          </View>
          <PlayButtons list={list} isEmpty={isEmpty} />
        </View>
      </ThemeContext>
      <View style={styles.listEdge} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { justifyContent: 'flex-end', overflow: 'hidden', paddingTop: 120 },
  cover: { alignItems: 'center' },
  fallbackIcon: { flex: 1, justifyContent: 'center', paddingBottom: 110 },
  content: { paddingHorizontal: INSETS.screen, paddingBottom: 14 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
    marginTop: 2,
  },
  buttons: { flexDirection: 'row', gap: GAPS.tile, marginTop: 14 },
  button: { flex: 1 },
  listEdge: {
    height: 2 * LIST_CORNER_RADIUS,
    marginBottom: 14 - 2 * LIST_CORNER_RADIUS,
    borderRadius: LIST_CORNER_RADIUS,
    backgroundColor: colors.screenBackground,
  },
}));
