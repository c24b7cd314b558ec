import type { AppStores } from '@/stores/app-stores';
import type { StoreContext } from '@/stores/store-context';

import { connectAccount } from './connect-account';
import { connectAudioOutput } from './connect-audio-output';
import { connectCloud } from './connect-cloud';
import { connectDeviceLibrary } from './connect-device-library';
import { connectEqualizer } from './connect-equalizer';
import { connectImportJournal } from './connect-import-journal';
import { connectInterruptions } from './connect-interruptions';
import { connectMediaSession } from './connect-media-session';
import { connectPlayCounts } from './connect-play-counts';
import { connectRadio } from './connect-radio';
import { connectSharedFiles } from './connect-shared-files';
import { connectSystemPlayer } from './connect-system-player';

/** Subscribes each part of the app that reacts to another. launchApp connects the alarm later. */
export function connectStores(context: StoreContext, stores: AppStores): void {
  connectAccount(context, stores);
  connectAudioOutput(context, stores);
  connectCloud(context, stores);
  connectDeviceLibrary(context, stores);
  connectEqualizer(context, stores);
  connectImportJournal(context, stores);
  connectInterruptions(context, stores);
  connectMediaSession(context, stores);
  connectPlayCounts(stores);
  connectRadio(context, stores);
  connectSharedFiles(context, stores);
  connectSystemPlayer(context, stores);
}
