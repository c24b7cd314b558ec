// expo-sqlite holds its files exclusively, and after a reload the previous page's worker can hold
// them a little longer than the page itself lives.
const LOCK_NAME = 'duskdial-database';
const SECOND_TAB_TIMEOUT_MS = 3000;
const POLL_INTERVAL_MS = 50;

function acquirePageLock(): Promise<boolean> {
  return new Promise((resolve) => {
    const signal = AbortSignal.timeout(SECOND_TAB_TIMEOUT_MS);
    navigator.locks
      .request(LOCK_NAME, { signal }, () => {
        resolve(true);
        // The lock is held until this promise settles, so for the lifetime of the page.
        return new Promise(() => {});
      })
      .catch(() => resolve(false));
  });
}

async function isFileWritable(handle: FileSystemFileHandle): Promise<boolean> {
  try {
    await (await handle.createWritable()).abort();
    return true;
  } catch {
    return false;
  }
}

/** Resolves to true when the database can be opened, or to false if another tab has it. */
export async function acquireDatabaseLock(): Promise<boolean> {
  if (!(await acquirePageLock())) return false;
  const rootDirectory = await navigator.storage.getDirectory();
  const directory = await rootDirectory.getDirectoryHandle('expo-sqlite', { create: true });
  for await (const handle of directory.values()) {
    while (handle.kind === 'file' && !(await isFileWritable(handle))) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
  }
  return true;
}
