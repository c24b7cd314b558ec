import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';

import type { BackendServices } from '@/services/backend/backend-services';
import { createBackendServices } from '@/services/backend/create-backend-services';
import type { FirebaseLoader } from '@/services/backend/firebase-loader';
import type { FileTransfer } from '@/services/cloud/file-transfer';
import type { Receipt } from '@functions/api-types';
import { createFakeBilling } from '@test/fakeBilling';

import { DEV_PROJECT_ID, EMULATOR_PORTS, getFunctionsUrl } from './backend/emulator-config';
import { DEV_HOSTNAME, DEV_SERVER_URL } from './dev-host';

function connectEmulators(persistence: Persistence): FirebaseLoader {
  const app = initializeApp({ apiKey: 'emulator', projectId: DEV_PROJECT_ID });
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${DEV_HOSTNAME}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, DEV_HOSTNAME, EMULATOR_PORTS.firestore);
  return { loadAuth: async () => auth, loadFirestore: async () => firestore };
}

/** The dev server signs the receipt with a key that only the emulator trusts. */
async function fetchReceipt(): Promise<Receipt> {
  const response = await fetch(`${DEV_SERVER_URL}/receipts/appStore`, { method: 'POST' });
  return (await response.json()) as Receipt;
}

export function createEmulatorServices(
  fileTransfer: FileTransfer,
  persistence: Persistence,
): BackendServices {
  return createBackendServices({
    billing: createFakeBilling(AsyncStorage, fetchReceipt),
    fileTransfer,
    firebaseLoader: connectEmulators(persistence),
    functionsUrl: getFunctionsUrl(DEV_HOSTNAME),
  });
}
