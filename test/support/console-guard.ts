import { format } from 'node:util';

const messages: string[] = [];

function recordMessage(...values: unknown[]) {
  messages.push(format(...values));
}

/** Removes the errors and warnings logged so far. A test that expects one calls this. */
export function takeConsoleMessages() {
  return messages.splice(0);
}

/** Fails a test that logs an error or a warning, which is all that React does for a caught crash. */
export function failOnConsoleMessages() {
  Object.assign(console, { error: recordMessage, warn: recordMessage });
  afterEach(() => {
    const loggedText = takeConsoleMessages().join('\n\n');
    if (loggedText) throw new Error(`Unexpected console.error or console.warn:\n${loggedText}`);
  });
}
