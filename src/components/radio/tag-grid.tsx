import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { SectionHeader } from '@/components/ui/section-header';
import { Touchable } from '@/components/ui/touchable';
import { getTagLabel } from '@/domain/radio/station-labels';
import { useStores } from '@/hooks/use-app';
import { TILE_GRADIENTS } from '@/styles/gradients';
import { COMPACT_FONT_SCALE, GAPS, INSETS, RADII } from '@/styles/metrics';
import { RADIO_TILE_COLORS, type TileGradient } from '@/styles/radio';

import { openStationFilter } from './station-navigation';
import { TAG_PATTERN_VIEW_BOX, TAG_PATTERNS } from './tag-patterns';

interface FeaturedTag {
  tag: string;
  gradient: TileGradient;
  pattern: string;
}

const FEATURED_TAGS: FeaturedTag[] = [
  { tag: 'jazz', gradient: TILE_GRADIENTS.rose, pattern: TAG_PATTERNS.rings },
  { tag: 'ambient', gradient: TILE_GRADIENTS.teal, pattern: TAG_PATTERNS.waves },
  { tag: 'classical', gradient: TILE_GRADIENTS.violet, pattern: TAG_PATTERNS.strings },
  { tag: 'rock', gradient: TILE_GRADIENTS.green, pattern: TAG_PATTERNS.peaks },
  { tag: 'pop', gradient: TILE_GRADIENTS.orange, pattern: TAG_PATTERNS.arches },
  { tag: 'news', gradient: TILE_GRADIENTS.blue, pattern: TAG_PATTERNS.lines },
];

function TagTile({ tag, gradient, pattern }: FeaturedTag): ReactElement {
  const { updateSearch } = useStores().stationSearchStore.getState();
  return (
    <Touchable
      aria-label={`Browse ${tag}`}
      onPress={() => updateSearch({ tag })}
      style={styles.tile}
    >
      <LinearGradient
        colors={gradient}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg
        width="100%"
        height="100%"
        viewBox={TAG_PATTERN_VIEW_BOX}
        preserveAspectRatio="xMaxYMin slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={pattern}
          fill="none"
          stroke={RADIO_TILE_COLORS.pattern}
          strokeWidth={1.4}
          strokeLinecap="round"
        />
      </Svg>
      <AppText variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {getTagLabel(tag)}
      </AppText>
    </Touchable>
  );
}

export function TagGrid(): ReactElement {
  return (
    <>
      <SectionHeader
        title="Browse by tag"
        action={{ label: 'See all', onPress: () => openStationFilter('tag') }}
      />
      <View style={styles.grid}>
        {FEATURED_TAGS.map((featuredTag) => (
          <TagTile key={featuredTag.tag} {...featuredTag} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GAPS.tile,
    paddingHorizontal: INSETS.screen,
    paddingBottom: 6,
  },
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    height: 72,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: RADII.field,
  },
  label: { marginLeft: 12, marginBottom: 10, color: RADIO_TILE_COLORS.text },
});
