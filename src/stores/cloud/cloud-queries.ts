import type { TrackOrder } from '@/domain/library/sort-orders';
import {
  selectCloudTrackIds,
  selectStreamOnlyTrackIds,
  selectUploadableTrackIds,
} from '@/services/cloud/cloud-repository';
import { createLibraryQuery, type LibraryQuery } from '@/stores/library/library-queries';
import type { StoreContext } from '@/stores/store-context';

/** `ownerId` is part of a key, so that one account's cached rows never show to another. */
export interface CloudQueries {
  getTrackIds(ownerId: string, order: TrackOrder): LibraryQuery<string[]>;
  getStreamOnlyTrackIds(ownerId: string): LibraryQuery<string[]>;
  getUploadableTrackIds(): LibraryQuery<string[]>;
}

export function createCloudQueries({ database }: StoreContext): CloudQueries {
  return {
    getTrackIds: (ownerId, order) =>
      createLibraryQuery(['cloudTrackIds', ownerId, order], () =>
        selectCloudTrackIds(database, ownerId, order),
      ),
    getStreamOnlyTrackIds: (ownerId) =>
      createLibraryQuery(['streamOnlyTrackIds', ownerId], () =>
        selectStreamOnlyTrackIds(database, ownerId),
      ),
    getUploadableTrackIds: () =>
      createLibraryQuery(['uploadableTrackIds'], () => selectUploadableTrackIds(database)),
  };
}
