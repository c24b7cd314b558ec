import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_ALBUMS } from '@dev/samples/albums';
import { SAMPLE_DIRECTORY } from '@dev/server/sample-routes';

import type { Song } from './icy-stream';

const MP3_FRAME_SYNC = Buffer.from([0xff, 0xfb]);

/** Omits the ID3 tag and the first frame, whose Info header would give the stream a duration. */
function readMp3Frames(path: string): Buffer {
  const bytes = readFileSync(path);
  return bytes.subarray(bytes.indexOf(MP3_FRAME_SYNC, bytes.indexOf(MP3_FRAME_SYNC) + 1));
}

/** The MP3 samples are all 64 kbit/s. */
export function readMp3Songs(): Song[] {
  return SAMPLE_ALBUMS.filter(({ format }) => format === 'mp3').flatMap((album) =>
    album.trackTitles.map((title, index) => {
      const fileName = `${String(index + 1).padStart(2, '0')} ${title}.mp3`;
      const frames = readMp3Frames(join(SAMPLE_DIRECTORY, album.folder, album.title, fileName));
      return { title: `${album.artist} - ${title}`, frames, bytesPerSecond: 8000 };
    }),
  );
}

/** right-angle.aac is the sample of that name, copied from M4A to ADTS with `ffmpeg -c copy`. */
export function readAacSongs(): Song[] {
  const frames = readFileSync(join(__dirname, 'right-angle.aac'));
  return [{ title: 'The Corner Quartet - Right Angle', frames, bytesPerSecond: 7400 }];
}
