import type { PickedFile } from '@/domain/import/import-plan';
import type { App } from '@/stores/app-stores';
import { DEV_SERVER_URL } from '@dev/dev-host';

const FIRST_LAUNCH_KEY = 'dev.hasLaunched';

/** Returns true on the first call for an installation, and false from then on. */
export async function claimFirstLaunch({ context }: App): Promise<boolean> {
  if (await context.keyValueStorage.getItem(FIRST_LAUNCH_KEY)) return false;
  await context.keyValueStorage.setItem(FIRST_LAUNCH_KEY, 'true');
  return true;
}

/** Imports the dev server's sample music. `getLocalUri` makes a URL readable by the file storage. */
export async function importSamples(
  { stores }: App,
  getLocalUri: (url: string) => Promise<string>,
): Promise<void> {
  const response = await fetch(`${DEV_SERVER_URL}/samples`);
  const remoteFiles = (await response.json()) as PickedFile[];
  const files = await Promise.all(
    remoteFiles.map(async (file) => ({
      ...file,
      uri: await getLocalUri(DEV_SERVER_URL + file.uri),
    })),
  );
  const { importSelection, clearReport } = stores.importStore.getState();
  await importSelection({ kind: 'directory', files });
  clearReport();
}
