// `npm run tone:generate`: rewrites the sound of the alarm's notification. Needs ffmpeg on PATH.
import { execFileSync } from 'node:child_process';

import { synthesizeTone, TONE_LOOP_SEC } from '@/domain/alarm/synthesize-tone';

// An Android resource name cannot contain a hyphen.
const OUTPUT_PATH = 'assets/sounds/alarm_tone.wav';
// The tone's highest partial is at 2,637 Hz.
const SAMPLE_RATE = 8000;
// iOS replaces a notification sound of 30 s or more with the default one.
const MAX_DURATION_SEC = 29;

const loop = Buffer.from(synthesizeTone(SAMPLE_RATE).buffer);
const loopCount = Math.floor(MAX_DURATION_SEC / TONE_LOOP_SEC);

execFileSync(
  'ffmpeg',
  [
    ...['-loglevel', 'error', '-y', '-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', 'pipe:'],
    ...['-bitexact', '-c:a', 'pcm_s16le', OUTPUT_PATH],
  ],
  { input: Buffer.alloc(loop.length * loopCount, loop) },
);
