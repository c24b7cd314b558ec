import { PlaybackError } from './playback-error';

const UNSUPPORTED_FIELD_PATTERN = /^unsupported: (\w+) is (\d+)/;

function describeUnsupportedFile(message: string): string {
  const [, field, value] = UNSUPPORTED_FIELD_PATTERN.exec(message) ?? [];
  switch (field) {
    case 'version':
      return `APE version ${(Number(value) / 1000).toFixed(2)} isn’t supported, only 3.99.`;
    case 'bitsPerSample':
      return `${value}-bit APE files aren’t supported.`;
    case 'channelCount':
      return `APE files with ${value} channels aren’t supported.`;
    case 'sampleRate':
      return `APE files at ${value} Hz aren’t supported.`;
    case 'compressionLevel':
      return `APE compression level ${value} isn’t supported.`;
    case 'formatFlags':
      return 'Floating-point APE files aren’t supported.';
    default:
      return 'This kind of APE file isn’t supported.';
  }
}

/** Interprets the kind that begins each of the APE decoder's error messages. */
export function convertApeError(cause: Error): PlaybackError {
  if (cause instanceof PlaybackError) return cause;
  const { message } = cause;
  switch (message.split(':')[0]) {
    case 'unsupported':
      return new PlaybackError('decode', message, {
        userMessage: describeUnsupportedFile(message),
      });
    case 'damaged':
      return new PlaybackError('decode', message, { userMessage: 'The file is damaged.' });
    case 'unreadable':
      return new PlaybackError('missing', message, { userMessage: 'The file couldn’t be read.' });
    case 'unwritable':
      return new PlaybackError('disabled', message, {
        userMessage: 'There isn’t enough free space to play it.',
      });
    default:
      // The file is not at fault when, for example, memory has run out.
      return new PlaybackError('disabled', message, { cause });
  }
}
