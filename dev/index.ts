/* eslint-disable @typescript-eslint/no-require-imports -- Some native modules throw when a browser evaluates them. */
import { Platform } from 'react-native';

if (Platform.OS === 'web') require('./browser/start');
else require('./phone/start');
