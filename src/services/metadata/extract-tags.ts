import type { IAudioMetadata } from 'music-metadata';

import type { RawTags } from '@/domain/import/interpret-tags';

/** music-metadata lists a Vorbis comment's STYLE among the genres, sometimes before GENRE. */
function getGenre({ native, common }: IAudioMetadata): string | undefined {
  const genreTag = native.vorbis?.find(({ id }) => id === 'GENRE');
  return genreTag ? String(genreTag.value) : common.genre?.[0];
}

/** music-metadata reads a WAV file's INFO chunk as Latin-1, but current software writes UTF-8. */
function decodeInfoText(metadata: IAudioMetadata, text: string | undefined): string | undefined {
  if (!text || !metadata.native.exif?.some(({ value }) => value === text)) return text;
  const bytes = Uint8Array.from(text, (character) => character.charCodeAt(0));
  const utf8Text = new TextDecoder().decode(bytes);
  return utf8Text.includes('\ufffd') ? text : utf8Text;
}

export function extractTags(metadata: IAudioMetadata): RawTags {
  const { common } = metadata;
  return {
    title: decodeInfoText(metadata, common.title),
    // patches/ stops music-metadata from splitting an ID3v2.3 artist such as "AC/DC".
    artist: decodeInfoText(metadata, common.artist),
    album: decodeInfoText(metadata, common.album),
    albumArtist: common.albumartist,
    isCompilation: common.compilation,
    genre: decodeInfoText(metadata, getGenre(metadata)),
    year: common.year,
    trackNumber: common.track.no ?? undefined,
    discNumber: common.disk.no ?? undefined,
  };
}
