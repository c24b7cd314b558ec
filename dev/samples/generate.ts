// `npm run samples:generate`: rewrites the audio files in music/. Needs ffmpeg on PATH.
import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { SAMPLE_ALBUMS, type SampleAlbum } from './albums';
import { SAMPLE_RATE, synthesizePiece } from './synthesize-piece';

const ENCODER_ARGUMENTS: Record<SampleAlbum['format'], string[]> = {
  mp3: ['-b:a', '64k'],
  flac: ['-sample_fmt', 's16', '-compression_level', '12'],
  opus: ['-b:a', '40k'],
  ogg: ['-c:a', 'libvorbis', '-q:a', '3'],
  m4a: ['-b:a', '56k'],
  wav: ['-ar', '16000'],
};

function writeTrack(album: SampleAlbum, title: string, trackNumber: number): void {
  const directory = join(__dirname, 'music', album.folder, album.title);
  const fileName = `${String(trackNumber).padStart(2, '0')} ${title}.${album.format}`;
  const tags = {
    title,
    artist: album.artist,
    album: album.title,
    genre: album.genre,
    date: album.year,
    track: trackNumber,
  };
  const ffmpegArguments = [
    ...['-loglevel', 'error', '-y', '-f', 'f32le', '-ar', String(SAMPLE_RATE), '-i', 'pipe:'],
    ...Object.entries(tags).flatMap(([name, value]) => ['-metadata', `${name}=${value}`]),
    ...ENCODER_ARGUMENTS[album.format],
    join(directory, fileName),
  ];
  mkdirSync(directory, { recursive: true });
  execFileSync('ffmpeg', ffmpegArguments, { input: synthesizePiece(title, album.beatsPerMinute) });
}

for (const album of SAMPLE_ALBUMS) {
  album.trackTitles.forEach((title, index) => writeTrack(album, title, index + 1));
}
