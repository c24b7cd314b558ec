import { synthesizeTone } from '@/domain/alarm/synthesize-tone';
import type { AudioGraph } from '@/services/audio/audio-graph';

/**
 * Loops the built-in tone, and returns the function that stops it. It is the last fallback, so it
 * uses no file, decoder, database or player, and joins the graph after the equalizer and sleep gain.
 */
export function startAlarmTone({ context, alarmGain }: AudioGraph): () => void {
  const samples = synthesizeTone(context.sampleRate);
  const buffer = context.createBuffer(1, samples.length, context.sampleRate);
  buffer.copyToChannel(samples, 0);
  const source = context.createBufferSource();
  source.buffer = buffer;
  source.loop = true;
  source.connect(alarmGain);
  source.start();
  return () => source.stop();
}
