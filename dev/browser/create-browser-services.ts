import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppServices } from '@/services/app-services';
import { expoLocalization } from '@/services/clock/expo-localization';
import { createExpoDatabase } from '@/services/database/expo-database';
import { nativeAppLifecycle } from '@/services/lifecycle/native-app-lifecycle';
import { consoleLogger } from '@/services/logging/logger';
import { httpStreamProbe } from '@/services/radio/http-stream-probe';
import { addSongTitles } from '@dev/stations/browser-song-titles';
import { timerScheduler } from '@dev/timer-scheduler';
import { createFakeAlarmNotifier } from '@test/fakeAlarmNotifier';

import { browserApeDecoder } from './browser-ape-decoder';
import { createBrowserAudio } from './browser-audio';
import { browserSystemPlayer, createBrowserDeviceLibrary } from './browser-device-library';
import { browserFilePicker, browserSingleFilePicker } from './browser-file-picker';
import { browserFileSharer } from './browser-file-sharer';
import { createBrowserFileStorage } from './browser-file-storage';
import { browserMediaSession } from './browser-media-session';
import { browserNetworkMonitor } from './browser-network-monitor';
import { createBrowserBackend } from './create-browser-backend';

export async function createBrowserServices(): Promise<AppServices> {
  const { audioOutput, audioSourceFactory } = createBrowserAudio(consoleLogger);
  const cacheStorage = await createBrowserFileStorage('duskdial-cache');
  const fileStorage = await createBrowserFileStorage('duskdial-files');
  return {
    ...(await createBrowserBackend({ cacheStorage, fileStorage, scheduler: timerScheduler })),
    alarmNotifier: createFakeAlarmNotifier(),
    apeDecoder: browserApeDecoder,
    appLifecycle: nativeAppLifecycle,
    audioOutput,
    audioSourceFactory: addSongTitles(audioSourceFactory),
    cacheStorage,
    database: createExpoDatabase(),
    deviceLibrary: createBrowserDeviceLibrary(),
    filePicker: browserFilePicker,
    fileSharer: browserFileSharer,
    fileStorage,
    keyValueStorage: AsyncStorage,
    localization: expoLocalization,
    logger: consoleLogger,
    mediaSession: browserMediaSession,
    networkMonitor: browserNetworkMonitor,
    scheduler: timerScheduler,
    singleFilePicker: browserSingleFilePicker,
    streamProbe: httpStreamProbe,
    systemPlayer: browserSystemPlayer,
  };
}
