export const AUTH_FAILURE_MESSAGES = {
  wrongCredentials: 'That email and password don’t match.',
  invalidEmail: 'Enter an email address, such as name@example.com.',
  emailInUse: 'That email already has an account. Sign in instead.',
  weakPassword: 'Choose a stronger password.',
  tooManyAttempts: 'Too many attempts. Wait a few minutes, then try again.',
  accountDisabled: 'This account has been disabled.',
  signedOut: 'You’ve been signed out. Sign in again.',
  network: 'Couldn’t connect. Check your connection and try again.',
  notConfigured: 'This version of Duskdial isn’t connected to a server.',
  unknown: 'Something went wrong. Try again in a moment.',
} as const;

export type AuthFailureReason = keyof typeof AUTH_FAILURE_MESSAGES;

export class AuthError extends Error {
  readonly reason: AuthFailureReason;

  constructor(reason: AuthFailureReason, options?: ErrorOptions) {
    super(`Authentication failed with reason "${reason}"`, options);
    this.name = 'AuthError';
    this.reason = reason;
  }
}
