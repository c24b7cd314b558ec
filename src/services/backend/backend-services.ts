import type { AuthService } from '@/services/account/auth-service';
import type { RemoteFavourites } from '@/services/account/remote-favourites';
import type { FileTransfer } from '@/services/cloud/file-transfer';
import type { MediaStore } from '@/services/cloud/media-store';
import type { Billing } from '@/services/premium/billing';

import type { BackendClient } from './backend-client';

/** The services that reach a server. */
export interface BackendServices {
  authService: AuthService;
  backendClient: BackendClient;
  billing: Billing;
  fileTransfer: FileTransfer;
  mediaStore: MediaStore;
  remoteFavourites: RemoteFavourites;
}
