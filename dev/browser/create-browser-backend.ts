import { browserLocalPersistence } from 'firebase/auth';

import type { BackendServices } from '@/services/backend/backend-services';
import type { FileTransferDependencies } from '@/services/cloud/file-transfer';
import { createEmulatorServices } from '@dev/create-emulator-services';
import { createFakeMediaStore, MEDIA_STORE_MODES } from '@dev/fakeMediaStore';

import { createBrowserFileStorage } from './browser-file-storage';
import { createBrowserFileTransfer } from './browser-file-transfer';

/** `?mediaStore=slow`, or another of MEDIA_STORE_MODES, keeps cloud files in the browser itself. */
export async function createBrowserBackend(
  dependencies: FileTransferDependencies,
): Promise<BackendServices> {
  const services = createEmulatorServices(
    createBrowserFileTransfer(dependencies),
    browserLocalPersistence,
  );
  const requestedMode = new URLSearchParams(location.search).get('mediaStore');
  const mode = MEDIA_STORE_MODES.find((candidate) => candidate === requestedMode);
  if (!mode) return services;

  const directory = await createBrowserFileStorage('duskdial-cloud');
  const mediaStore = createFakeMediaStore(
    { ...dependencies, ...services },
    { directory, filesByUserId: new Map() },
  );
  mediaStore.setMode(mode);
  return { ...services, mediaStore };
}
