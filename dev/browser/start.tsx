import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { registerApp } from '@/bootstrap/register-app';
import { NoticeScreen } from '@/components/shell/notice-screen';
import { useAppFonts } from '@/components/shell/use-app-fonts';
import { claimFirstLaunch, importSamples } from '@dev/samples/import-samples';

import { createBrowserServices } from './create-browser-services';
import { acquireDatabaseLock } from './database-lock';
import { reportFrameAsViewport } from './phone-frame';
import { preventClicksAfterDrag, preventRetargetedClicks } from './spurious-clicks';

function SecondTabNotice(): ReactElement | null {
  if (!useAppFonts()) return null;
  return (
    <NoticeScreen
      title="Duskdial is open in another tab"
      message="Only one tab can use the library. Close the other tab, then reload this one."
    />
  );
}

async function startPreview(): Promise<void> {
  const includesSamples = new URLSearchParams(location.search).get('samples') !== '0';
  if (!(await acquireDatabaseLock())) return registerRootComponent(SecondTabNotice);

  const app = await registerApp(await createBrowserServices());
  if ((await claimFirstLaunch(app)) && includesSamples)
    await importSamples(app, async (url) => url);
  // For the browser's console, the browser tests and the screenshots.
  Object.assign(globalThis, { duskdial: { ...app, router } });
}

preventRetargetedClicks();
preventClicksAfterDrag();
reportFrameAsViewport();
startPreview().catch(console.error);
