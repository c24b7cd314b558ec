import type { StreamContent } from '@/services/radio/stream-probe';

/** A URL that is not in `contents` is unreachable. */
export function createFakeStreamProbe() {
  const contents = new Map<string, StreamContent>();
  return {
    contents,
    identifyContent: async (url: string): Promise<StreamContent> =>
      contents.get(url) ?? { kind: 'unreachable' },
  };
}
