const DISC_FOLDER_PATTERN = /\/(?:cd|dis[ck])[\s._-]*(\d+)[^/]*$/i;
const DISC_SUFFIX_PATTERN = /[\s,-]+[([]?(?:cd|dis[ck])\s*(\d+)[)\]]?$/i;

/** Returns `folder` without a last segment such as "CD1" or "Disc 2". */
export function getAlbumFolder(folder: string): string {
  return folder.replace(DISC_FOLDER_PATTERN, '');
}

/** Returns `album` without a suffix such as "(Disc 2)". */
export function removeDiscSuffix(album: string): string {
  return album.replace(DISC_SUFFIX_PATTERN, '');
}

/** Returns the disc number that the album title or the folder name states. */
export function inferDiscNumber(album: string, folder: string): number | null {
  const match = DISC_SUFFIX_PATTERN.exec(album) ?? DISC_FOLDER_PATTERN.exec(folder);
  return match ? Number(match[1]) : null;
}
