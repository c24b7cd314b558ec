import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'react-native';

import { expoAlarmNotifier } from '@/services/alarm/expo-alarm-notifier';
import { nativeApeDecoder } from '@/services/ape/native-ape-decoder';
import type { AppServices } from '@/services/app-services';
import { createNativeAudio } from '@/services/audio/native-audio';
import { createDeviceBackend } from '@/services/backend/create-device-backend';
import { expoLocalization } from '@/services/clock/expo-localization';
import { createExpoDatabase } from '@/services/database/expo-database';
import { nativeDeviceLibrary } from '@/services/device-library/native-device-library';
import { createExpoFilePicker } from '@/services/files/expo-file-picker';
import {
  createExpoFileStorage,
  getCacheDirectory,
  getDataDirectory,
} from '@/services/files/expo-file-storage';
import { expoSingleFilePicker } from '@/services/files/expo-single-file-picker';
import { nativeAppLifecycle } from '@/services/lifecycle/native-app-lifecycle';
import { consoleLogger } from '@/services/logging/logger';
import { createNativeMediaSession } from '@/services/media-session/native-media-session';
import { createNetInfoNetworkMonitor } from '@/services/network/netinfo-network-monitor';
import { httpStreamProbe } from '@/services/radio/http-stream-probe';
import { createNativeScheduler } from '@/services/scheduler/native-scheduler';
import { expoFileSharer } from '@/services/sharing/expo-file-sharer';
import { createNativeSystemPlayer } from '@/services/system-player/native-system-player';
import { addBecomingNoisyListener } from '@modules/device-audio/becoming-noisy';
import { systemPlayerModule } from '@modules/device-audio/system-player';

export function createDeviceServices(): AppServices {
  const dataDirectory = getDataDirectory();
  const { audioOutput, audioSourceFactory } = createNativeAudio(consoleLogger);
  const cacheStorage = createExpoFileStorage(getCacheDirectory());
  const fileStorage = createExpoFileStorage(dataDirectory);
  const scheduler = createNativeScheduler(audioOutput, consoleLogger);
  return {
    ...createDeviceBackend({ cacheStorage, fileStorage, scheduler }, consoleLogger),
    alarmNotifier: expoAlarmNotifier,
    apeDecoder: nativeApeDecoder,
    appLifecycle: nativeAppLifecycle,
    audioOutput,
    audioSourceFactory,
    cacheStorage,
    database: createExpoDatabase(dataDirectory.uri),
    deviceLibrary: nativeDeviceLibrary,
    filePicker: createExpoFilePicker(consoleLogger),
    fileSharer: expoFileSharer,
    fileStorage,
    keyValueStorage: AsyncStorage,
    localization: expoLocalization,
    logger: consoleLogger,
    mediaSession: createNativeMediaSession({
      defaultArtworkUri: Image.resolveAssetSource(require('@assets/images/icon.png')).uri,
      logger: consoleLogger,
      addBecomingNoisyListener,
    }),
    networkMonitor: createNetInfoNetworkMonitor(),
    singleFilePicker: expoSingleFilePicker,
    scheduler,
    streamProbe: httpStreamProbe,
    systemPlayer: createNativeSystemPlayer(systemPlayerModule, consoleLogger),
  };
}
