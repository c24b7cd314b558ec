import AsyncStorage from '@react-native-async-storage/async-storage';
import { File, Paths } from 'expo-file-system';
import { getReactNativePersistence } from 'firebase/auth';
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
  const services = createDeviceServices();
  const persistence = getReactNativePersistence(AsyncStorage);
  const emulatorServices = createEmulatorServices(services.fileTransfer, persistence);
  const app = await registerApp({ ...services, ...emulatorServices });
  if (await claimFirstLaunch(app)) await importSamples(app, downloadToCache);
}

startDevelopmentBuild().catch(console.error);
