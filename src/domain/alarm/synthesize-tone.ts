export const TONE_LOOP_SEC = 4;

const NOTE_DURATION_SEC = 1.8;
const ATTACK_SEC = 0.006;
const PEAK_AMPLITUDE = 0.9;

/** A rising chime in C major, in the range where a phone's speaker is loudest. */
const NOTES = [
  { startSec: 0, frequencyHz: 523.25 },
  { startSec: 0.25, frequencyHz: 659.26 },
  { startSec: 0.5, frequencyHz: 783.99 },
  { startSec: 0.75, frequencyHz: 1046.5 },
  { startSec: 1.5, frequencyHz: 783.99 },
  { startSec: 1.75, frequencyHz: 1046.5 },
  { startSec: 2, frequencyHz: 1318.51 },
];

/** A struck bar: the fundamental, and an octave that decays faster. It starts and ends at zero. */
function getNoteSample(frequencyHz: number, timeSec: number): number {
  const phase = 2 * Math.PI * frequencyHz * timeSec;
  const attack = Math.min(1, timeSec / ATTACK_SEC);
  const decay = (1 - timeSec / NOTE_DURATION_SEC) ** 3;
  return attack * decay * (Math.sin(phase) + 0.3 * decay * Math.sin(2 * phase));
}

/** Returns one mono loop of the built-in alarm tone. */
export function synthesizeTone(sampleRate: number): Float32Array<ArrayBuffer> {
  const samples = new Float32Array(TONE_LOOP_SEC * sampleRate);
  for (const { startSec, frequencyHz } of NOTES) {
    const startIndex = Math.round(startSec * sampleRate);
    for (let index = 0; index < NOTE_DURATION_SEC * sampleRate; index++) {
      samples[startIndex + index]! += getNoteSample(frequencyHz, index / sampleRate);
    }
  }
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE);
}
