import type { AudioNode, GainNode } from 'react-native-audio-api';

import type { AudioOutput } from './audio-output';
import { createEqualizerNodes, type EqualizerNodes } from './equalizer-nodes';

/**
 * The part of the signal path that all sources share. No node feeds two others: the native graph
 * processes a buffer in place, so the second branch would receive the first one's output.
 */
export interface AudioGraph extends Pick<AudioOutput, 'context' | 'createStereoGain'> {
  effectsInput: AudioNode;
  /** Joins the signal after the equalizer. */
  bypassInput: AudioNode;
  equalizer: EqualizerNodes;
  sleepGain: GainNode;
  alarmGain: GainNode;
}

export function connectInSeries(nodes: AudioNode[]): void {
  nodes.forEach((node, index) => nodes[index - 1]?.connect(node));
}

export function createAudioGraph(output: AudioOutput): AudioGraph {
  const { context, createStereoGain } = output;
  const equalizer = createEqualizerNodes(output);
  const sleepGain = createStereoGain();
  const alarmGain = createStereoGain();
  connectInSeries([
    equalizer.overlapHeadroom,
    equalizer.bass,
    ...equalizer.bands,
    equalizer.treble,
    equalizer.clippingGuard,
    sleepGain,
    alarmGain,
    context.destination,
  ]);
  return {
    context,
    createStereoGain,
    effectsInput: equalizer.overlapHeadroom,
    bypassInput: sleepGain,
    equalizer,
    sleepGain,
    alarmGain,
  };
}
