/**
 * - `decode`: the data is damaged or unsupported. The track is marked Unplayable and skipped.
 * - `missing`: the file is gone. The track is marked Unavailable and skipped.
 * - `disabled`: the source cannot be used now, such as cloud when offline. The track is skipped.
 * - `network`: a transfer failed. Playback stops in the error state and nothing is marked.
 */
export type PlaybackFailureReason = 'decode' | 'missing' | 'disabled' | 'network';

const DEFAULT_USER_MESSAGES: Record<PlaybackFailureReason, string> = {
  decode: 'The file is damaged or its format isn’t supported.',
  missing: 'The file is no longer on this phone.',
  disabled: 'It isn’t available right now.',
  network: 'Check your connection and try again.',
};

export class PlaybackError extends Error {
  readonly reason: PlaybackFailureReason;
  /** The cause in the listener's words, as a sentence. */
  readonly userMessage: string;

  constructor(
    reason: PlaybackFailureReason,
    message: string,
    options: { userMessage?: string; cause?: unknown } = {},
  ) {
    super(message, { cause: options.cause });
    this.name = 'PlaybackError';
    this.reason = reason;
    this.userMessage = options.userMessage ?? DEFAULT_USER_MESSAGES[reason];
  }
}

/** Any other error, such as a full disk, says nothing about the track's own file. */
export function convertToPlaybackError(error: unknown): PlaybackError {
  if (error instanceof PlaybackError) return error;
  return new PlaybackError('disabled', 'The audio source failed to open', {
    userMessage: 'It couldn’t be opened. Check that your phone has free space.',
    cause: error,
  });
}
