import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';

import { ApiError } from './api-error';

// Any other code is a failure of the server, which must not look like a signed-out user.
const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

export interface Caller {
  userId: string;
  isPremium: boolean;
  /** When the user last entered their credentials. */
  signedInAt: number;
}

/** Verifies the ID token, and that its user has not been deleted, disabled or signed out. */
export async function authenticateCaller(auth: Auth, authorizationHeader = ''): Promise<Caller> {
  const idToken = /^Bearer (\S+)$/i.exec(authorizationHeader)?.[1];
  if (!idToken) {
    throw new ApiError({ error: 'unauthenticated' }, 'Authorization must be "Bearer <ID token>"');
  }
  try {
    const claims = await auth.verifyIdToken(idToken, true);
    return {
      userId: claims.uid,
      isPremium: claims.premium === true,
      signedInAt: claims.auth_time * 1000,
    };
  } catch (error) {
    if (error instanceof FirebaseAuthError && INVALID_TOKEN_CODES.includes(error.code)) {
      throw new ApiError({ error: 'unauthenticated' }, `The ID token is invalid: ${error.code}`);
    }
    throw error;
  }
}
