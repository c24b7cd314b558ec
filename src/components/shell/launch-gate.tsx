import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';

import { AppProvider } from '@/providers/app-provider';
import { NewerDatabaseError } from '@/services/database/migrate-database';
import type { App } from '@/stores/app-stores';

import { NoticeScreen } from './notice-screen';
import { useAppFonts } from './use-app-fonts';

type LaunchState =
  { status: 'pending' } | { status: 'ready'; app: App } | { status: 'failed'; error: unknown };

const NEWER_DATABASE_NOTICE = {
  title: 'Update Duskdial',
  message: 'Your library was saved by a newer version. It’s untouched, and opens once you update.',
};

const LAUNCH_FAILURE_NOTICE = {
  title: 'Duskdial couldn’t start',
  message: 'Nothing was deleted. Check that your phone has free space, then open Duskdial again.',
};

interface LaunchGateProps {
  launch: Promise<App>;
  children: ReactNode;
}

/** Keeps the splash screen up until the app and its fonts are ready. */
export function LaunchGate({ launch, children }: LaunchGateProps): ReactElement | null {
  const [state, setState] = useState<LaunchState>({ status: 'pending' });
  const isSettled = useAppFonts() && state.status !== 'pending';

  useEffect(() => {
    launch.then(
      (app) => setState({ status: 'ready', app }),
      (error: unknown) => setState({ status: 'failed', error }),
    );
  }, [launch]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  if (!isSettled) return null;
  if (state.status === 'ready') return <AppProvider app={state.app}>{children}</AppProvider>;
  return (
    <NoticeScreen
      {...(state.error instanceof NewerDatabaseError
        ? NEWER_DATABASE_NOTICE
        : LAUNCH_FAILURE_NOTICE)}
    />
  );
}
