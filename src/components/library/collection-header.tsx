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

const TITLE_SCREEN_FRACTION = 0.295;
const FALLBACK_ICON_FRACTION = 0.4;
const MAX_LARGE_TITLE_LENGTH = 20;
const LIST_CORNER_RADIUS = 18;

interface BackdropProps {
  artworkPaths: string[];
  /** Drawn on `fallbackGradient` if there is no artwork. */
  fallbackIcon: IconName;
  fallbackGradient?: keyof typeof TILE_GRADIENTS;
}

interface CollectionHeaderProps extends BackdropProps {
  list: TitledListReference;
  subtitle?: string;
  details: string;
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

/** Returns the distance from the top of the header to its title. */
export function useTitleOffset(): number {
  return useWindowDimensions().height * TITLE_SCREEN_FRACTION;
}

function Backdrop({
  artworkPaths,
  fallbackIcon,
  fallbackGradient = 'orange',
}: BackdropProps): ReactElement {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const iconSize = Math.round(useTitleOffset() * FALLBACK_ICON_FRACTION);
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      {artworkPaths.length > 0 ? (
        <Cover artworkPaths={artworkPaths} size={width} radius={0} />
      ) : (
        <LinearGradient
          colors={TILE_GRADIENTS[fallbackGradient]}
          style={[styles.fallback, { paddingTop: iconSize }]}
        >
          <Icon name={fallbackIcon} size={iconSize} color="secondaryText" />
        </LinearGradient>
      )}
      <LinearGradient {...COLLECTION_HEADER_SCRIM} style={StyleSheet.absoluteFill} />
    </View>
  );
}

/** The cover, title, Play and Shuffle above a list of tracks. */
export function CollectionHeader({
  list,
  subtitle = '',
  details,
  isEmpty,
  ...backdropProps
}: CollectionHeaderProps): ReactElement {
  const styles = useStyles();
  const paddingTop = useTitleOffset();
  return (
    <View style={[styles.header, { paddingTop }]}>
      <ThemeContext value={ARTWORK_THEME}>
        <Backdrop {...backdropProps} />
        <View style={styles.content}>
          <AppText
            role="heading"
            variant={list.title.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle'}
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.title}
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
  header: { overflow: 'hidden' },
  backdrop: { backgroundColor: colors.screenBackground },
  fallback: { flex: 1, alignItems: 'center' },
  // The first line of a long title lies above the darkest part of the scrim.
  title: { textShadowColor: ARTWORK_THEME.colors.scrim, textShadowRadius: 12 },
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
