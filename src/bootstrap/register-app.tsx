import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { LaunchGate } from '@/components/shell/launch-gate';
import type { AppServices } from '@/services/app-services';
import type { App } from '@/stores/app-stores';

import { launchApp } from './launch-app';

/** Starts the app on `services` and registers its root component. */
export function registerApp(services: AppServices): Promise<App> {
  preventAutoHideAsync().catch(services.logger.logError);
  const launch = launchApp(services);
  launch.catch(services.logger.logError);

  function Root(): ReactElement {
    return (
      <LaunchGate launch={launch}>
        <ExpoRoot context={require.context('../app')} />
      </LaunchGate>
    );
  }

  registerRootComponent(Root);
  return launch;
}
