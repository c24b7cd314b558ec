import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { AppServices } from '@/services/app-services';
import { createAudioOutput } from '@/services/audio/audio-output';
import { createNodeFileStorage } from '@dev/node/node-file-storage';
import { createSqlJsDatabase, openSqlJsConnection } from '@dev/node/sql-js-database';
import { createFakeAlarmNotifier } from '@test/fakeAlarmNotifier';
import { createFakeApeDecoder } from '@test/fakeApeDecoder';
import { createFakeAppLifecycle } from '@test/fakeAppLifecycle';
import { createFakeAudioDriver } from '@test/fakeAudioDriver';
import { createFakeAudioSourceFactory } from '@test/fakeAudioSourceFactory';
import { createFakeDeviceLibrary } from '@test/fakeDeviceLibrary';
import { createFakeFilePicker, createFakeSingleFilePicker } from '@test/fakeFilePicker';
import { createFakeFileSharer } from '@test/fakeFileSharer';
import { createFakeKeyValueStorage } from '@test/fakeKeyValueStorage';
import { createFakeLocalization } from '@test/fakeLocalization';
import { createFakeMediaSession } from '@test/fakeMediaSession';
import { createFakeNetworkMonitor } from '@test/fakeNetworkMonitor';
import { createFakeScheduler } from '@test/fakeScheduler';
import { createFakeStreamProbe } from '@test/fakeStreamProbe';
import { createFakeSystemPlayer } from '@test/fakeSystemPlayer';

import { createTestBackend } from './create-test-backend';

function createStorage(directory: string) {
  mkdirSync(directory, { recursive: true });
  return createNodeFileStorage(directory);
}

/** Real SQLite and real files under `rootDirectory`. Everything else is a fake. */
export async function createTestServices(rootDirectory: string, startTimeMs?: number) {
  const loggedErrors: unknown[] = [];
  const logger = { loggedErrors, logError: (error: unknown) => void loggedErrors.push(error) };
  const scheduler = createFakeScheduler(startTimeMs);
  const audioDriver = createFakeAudioDriver(scheduler);
  const audioSourceFactory = createFakeAudioSourceFactory(scheduler, audioDriver);
  const cacheStorage = createStorage(join(rootDirectory, 'cache'));
  const fileStorage = createStorage(join(rootDirectory, 'files'));
  const services = {
    ...createTestBackend({ cacheStorage, fileStorage, scheduler }, join(rootDirectory, 'cloud')),
    alarmNotifier: createFakeAlarmNotifier(),
    apeDecoder: createFakeApeDecoder(),
    appLifecycle: createFakeAppLifecycle(),
    audioOutput: createAudioOutput(audioDriver, logger),
    audioSourceFactory,
    cacheStorage,
    database: createSqlJsDatabase(await openSqlJsConnection()),
    deviceLibrary: createFakeDeviceLibrary(),
    filePicker: createFakeFilePicker(),
    fileSharer: createFakeFileSharer(),
    fileStorage,
    keyValueStorage: createFakeKeyValueStorage(),
    localization: createFakeLocalization(),
    logger,
    mediaSession: createFakeMediaSession(),
    networkMonitor: createFakeNetworkMonitor(),
    scheduler,
    singleFilePicker: createFakeSingleFilePicker(),
    streamProbe: createFakeStreamProbe(),
    systemPlayer: createFakeSystemPlayer(audioSourceFactory),
  } satisfies AppServices;
  return { ...services, audioDriver };
}
