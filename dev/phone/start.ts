import { File, Paths } from 'expo-file-system';
import { nanoid } from 'nanoid/non-secure';

import { createDeviceServices } from '@/bootstrap/create-device-services';
import { registerApp } from '@/bootstrap/register-app';
import { createEmulatorServices } from '@dev/create-emulator-services';
import { claimFirstLaunch, importSamples } from '@dev/samples/import-samples';

async function downloadToCache(url: string): Promise<string> {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, nanoid()));
  return file.uri;
}

async function startDevelopmentBuild(): Promise<void> {
  const app = await registerApp({ ...createDeviceServices(), ...createEmulatorServices() });
  if (await claimFirstLaunch(app)) await importSamples(app, downloadToCache);
}

startDevelopmentBuild().catch(console.error);
