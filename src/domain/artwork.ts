/** The image formats that both platforms display. */
export const ARTWORK_EXTENSIONS = ['jpg', 'png', 'webp', 'gif', 'bmp'] as const;

export interface Artwork {
  contentHash: string;
  extension: (typeof ARTWORK_EXTENSIONS)[number];
}

/** Equal images get one path, whether they were imported or downloaded. */
export function getArtworkPath({ contentHash, extension }: Artwork): string {
  return `artwork/${contentHash}.${extension}`;
}
