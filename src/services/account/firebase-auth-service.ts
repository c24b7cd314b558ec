import type * as AuthSdk from 'firebase/auth';

import { AuthError, type AuthFailureReason } from '@/domain/account/auth-error';
import type { FirebaseLoader } from '@/services/backend/firebase-loader';

import type { AuthService } from './auth-service';

const REASONS_BY_CODE: Record<string, AuthFailureReason> = {
  'auth/invalid-credential': 'wrongCredentials',
  'auth/user-not-found': 'wrongCredentials',
  'auth/wrong-password': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-token-expired': 'signedOut',
  'auth/invalid-user-token': 'signedOut',
  'auth/invalid-refresh-token': 'signedOut',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
};

function convertToAuthError(error: unknown): AuthError {
  if (error instanceof AuthError) return error;
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return new AuthError(REASONS_BY_CODE[code] ?? 'unknown', { cause: error });
}

async function getCurrentUser(auth: AuthSdk.Auth): Promise<AuthSdk.User> {
  await auth.authStateReady();
  if (!auth.currentUser) throw new AuthError('signedOut');
  return auth.currentUser;
}

export function createFirebaseAuthService(firebaseLoader: FirebaseLoader | null): AuthService {
  async function callSdk<Result>(
    operation: (sdk: typeof AuthSdk, auth: AuthSdk.Auth) => Promise<Result> | Result,
  ): Promise<Result> {
    if (!firebaseLoader) throw new AuthError('notConfigured');
    try {
      return await operation(await import('firebase/auth'), await firebaseLoader.loadAuth());
    } catch (error) {
      throw convertToAuthError(error);
    }
  }

  return {
    isConfigured: firebaseLoader !== null,

    subscribeToUser: (listener) =>
      callSdk((sdk, auth) =>
        sdk.onAuthStateChanged(auth, (user) =>
          listener(user && { userId: user.uid, email: user.email ?? '' }),
        ),
      ),

    async signIn({ email, password }) {
      await callSdk((sdk, auth) => sdk.signInWithEmailAndPassword(auth, email, password));
    },

    async createAccount({ email, password }) {
      await callSdk((sdk, auth) => sdk.createUserWithEmailAndPassword(auth, email, password));
    },

    async sendPasswordReset(email) {
      try {
        await callSdk((sdk, auth) => sdk.sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (convertToAuthError(error).reason !== 'wrongCredentials') throw error;
      }
    },

    reauthenticate: (password) =>
      callSdk(async (sdk, auth) => {
        const user = await getCurrentUser(auth);
        const credential = sdk.EmailAuthProvider.credential(user.email ?? '', password);
        await sdk.reauthenticateWithCredential(user, credential);
      }),

    signOut: () => callSdk((sdk, auth) => sdk.signOut(auth)),

    getToken: (options) =>
      callSdk(async (sdk, auth) => {
        const result = await sdk.getIdTokenResult(
          await getCurrentUser(auth),
          options?.forceRefresh,
        );
        return { idToken: result.token, claims: result.claims };
      }),
  };
}
