import type { AlarmNotifier } from './alarm/alarm-notifier';
import type { ApeDecoder } from './ape/ape-decoder';
import type { AudioOutput } from './audio/audio-output';
import type { AudioSourceFactory } from './audio/audio-source';
import type { BackendServices } from './backend/backend-services';
import type { Localization } from './clock/localization';
import type { Database } from './database/database';
import type { DeviceLibrary } from './device-library/device-library';
import type { FilePicker, SingleFilePicker } from './files/file-picker';
import type { FileStorage } from './files/file-storage';
import type { KeyValueStorage } from './key-value/key-value-storage';
import type { AppLifecycle } from './lifecycle/app-lifecycle';
import type { Logger } from './logging/logger';
import type { MediaSession } from './media-session/media-session';
import type { NetworkMonitor } from './network/network-monitor';
import type { StreamProbe } from './radio/stream-probe';
import type { Scheduler } from './scheduler/scheduler';
import type { FileSharer } from './sharing/file-sharer';
import type { SystemPlayer } from './system-player/system-player';

/** Everything that the app needs from its platform. An entry point passes it to registerApp. */
export interface AppServices extends BackendServices {
  alarmNotifier: AlarmNotifier;
  apeDecoder: ApeDecoder;
  appLifecycle: AppLifecycle;
  audioOutput: AudioOutput;
  audioSourceFactory: AudioSourceFactory;
  /** Holds only what can be recreated. The system may empty it. */
  cacheStorage: FileStorage;
  database: Database;
  deviceLibrary: DeviceLibrary;
  filePicker: FilePicker;
  fileSharer: FileSharer;
  /** Holds imports, downloads and artwork. */
  fileStorage: FileStorage;
  keyValueStorage: KeyValueStorage;
  localization: Localization;
  logger: Logger;
  mediaSession: MediaSession;
  networkMonitor: NetworkMonitor;
  scheduler: Scheduler;
  singleFilePicker: SingleFilePicker;
  streamProbe: StreamProbe;
  systemPlayer: SystemPlayer;
}
