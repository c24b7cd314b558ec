import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { TextButton } from '@/components/ui/text-button';
import { type EqPreset, FREE_PRESETS, PREMIUM_PRESETS } from '@/domain/equalizer/presets';
import { INSETS } from '@/styles/metrics';

import { getPresetAccessibilityLabel, openPresetMenu, usePresets } from './use-presets';

export function PresetChips({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { ownPresets, activePresetId, isLocked, choosePreset } = usePresets();

  function createOption({ id, name, builtIn }: EqPreset): ChipOption<string> {
    const menuAction = { label: 'Rename or delete', onPress: () => openPresetMenu(id) };
    return {
      value: id,
      label: name,
      'aria-label': getPresetAccessibilityLabel(name, isLocked(id)),
      icon: isLocked(id) ? 'lock-closed' : undefined,
      iconColor: 'accentFill',
      longPressAction: builtIn ? undefined : menuAction,
      disabled: isDisabled,
      style: styles.chip,
    };
  }

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="heading" style={styles.heading}>
          Presets
        </AppText>
        <TextButton
          isCompact
          label="See all"
          aria-label="See all presets"
          disabled={isDisabled}
          onPress={() => router.push('/presets')}
        />
        <TextButton
          isCompact
          icon="add"
          label="Save preset"
          disabled={isDisabled}
          onPress={() => router.push('/save-preset')}
        />
      </View>
      <ChipGroup
        options={[...ownPresets, ...FREE_PRESETS, ...PREMIUM_PRESETS].map(createOption)}
        selectedValue={activePresetId}
        onSelect={choosePreset}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: INSETS.screen,
    marginTop: 3,
    marginBottom: -4,
    paddingHorizontal: INSETS.screen,
  },
  heading: { flexGrow: 1 },
  chip: { maxWidth: 240 },
});
