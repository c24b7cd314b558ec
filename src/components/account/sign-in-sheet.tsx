import { useIsFocused } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';
import * as z from 'zod';

import { EmptyState } from '@/components/ui/empty-state';
import { closeScreen } from '@/components/ui/navigation';
import { Sheet, SheetScrollView } from '@/components/ui/sheet';
import { AUTH_FAILURE_MESSAGES } from '@/domain/account/auth-error';
import { useServices, useStores, useStoreState } from '@/hooks/use-app';
import { useRouteParams } from '@/hooks/use-route-params';

import { SignInForm } from './sign-in-form';
import { SIGN_IN_MODES, type SignInMode } from './sign-in-modes';
import { SignInIntroduction } from './sign-in-parts';

const paramsSchema = z.object({
  nextAction: z.enum(['purchase', 'restore']).optional().catch(undefined),
});

/** Closes when a user is signed in, and then starts the billing action that was waiting for one. */
export function SignInSheet(): ReactElement {
  const { nextAction } = useRouteParams(paramsSchema);
  const { isConfigured } = useServices().authService;
  const { unlockPremium } = useStores().premiumStore.getState();
  const isSignedIn = useStoreState('accountStore', (state) => state.user !== null);
  const isFocused = useIsFocused();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const { title, heading, message } = SIGN_IN_MODES[mode];

  useEffect(() => {
    if (!isSignedIn || !isFocused) return;
    closeScreen();
    if (nextAction) void unlockPremium(nextAction);
  }, [isSignedIn, isFocused, nextAction, unlockPremium]);

  return (
    <Sheet title={title} closeLabel="Cancel">
      <SheetScrollView>
        {isConfigured ? (
          <>
            <SignInIntroduction heading={heading} message={message} />
            <SignInForm mode={mode} onModeChange={setMode} />
          </>
        ) : (
          <EmptyState
            graphic="person-outline"
            title="Accounts aren’t available"
            message={AUTH_FAILURE_MESSAGES.notConfigured}
          />
        )}
      </SheetScrollView>
    </Sheet>
  );
}
