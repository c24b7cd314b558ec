import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Cover } from '@/components/ui/cover';
import type { IconName } from '@/components/ui/icon';
import { createTrackInput } from '@/domain/queue/queue';
import { useStores } from '@/hooks/use-app';
import { createStylesHook } from '@/hooks/use-theme';
import { ThemeContext } from '@/providers/theme-context';
import { ARTWORK_THEME } from '@/styles/colors';
import { COLLECTION_HEADER_SCRIM, TILE_GRADIENTS } from '@/styles/gradients';
import { COMPACT_FONT_SCALE, GAPS, INSETS } from '@/styles/metrics';

const LIST_CORNER_RADIUS = 24;
const MAX_SCREEN_FRACTION = 0.49;

interface CollectionHeaderProps {
  title: string;
  subtitle: string;
  details: string;
  artworkPaths: string[];
  fallbackIcon: IconName;
  trackIds: string[];
}

/** The cover, title, Play and Shuffle above a list of tracks. */
export function CollectionHeader({
  title,
  subtitle,
  details,
  artworkPaths,
  fallbackIcon,
  trackIds,
}: CollectionHeaderProps): ReactElement {
  const styles = useStyles();
  const { playQueue, shufflePlayQueue } = useStores().playerStore.getState();
  const { width, height } = useWindowDimensions();
  const isEmpty = trackIds.length === 0;
  return (
    <View style={[styles.header, { minHeight: height * MAX_SCREEN_FRACTION }]}>
      <ThemeContext value={ARTWORK_THEME}>
        <LinearGradient colors={TILE_GRADIENTS.orange} style={styles.cover}>
          <Cover artworkPaths={artworkPaths} size={width} radius={0} fallbackIcon={fallbackIcon} />
        </LinearGradient>
        <LinearGradient {...COLLECTION_HEADER_SCRIM} style={StyleSheet.absoluteFill} />
        <View style={styles.content}>
          <AppText
            role="heading"
            variant="largeTitle"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {title}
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
          <View style={styles.buttons}>
            <Button
              icon="play"
              label="Play"
              aria-label={`Play ${title}`}
              disabled={isEmpty}
              onPress={() => void playQueue(createTrackInput(trackIds, title))}
              style={styles.button}
            />
            <Button
              variant="secondary"
              icon="shuffle"
              label="Shuffle"
              aria-label={`Shuffle ${title}`}
              disabled={isEmpty}
              onPress={() => void shufflePlayQueue(createTrackInput(trackIds, title))}
              style={styles.button}
            />
          </View>
        </View>
      </ThemeContext>
      <View style={styles.listEdge} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { justifyContent: 'flex-end', overflow: 'hidden', paddingTop: 120 },
  cover: { position: 'absolute', top: 0 },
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
