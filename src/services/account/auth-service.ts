import type { Credentials } from '@/domain/account/credentials';
import type { Unsubscribe } from '@/services/async/emitter';

export interface AccountUser {
  userId: string;
  email: string;
}

export interface AuthToken {
  idToken: string;
  claims: Record<string, unknown>;
}

/** Its promises reject only with an AuthError. */
export interface AuthService {
  /** False in a build that has no Firebase configuration. */
  isConfigured: boolean;
  /** Calls `listener` when the stored session has been restored, then on each change. */
  subscribeToUser(listener: (user: AccountUser | null) => void): Promise<Unsubscribe>;
  signIn(credentials: Credentials): Promise<void>;
  createAccount(credentials: Credentials): Promise<void>;
  /** Also resolves if `email` has no account. */
  sendPasswordReset(email: string): Promise<void>;
  /** Signs the current user in again, which the server requires before it deletes the account. */
  reauthenticate(password: string): Promise<void>;
  signOut(): Promise<void>;
  /** A claim that the server has changed appears only with `forceRefresh`. */
  getToken(options?: { forceRefresh: boolean }): Promise<AuthToken>;
}
