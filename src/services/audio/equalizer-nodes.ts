import type { BiquadFilterNode, GainNode } from 'react-native-audio-api';

import {
  BAND_FREQUENCIES_HZ,
  BAND_Q,
  BASS_FREQUENCY_HZ,
  TREBLE_FREQUENCY_HZ,
} from '@/domain/equalizer/filters';

import type { AudioOutput } from './audio-output';

/** In signal order. Audio enters at `overlapHeadroom` and leaves at `clippingGuard`. */
export interface EqualizerNodes {
  overlapHeadroom: GainNode;
  bass: BiquadFilterNode;
  bands: BiquadFilterNode[];
  treble: BiquadFilterNode;
  clippingGuard: GainNode;
}

/** Creates the equalizer's nodes, flat and unconnected. */
export function createEqualizerNodes({ context, createStereoGain }: AudioOutput): EqualizerNodes {
  function createFilter(type: BiquadFilterNode['type'], frequencyHz: number): BiquadFilterNode {
    const filter = context.createBiquadFilter();
    filter.type = type;
    filter.frequency.value = frequencyHz;
    filter.Q.value = BAND_Q;
    return filter;
  }

  return {
    overlapHeadroom: createStereoGain(),
    bass: createFilter('lowshelf', BASS_FREQUENCY_HZ),
    bands: BAND_FREQUENCIES_HZ.map((frequencyHz) => createFilter('peaking', frequencyHz)),
    treble: createFilter('highshelf', TREBLE_FREQUENCY_HZ),
    clippingGuard: createStereoGain(),
  };
}
