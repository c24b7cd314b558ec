export type StreamContent =
  | { kind: 'playlist'; entryUrls: string[] }
  /** MP3, AAC or HLS. */
  | { kind: 'supported' }
  | { kind: 'unsupported' }
  | { kind: 'unreachable' };

/** Identifies what a URL serves, because the decoder gives no reason when it fails to open one. */
export interface StreamProbe {
  /** Never rejects. */
  identifyContent(url: string, signal: AbortSignal): Promise<StreamContent>;
}
