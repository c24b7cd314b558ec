import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import type { EqPreset } from '@/domain/equalizer/presets';
import { createStylesHook, useTheme } from '@/hooks/use-theme';
import { RADII } from '@/styles/metrics';

import { CURVE_VIEW_BOX, getCurvePaths } from './curve-paths';
import { getPresetAccessibilityLabel, openPresetMenu } from './use-presets';

function PresetThumbnail({ preset }: { preset: EqPreset }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { linePath, areaPath } = useMemo(() => getCurvePaths(preset), [preset]);
  return (
    <View style={styles.thumbnail}>
      <Svg aria-hidden width="100%" height={30} viewBox={CURVE_VIEW_BOX} preserveAspectRatio="none">
        <Path d={areaPath} fill={colors.accentTint} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accentFill}
          strokeWidth={1.5}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
}

interface PresetRowProps {
  preset: EqPreset;
  isActive: boolean;
  isLocked: boolean;
  onPress(): void;
}

export function PresetRow({ preset, isActive, isLocked, onPress }: PresetRowProps): ReactElement {
  const { id, name, builtIn } = preset;
  return (
    <ListRow
      role="radio"
      aria-checked={isActive}
      aria-label={getPresetAccessibilityLabel(name, isLocked)}
      title={name}
      isHighlighted={isActive}
      leading={<PresetThumbnail preset={preset} />}
      detail={
        <>
          {isActive && <Icon name="checkmark" color="accentFill" />}
          {isLocked && <Icon name="lock-closed" size={16} color="accentFill" />}
        </>
      }
      trailing={
        !builtIn && (
          <IconButton
            icon="ellipsis-horizontal"
            iconSize={20}
            color="secondaryText"
            label={`More options for ${name}`}
            onPress={() => openPresetMenu(id)}
          />
        )
      }
      onPress={onPress}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  thumbnail: {
    width: 72,
    height: 40,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.artwork,
    backgroundColor: colors.controlBackground,
  },
}));
