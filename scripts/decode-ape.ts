// `npm run -s ape:decode -- <input.ape> <output.wav>`: builds the decoder's CLI and runs it.
import { spawnSync } from 'node:child_process';

import { buildApeCli } from '@dev/node/build-ape-decoder';

async function runDecoder(): Promise<void> {
  // npm runs scripts in the project root, and sets INIT_CWD to where it was called.
  const options = { cwd: process.env.INIT_CWD, stdio: 'inherit' } as const;
  process.exitCode = spawnSync(await buildApeCli(), process.argv.slice(2), options).status ?? 1;
}

runDecoder().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
