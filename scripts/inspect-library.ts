import { statSync } from 'node:fs';
import { resolve } from 'node:path';

import { inspectLibrary } from '@dev/node/inspect-library';

async function printLibraryReport(directoryArgument: string | undefined): Promise<void> {
  if (!directoryArgument) throw new Error('Usage: npm run -s library:inspect -- <directory>');
  // npm runs scripts in the project root, and sets INIT_CWD to where it was called.
  const directory = resolve(process.env.INIT_CWD ?? '.', directoryArgument);
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new Error(`"${directory}" is not a directory`);
  }
  console.log(JSON.stringify(await inspectLibrary(directory), null, 2));
}

printLibraryReport(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
