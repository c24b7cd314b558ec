import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { SwitchRow } from '@/components/ui/switch-row';
import { TextButton } from '@/components/ui/text-button';
import { BASS_FREQUENCY_HZ, TREBLE_FREQUENCY_HZ } from '@/domain/equalizer/filters';
import { FLAT_PRESET } from '@/domain/equalizer/presets';
import { bypassesEffects } from '@/domain/media';
import { useStores, useStoreState } from '@/hooks/use-app';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useTheme } from '@/hooks/use-theme';
import { ThemeContext } from '@/providers/theme-context';
import { getMutedTheme } from '@/styles/equalizer-colors';
import { GAPS, INSETS } from '@/styles/metrics';

import { BandCard } from './band-card';
import { BypassNote } from './bypass-note';
import { GainKnob } from './gain-knob';
import { PresetChips } from './preset-chips';

function ResetButton({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { selectPreset } = useStores().equalizerStore.getState();
  const isFlat = useStoreState(
    'equalizerStore',
    (state) => state.activePresetId === FLAT_PRESET.id,
  );
  return (
    <TextButton
      label="Reset"
      disabled={isDisabled || isFlat}
      onPress={() => selectPreset(FLAT_PRESET.id)}
      style={styles.resetButton}
    />
  );
}

function EnabledSwitch({ isOn }: { isOn: boolean }): ReactElement {
  const { setEnabled } = useStores().equalizerStore.getState();
  return (
    <Card>
      <SwitchRow
        title={isOn ? 'Equalizer on' : 'Equalizer off'}
        subtitle="For your files, cloud and radio"
        isOn={isOn}
        onChange={setEnabled}
      />
    </Card>
  );
}

function GainControls({ isDisabled }: { isDisabled: boolean }): ReactElement {
  const { commitGains } = useStores().equalizerStore.getState();

  // A drag that is in progress when the sheet closes receives no end event.
  useEffect(() => commitGains, [commitGains]);

  return (
    <View style={[styles.controls, isDisabled && styles.disabled]}>
      <BandCard isDisabled={isDisabled} />
      <View style={styles.knobs}>
        <GainKnob
          shelfId="bass"
          label="Bass"
          frequencyHz={BASS_FREQUENCY_HZ}
          isDisabled={isDisabled}
        />
        <GainKnob
          shelfId="treble"
          label="Treble"
          frequencyHz={TREBLE_FREQUENCY_HZ}
          isDisabled={isDisabled}
        />
      </View>
    </View>
  );
}

export function EqualizerScreen(): ReactElement {
  const theme = useTheme();
  const isOn = useStoreState('equalizerStore', (state) => state.enabled);
  const bypassingMedia = useStoreState('playerStore', ({ currentMedia }) =>
    currentMedia && bypassesEffects(currentMedia) ? currentMedia : null,
  );
  const isDisabled = bypassingMedia !== null;
  const hasHeaderSpace = !useHasLargeText();
  const resetButton = <ResetButton isDisabled={isDisabled} />;
  return (
    <Sheet title="Equalizer" isFullHeight headerAction={hasHeaderSpace && resetButton}>
      <SheetScrollView hasInsets={false}>
        <View style={styles.status}>
          {isDisabled ? <BypassNote media={bypassingMedia} /> : <EnabledSwitch isOn={isOn} />}
        </View>
        <ThemeContext value={isOn && !isDisabled ? theme : getMutedTheme(theme)}>
          <GainControls isDisabled={isDisabled} />
          <PresetChips isDisabled={isDisabled} />
        </ThemeContext>
        {!hasHeaderSpace && resetButton}
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  resetButton: { marginRight: GAPS.row },
  status: { paddingHorizontal: INSETS.screen, paddingTop: 2, paddingBottom: GAPS.tile },
  controls: { gap: GAPS.tile, paddingHorizontal: INSETS.screen },
  disabled: { opacity: 0.6, pointerEvents: 'none' },
  knobs: { flexDirection: 'row', gap: GAPS.tile },
});
