import type { DeviceItem, DevicePermission } from '@/domain/device-library/device-item';
import type { DeviceItemDetails } from '@/services/device-library/device-library';

export type FakeDeviceItem = DeviceItem & { details?: DeviceItemDetails | Error };

/** A one-minute file as Android lists it: with no tags until its `details` are read. */
export function createDeviceItem(name: string, fields?: Partial<FakeDeviceItem>): FakeDeviceItem {
  return {
    id: name,
    uri: `content://media/${name}`,
    fileName: `${name}.mp3`,
    durationMs: 60_000,
    changedAt: 0,
    rawTags: null,
    ...fields,
  };
}

export function createFakeDeviceLibrary() {
  const library = {
    permission: 'undetermined' as DevicePermission,
    /** What the user chooses in the system's prompt. */
    promptResult: 'granted' as DevicePermission,
    items: [] as FakeDeviceItem[],
    /** The id of the item of each readDetails call. */
    readItemIds: [] as string[],
    getPermission: async () => library.permission,
    async requestPermission() {
      library.permission = library.promptResult;
      return library.permission;
    },
    listItems: async (offset: number, limit: number) => library.items.slice(offset, offset + limit),
    async readDetails(uri: string) {
      const item = library.items.find((candidate) => candidate.uri === uri);
      if (!item) throw new Error(`No item at uri "${uri}"`);
      library.readItemIds.push(item.id);
      if (item.details instanceof Error) throw item.details;
      return item.details ?? {};
    },
  };
  return library;
}
