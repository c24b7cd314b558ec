import { useMemo } from 'react';
import type { ViewProps } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/ui/adjustable-props';
import { triggerHaptic } from '@/components/ui/haptics';
import type { Point } from '@/components/ui/polar-geometry';
import { formatDecibels } from '@/domain/equalizer/format';
import {
  type FilterId,
  getDraggedGainDb,
  getFilterGainDb,
  MAX_GAIN_DB,
  snapGainDb,
} from '@/domain/equalizer/gains';
import { useStores, useStoreState } from '@/hooks/use-app';
import { getDisplayedGains } from '@/stores/equalizer/equalizer-state';
import type { EqualizerStore } from '@/stores/equalizer/equalizer-store';

// Less than a scroll view's touch slop, so that a drag on a control does not scroll the sheet.
const DRAG_ACTIVATION_DISTANCE = 4;
const ACCESSIBLE_RANGE = { minimum: -MAX_GAIN_DB, maximum: MAX_GAIN_DB, step: 1 };

/** Converts touches on a slider or knob to dB. */
export interface GainGeometry {
  getTravelDb(translation: Point): number;
  /** Returns null if a tap at `point` selects no gain. */
  getTappedGainDb(point: Point): number | null;
}

interface GainControl {
  gainDb: number;
  gesture: ComposedGesture;
  accessibilityProps: ViewProps;
}

interface GainControlOptions {
  filterId: FilterId;
  label: string;
  /** Must be a stable reference. */
  geometry: GainGeometry;
  isDisabled: boolean;
}

function setGain(equalizerStore: EqualizerStore, filterId: FilterId, gainDb: number): void {
  const { previewGain, commitGains } = equalizerStore.getState();
  previewGain(filterId, snapGainDb(gainDb));
  commitGains();
}

function createGainGesture(
  equalizerStore: EqualizerStore,
  { filterId, geometry, isDisabled }: Omit<GainControlOptions, 'label'>,
): ComposedGesture {
  const { previewGain, commitGains } = equalizerStore.getState();
  // An object, because the worklets Babel plugin gives each callback its own copy of a variable.
  const dragStart = { gainDb: 0 };

  function readGainDb(): number {
    return getFilterGainDb(getDisplayedGains(equalizerStore.getState()), filterId);
  }

  const drag = Gesture.Pan()
    .enabled(!isDisabled)
    .runOnJS(true)
    .minDistance(DRAG_ACTIVATION_DISTANCE)
    .onStart(() => {
      dragStart.gainDb = readGainDb();
    })
    .onUpdate(({ translationX, translationY }) => {
      const travelDb = geometry.getTravelDb({ x: translationX, y: translationY });
      const gainDb = getDraggedGainDb(dragStart.gainDb, travelDb);
      if (gainDb === 0 && readGainDb() !== 0) triggerHaptic();
      previewGain(filterId, gainDb);
    })
    .onEnd(() => commitGains());
  const tap = Gesture.Tap()
    .enabled(!isDisabled)
    .runOnJS(true)
    .onEnd((point) => {
      const gainDb = geometry.getTappedGainDb(point);
      if (gainDb !== null) setGain(equalizerStore, filterId, gainDb);
    });
  return Gesture.Race(drag, tap);
}

/** Connects a slider or knob to one filter. It renders again only when that filter changes. */
export function useGainControl({
  filterId,
  label,
  geometry,
  isDisabled,
}: GainControlOptions): GainControl {
  const { equalizerStore } = useStores();
  const gainDb = useStoreState('equalizerStore', (state) =>
    getFilterGainDb(getDisplayedGains(state), filterId),
  );
  const gesture = useMemo(
    () => createGainGesture(equalizerStore, { filterId, geometry, isDisabled }),
    [equalizerStore, filterId, geometry, isDisabled],
  );
  const adjustableProps = getAdjustableProps({
    ...ACCESSIBLE_RANGE,
    label,
    value: gainDb,
    valueText: formatDecibels(gainDb),
    onChange(nextGainDb) {
      if (!isDisabled) setGain(equalizerStore, filterId, nextGainDb);
    },
  });
  return {
    gainDb,
    gesture,
    accessibilityProps: { ...adjustableProps, 'aria-disabled': isDisabled },
  };
}
