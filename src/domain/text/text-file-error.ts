/** A user's text file that is too large, is not UTF-8, or does not have the expected content. */
export class TextFileError extends Error {
  /** The cause and its remedy in the listener's words. */
  readonly userMessage: string;

  constructor(userMessage: string, options?: ErrorOptions) {
    super(`Text file rejected with userMessage "${userMessage}"`, options);
    this.name = 'TextFileError';
    this.userMessage = userMessage;
  }
}
