import type {
  AudioParam,
  BaseAudioContext,
  BiquadFilterNode,
  GainNode,
} from 'react-native-audio-api';

import { getClippingGuardDb, getOverlapHeadroomDb } from '@/domain/equalizer/attenuation';
import {
  BAND_FREQUENCIES_HZ,
  BAND_Q,
  BASS_FREQUENCY_HZ,
  TREBLE_FREQUENCY_HZ,
} from '@/domain/equalizer/filters';
import { type EqGains, getFilterGainDb } from '@/domain/equalizer/gains';

import type { AudioOutput } from './audio-output';
import { scheduleGainRamp } from './gain-ramp';

const RAMP_DURATION_SEC = 0.15;
// A low band rings on after its boost is removed, so attenuation is removed more slowly.
const RELEASE_DURATION_SEC = 0.4;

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

type ParameterTarget = [parameter: AudioParam, value: number];

/** The values are in dB. */
function listFilterTargets(nodes: EqualizerNodes, gains: EqGains): ParameterTarget[] {
  return [
    [nodes.bass.gain, gains.bass],
    [nodes.treble.gain, gains.treble],
    ...nodes.bands.map((band, index): ParameterTarget => [
      band.gain,
      getFilterGainDb(gains, index),
    ]),
  ];
}

/** The values are amplitude ratios. */
function listAttenuationTargets(
  nodes: EqualizerNodes,
  gains: EqGains,
  sampleRate: number,
): ParameterTarget[] {
  return [
    [nodes.overlapHeadroom.gain, 10 ** (getOverlapHeadroomDb(gains, sampleRate) / 20)],
    [nodes.clippingGuard.gain, 10 ** (getClippingGuardDb(gains) / 20)],
  ];
}

/**
 * Applies `gains` at once, for when no audio passes through the nodes. It leaves one event in each
 * parameter's queue, which holds 64 and is emptied only by rendering.
 */
export function setEqualizerGains(
  context: BaseAudioContext,
  nodes: EqualizerNodes,
  gains: EqGains,
): void {
  const targets = [
    ...listFilterTargets(nodes, gains),
    ...listAttenuationTargets(nodes, gains, context.sampleRate),
  ];
  for (const [parameter, value] of targets) {
    parameter.cancelScheduledValues(0);
    parameter.value = value;
  }
}

/** Applies `gains` without a click, for when audio passes through the nodes. */
export function rampEqualizerGains(
  context: BaseAudioContext,
  nodes: EqualizerNodes,
  gains: EqGains,
): void {
  for (const [parameter, value] of listFilterTargets(nodes, gains)) {
    scheduleGainRamp(context, parameter, { endGain: value, durationSec: RAMP_DURATION_SEC });
  }
  // An exponential ramp is linear in dB. A linear one would lag behind a rising boost, and clip.
  for (const [parameter, value] of listAttenuationTargets(nodes, gains, context.sampleRate)) {
    const durationSec = value > parameter.value ? RELEASE_DURATION_SEC : RAMP_DURATION_SEC;
    scheduleGainRamp(context, parameter, { endGain: value, durationSec, shape: 'exponential' });
  }
}
