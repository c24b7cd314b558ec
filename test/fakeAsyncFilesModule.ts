import type { DirectoryEntry } from '@modules/device-audio/async-files';

type FakeEntry = DirectoryEntry & { parentUri: string };

/** Holds entries under opaque URIs, as an Android document provider may. */
export function createFakeAsyncFilesModule() {
  const entries = new Map<string, FakeEntry>();
  return {
    entries,
    /** Creates or overwrites an entry at the current time, and returns its URI. */
    writeEntry(parentUri: string, name: string, fields?: Partial<DirectoryEntry>) {
      const uri = `content://provider/${Buffer.from(parentUri + name).toString('hex')}`;
      const defaults = { isDirectory: false, byteCount: 1000, changedAt: Date.now() };
      entries.set(uri, { parentUri, uri, name, ...defaults, ...fields });
      return uri;
    },
    getTreeRoot: async (treeUri: string) =>
      [...entries.values()].find(({ parentUri }) => parentUri === treeUri),
    listDirectory: async (uri: string) =>
      [...entries.values()].filter(({ parentUri }) => parentUri === uri),
    hashFile: jest.fn(async () => 'hash'),
    deleteFile: async (uri: string) => void entries.delete(uri),
  };
}
