import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { DEV_SERVER_PORT } from './dev-server-port';

/** The machine that serves the bundle, which also runs the dev server and the emulators. */
export const DEV_HOSTNAME =
  Platform.OS === 'web'
    ? location.hostname
    : (Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost');

export const DEV_SERVER_URL = `http://${DEV_HOSTNAME}:${DEV_SERVER_PORT}`;
