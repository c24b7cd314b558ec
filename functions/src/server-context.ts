import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { ReceiptConfig } from './purchases/receipt';
import type { ObjectStorage } from './storage/object-storage';

export interface ServerContext {
  auth: Auth;
  firestore: Firestore;
  objectStorage: ObjectStorage;
  receiptConfig: ReceiptConfig;
  getTime(): number;
}
