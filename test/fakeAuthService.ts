import { AuthError, type AuthFailureReason } from '@/domain/account/auth-error';
import type { Credentials } from '@/domain/account/credentials';
import type { AccountUser } from '@/services/account/auth-service';

/** A user's id is their email address. As in Firebase, new claims need a forced refresh. */
export function createFakeAuthService() {
  const accounts = new Map<string, { password: string; claims: object }>();
  let session: { userId: string; claims: object } | null = null;
  let failureReason: AuthFailureReason | null = null;
  // Only the latest launch of the app listens, as if the earlier ones had been killed.
  let notifyApp = (_user: AccountUser | null) => {};

  function assertAvailable() {
    if (failureReason) throw new AuthError(failureReason);
  }

  function notifyListener() {
    notifyApp(session && { userId: session.userId, email: session.userId });
  }

  async function signIn({ email, password }: Credentials) {
    assertAvailable();
    const account = accounts.get(email);
    if (account?.password !== password) throw new AuthError('wrongCredentials');
    session = { userId: email, claims: account.claims };
    notifyListener();
  }

  const resetEmails: string[] = [];
  return {
    isConfigured: true,
    /** What the server holds, by user id. */
    accounts,
    resetEmails,
    /** Makes each request to the server fail, until it is called with null. */
    setFailure(reason: AuthFailureReason | null) {
      failureReason = reason;
    },
    async subscribeToUser(listener: typeof notifyApp) {
      notifyApp = listener;
      notifyListener();
      return () => {};
    },
    signIn,
    async createAccount({ email, password }: Credentials) {
      assertAvailable();
      if (accounts.has(email)) throw new AuthError('emailInUse');
      accounts.set(email, { password, claims: {} });
      await signIn({ email, password });
    },
    async sendPasswordReset(email: string) {
      assertAvailable();
      resetEmails.push(email);
    },
    reauthenticate: (password: string) => signIn({ email: session!.userId, password }),
    async signOut() {
      session = null;
      notifyListener();
    },
    async getToken(options?: { forceRefresh: boolean }) {
      if (!session) throw new AuthError('signedOut');
      if (options?.forceRefresh) {
        assertAvailable();
        session.claims = accounts.get(session.userId)!.claims;
      }
      return { idToken: session.userId, claims: { ...session.claims, sub: session.userId } };
    },
  };
}
