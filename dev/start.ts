// `npm run dev`: runs the backend and Metro side by side, and stops both when one of them exits.
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { createProcessGroup } from './process-group';
import { DEV_HOST, LOOPBACK_HOST } from './server/listen-host';

const localAddresses = Object.values(networkInterfaces())
  .flatMap((addresses) => addresses ?? [])
  .filter(({ family }) => family === 'IPv4')
  .map(({ address }) => address);

// A wildcard such as 0.0.0.0 is no use as the host of a signed URL.
if (!localAddresses.includes(DEV_HOST)) {
  console.error(
    `DUSKDIAL_DEV_HOST must be one of ${localAddresses.join(', ')}, received ${DEV_HOST}`,
  );
  process.exit(1);
}

const metroHostType = DEV_HOST === LOOPBACK_HOST ? 'localhost' : 'lan';
const processGroup = createProcessGroup();

processGroup.startRequired(process.execPath, [
  '--import',
  'tsx',
  join(__dirname, 'backend/main.ts'),
]);
processGroup.startRequired(
  'expo',
  ['start', '--web', '--dev-client', '--port', '8081', '--host', metroHostType],
  {
    cwd: __dirname,
    env: {
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      BROWSER: 'none',
      REACT_NATIVE_PACKAGER_HOSTNAME: DEV_HOST,
      ...process.env,
    },
  },
);
