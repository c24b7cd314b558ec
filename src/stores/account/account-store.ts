import * as z from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AuthError, type AuthFailureReason } from '@/domain/account/auth-error';
import type { Credentials } from '@/domain/account/credentials';
import type { AccountUser } from '@/services/account/auth-service';
import { createEmitter, type Unsubscribe } from '@/services/async/emitter';
import { BackendError } from '@/services/backend/backend-client';
import { callApi } from '@/services/backend/call-api';
import { persistStore } from '@/stores/persist-store';
import type { StoreContext } from '@/stores/store-context';

const storedAccountSchema = z.object({
  user: z.object({ userId: z.string(), email: z.string() }).nullable(),
});

/** Resolves to the reason for a failure, or to null on success. */
export type AccountResult = Promise<AuthFailureReason | null>;

export interface AccountState {
  /** Stored, because Firebase contacts its server before it reports a restored session. */
  user: AccountUser | null;
  /** What the sign-in form held when it was closed. */
  draftEmail: string;
  setDraftEmail(email: string): void;
  /** Called once, after launch. From then on `user` follows the authentication service. */
  followSession(): Promise<void>;
  signIn(credentials: Credentials): AccountResult;
  createAccount(credentials: Credentials): AccountResult;
  resetPassword(credentials: Pick<Credentials, 'email'>): AccountResult;
  signOut(): Promise<void>;
  deleteAccount(password: string): AccountResult;
  subscribeToDeletion(listener: (userId: string) => void): Unsubscribe;
}

export type AccountStore = StoreApi<AccountState>;

export function getUserId({ user }: AccountState): string | null {
  return user?.userId ?? null;
}

function getFailureReason(error: unknown): AuthFailureReason {
  if (error instanceof AuthError) return error.reason;
  const isUnreachable =
    error instanceof BackendError && (error.reason === 'network' || error.reason === 'timeout');
  return isUnreachable ? 'network' : 'unknown';
}

export function createAccountStore(context: StoreContext): Promise<AccountStore> {
  const { authService, logger } = context;
  const { showError, showToast } = context.toastStore.getState();
  const deletionEmitter = createEmitter<string>();

  async function getResult(request: Promise<void>): AccountResult {
    try {
      await request;
      return null;
    } catch (error) {
      const reason = getFailureReason(error);
      if (reason === 'unknown') logger.logError(error);
      return reason;
    }
  }

  async function deleteAccount(userId: string | null, password: string): Promise<void> {
    if (userId === null) throw new AuthError('signedOut');
    await authService.reauthenticate(password);
    await callApi(context, {
      functionName: 'deleteAccount',
      body: {},
      responseSchema: z.object({}),
    });
    await authService.signOut();
    deletionEmitter.emit(userId);
    showToast('Your account has been deleted.');
  }

  const store = createStore<AccountState>((set, get) => ({
    user: null,
    draftEmail: '',
    setDraftEmail: (draftEmail) => set({ draftEmail }),
    async followSession() {
      if (authService.isConfigured) await authService.subscribeToUser((user) => set({ user }));
      else set({ user: null });
    },
    signIn: (credentials) => getResult(authService.signIn(credentials)),
    createAccount: (credentials) => getResult(authService.createAccount(credentials)),
    resetPassword: ({ email }) => getResult(authService.sendPasswordReset(email)),
    signOut: () =>
      authService.signOut().then(
        () => showToast('Signed out. Your cloud songs and stations return when you sign in.'),
        (error: unknown) => showError('Couldn’t sign out. Try again.', error),
      ),
    deleteAccount: (password) => getResult(deleteAccount(getUserId(get()), password)),
    subscribeToDeletion: deletionEmitter.subscribe,
  }));
  return persistStore(context, store, {
    key: 'account',
    version: 1,
    schema: storedAccountSchema,
    label: 'account details',
  });
}
