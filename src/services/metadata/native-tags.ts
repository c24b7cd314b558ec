import type { IAudioMetadata } from 'music-metadata';

export interface NativeTag {
  /** In upper case, without a prefix such as "TXXX:" or "----:com.apple.iTunes:". */
  name: string;
  value: unknown;
}

/** Returns the tags as the file states them, where music-metadata's own reading loses something. */
export function listNativeTags(tagSets: IAudioMetadata[]): NativeTag[] {
  return tagSets
    .flatMap(({ native }) => Object.values(native).flat())
    .map(({ id, value }) => ({ name: id.slice(id.lastIndexOf(':') + 1).toUpperCase(), value }));
}

export function findTagText(tags: NativeTag[], name: string): string | undefined {
  const value = tags.find((tag) => tag.name === name)?.value;
  return typeof value === 'string' ? value : undefined;
}
