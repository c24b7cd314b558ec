export interface SharedFile {
  uri: string;
  /** Equals the last segment of a file `uri`. */
  name: string;
  mimeType: string;
}

export interface FileSharer {
  /** Opens the share sheet and resolves when it closes. Neither platform reports a cancellation. */
  shareFile(file: SharedFile): Promise<void>;
}
