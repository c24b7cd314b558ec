export interface Logger {
  /** Records an error that the app did not expect. Expected failures are shown, not logged. */
  logError(error: unknown): void;
}

export const consoleLogger: Logger = {
  logError: (error) => console.error(error),
};
