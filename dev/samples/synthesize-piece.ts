import { createHash } from 'node:crypto';

export const SAMPLE_RATE = 44_100;

const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
/** Scale degrees of each bar's chord root. Each progression ends on the tonic. */
const PROGRESSIONS = [
  [0, 5, 3, 4, 0, 5, 3, 0],
  [5, 3, 0, 4, 5, 3, 4, 0],
  [0, 2, 3, 3, 1, 4, 0, 3, 0],
  [3, 4, 2, 5, 1, 4, 0],
];
/** Scale degrees above the chord root, one for each eighth note. */
const ARPEGGIOS = [
  [0, 4, 7, 9, 7, 4, 2, 4],
  [0, 2, 4, 7, 9, 7, 4, 2],
  [0, 4, 2, 7, 4, 9, 7, 4],
];
const MELODY_DEGREES = [7, 9, 11, 14];
const RELEASE_SEC = 2.5;
const PEAK_LEVEL = 0.7;

interface Note {
  midiNumber: number;
  startSec: number;
  decaySec: number;
  level: number;
}

/** Adds a struck tone whose overtones decay faster than its fundamental. */
function addNote(samples: Float32Array, { midiNumber, startSec, decaySec, level }: Note): void {
  const angularFrequency = 2 * Math.PI * 440 * 2 ** ((midiNumber - 69) / 12);
  const startIndex = Math.round(startSec * SAMPLE_RATE);
  const endIndex = Math.min(samples.length, startIndex + 7 * decaySec * SAMPLE_RATE);
  for (let index = startIndex; index < endIndex; index++) {
    const timeSec = (index - startIndex) / SAMPLE_RATE;
    const phase = angularFrequency * timeSec;
    const envelope = Math.min(1, timeSec / 0.008) * Math.exp(-timeSec / decaySec);
    samples[index]! += level * envelope * Math.sin(phase + 0.9 * envelope * Math.sin(phase));
  }
}

function addEcho(samples: Float32Array, delaySec: number): void {
  const delaySampleCount = Math.round(delaySec * SAMPLE_RATE);
  for (let index = delaySampleCount; index < samples.length; index++) {
    samples[index]! += 0.28 * samples[index - delaySampleCount]!;
  }
}

/** Returns mono samples of a short piece. The same title always gives the same piece. */
export function synthesizePiece(title: string, beatsPerMinute: number): Float32Array {
  const seedBytes = [...createHash('sha512').update(title).digest()];
  const chooseItem = <Item>(items: Item[]): Item => items[seedBytes.pop()! % items.length]!;
  const tonic = chooseItem([50, 52, 53, 55, 57]);
  const progression = chooseItem(PROGRESSIONS);
  const arpeggio = chooseItem(ARPEGGIOS);
  const beatSec = 60 / beatsPerMinute;
  const samples = new Float32Array(
    Math.round((progression.length * 4 * beatSec + RELEASE_SEC) * SAMPLE_RATE),
  );

  function playDegree(degree: number, beat: number, decaySec: number, level: number): void {
    const midiNumber = tonic + 12 * Math.floor(degree / 7) + MAJOR_SCALE[(degree + 7) % 7]!;
    addNote(samples, { midiNumber, startSec: beat * beatSec, decaySec, level });
  }

  progression.forEach((root, barIndex) => {
    const firstBeat = barIndex * 4;
    playDegree(root - 7, firstBeat, 1.4, 0.9);
    arpeggio.forEach((degree, index) =>
      playDegree(root + degree, firstBeat + index / 2, 0.5, 0.35),
    );
    playDegree(root + chooseItem(MELODY_DEGREES), firstBeat, 0.9, 0.5);
    playDegree(root + chooseItem(MELODY_DEGREES), firstBeat + chooseItem([1.5, 2, 3]), 0.9, 0.45);
  });
  addEcho(samples, 0.75 * beatSec);

  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample, index) => {
    const fadeOutLevel = Math.min(1, (samples.length - index) / SAMPLE_RATE);
    return (sample / peak) * PEAK_LEVEL * fadeOutLevel;
  });
}
