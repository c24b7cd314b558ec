import { downloadTrack } from '@/services/cloud/download-content';
import { invalidateLibraryQueries } from '@/stores/library/library-queries';
import type { StoreContext } from '@/stores/store-context';

import type { TransferStore } from './transfer-state';
import { createTransferStore } from './transfer-store';

export function createDownloadStore(context: StoreContext): TransferStore {
  return createTransferStore(context, 'download', async ({ track, signal, onProgress }) => {
    await downloadTrack(context, track, { signal, onProgress });
    invalidateLibraryQueries(context.queryClient);
  });
}
