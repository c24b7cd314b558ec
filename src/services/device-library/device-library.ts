import type { DeviceItem, DevicePermission } from '@/domain/device-library/device-item';
import type { FileMetadata } from '@/services/metadata/read-metadata';

/** What is too slow to list. Only `artwork` is known if the system does not expose the file. */
export interface DeviceItemDetails extends Partial<FileMetadata> {
  byteCount?: number;
}

/** Read-only access to the phone's own music library. */
export interface DeviceLibrary {
  getPermission(): Promise<DevicePermission>;
  /** Shows the system's prompt. */
  requestPermission(): Promise<DevicePermission>;
  /** Read the pages in order, from an `offset` of 0. Only the last has fewer than `limit` items. */
  listItems(offset: number, limit: number): Promise<DeviceItem[]>;
  /** Rejects with an ImportError if the app cannot parse the file. */
  readDetails(uri: string): Promise<DeviceItemDetails>;
}
