import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { join } from 'node:path';

import { getEnvironmentVariable } from '@test/native/host/runtime/addon';

export const TONE_AMPLITUDE = 0.5;

/** run.sh deletes the directory when the tests end. */
export function createRunDirectory() {
  return mkdtempSync(join(getEnvironmentVariable('NATIVE_AUDIO_HOST_RUN_DIRECTORY'), 'files-'));
}

/** Encodes a sine and returns its path. The extension of `fileName` selects the format. */
export function createToneFile(
  fileName: string,
  {
    frequencyHz = 1000,
    amplitude = TONE_AMPLITUDE,
    sampleRate = 44_100,
    channelCount = 2,
    durationSec = 10,
    /** The index of the file's first sample in a sine that starts at sample 0. */
    firstSampleIndex = 0,
    sampleCount = Math.round(durationSec * sampleRate),
    encoderArguments = [] as string[],
  } = {},
) {
  const path = join(createRunDirectory(), fileName);
  const channel = `${amplitude}*sin(2*PI*${frequencyHz}*(n+${firstSampleIndex})/${sampleRate})`;
  const channels = Array(channelCount).fill(channel).join('|');
  execFileSync(getEnvironmentVariable('NATIVE_AUDIO_HOST_FFMPEG'), [
    ...['-loglevel', 'error', '-f', 'lavfi'],
    ...['-i', `aevalsrc=${channels}:s=${sampleRate},atrim=end_sample=${sampleCount}`],
    ...encoderArguments,
    path,
  ]);
  return path;
}

/** Returns the left channel of `path`, as FFmpeg decodes it. */
export function decodeFile(path: string) {
  const ffmpegArguments = [
    '-loglevel',
    'error',
    '-i',
    path,
    '-af',
    'pan=mono|c0=c0',
    '-f',
    'f32le',
    '-',
  ];
  const bytes = execFileSync(getEnvironmentVariable('NATIVE_AUDIO_HOST_FFMPEG'), ffmpegArguments, {
    maxBuffer: Infinity,
  });
  return [...new Float32Array(new Uint8Array(bytes).buffer)];
}
