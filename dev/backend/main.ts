// `npm run backend`: runs the dev server and the Firebase emulators, with the test logins.
// `npm run backend -- <command>` runs the command against them, then stops them.
import { join } from 'node:path';

import { createProcessGroup } from '@dev/process-group';
import { DEV_HOST } from '@dev/server/listen-host';

import { getFunctionsUrl } from './emulator-config';
import { waitForSettings } from './fetch-settings';
import { prepareEmulators } from './prepare-emulators';
import { checkPrerequisites } from './prerequisites';
import { EMULATOR_LOG_PATH, runEmulators } from './run-emulators';
import { seedLogins } from './seed-logins';
import { FREE_LOGIN, PREMIUM_LOGIN } from './test-logins';

const DEV_SERVER_PATH = join(__dirname, '../server/main.ts');

const [command, ...commandArguments] = process.argv.slice(2);
const processGroup = createProcessGroup();

async function handleReady(): Promise<void> {
  await seedLogins();
  console.log(`Functions on ${getFunctionsUrl(DEV_HOST)}, logging to ${EMULATOR_LOG_PATH}`);
  for (const { email, password } of [FREE_LOGIN, PREMIUM_LOGIN]) {
    console.log(`Test login: ${email}, password ${password}`);
  }
  if (command) processGroup.startRequired(command, commandArguments);
}

// Without a command the dev server keeps running, because sample music needs no emulator.
function handleFailure(error: Error): void {
  if (processGroup.signal.aborted) return;
  console.error(`Accounts, cloud storage and station search are off: ${error.message}`);
  if (command) processGroup.stopAll(1);
}

async function runBackend(): Promise<void> {
  await checkPrerequisites();
  await prepareEmulators(await waitForSettings(processGroup.signal));
  await runEmulators(processGroup, handleReady);
}

processGroup.startRequired(process.execPath, ['--import', 'tsx', DEV_SERVER_PATH]);
runBackend().catch(handleFailure);
