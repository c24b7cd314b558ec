import { newAccountSchema, passwordResetSchema, signInSchema } from '@/domain/account/credentials';

/** Each key is also the name of the account store's action. */
export const SIGN_IN_MODES = {
  signIn: {
    schema: signInSchema,
    title: 'Sign in',
    heading: 'Your music, on any device',
    message: 'An account is only needed for cloud storage and Premium.',
    submitLabel: 'Sign in',
    alternative: { prompt: 'New to Duskdial?', mode: 'createAccount' },
  },
  createAccount: {
    schema: newAccountSchema,
    title: 'Create account',
    heading: 'Your music, on any device',
    message: 'Your cloud, Premium and favourite stations follow your account.',
    submitLabel: 'Create account',
    alternative: { prompt: 'Already have an account?', mode: 'signIn' },
  },
  resetPassword: {
    schema: passwordResetSchema,
    title: 'Reset password',
    heading: 'Forgot your password?',
    message: 'We’ll email you a link to choose a new one.',
    submitLabel: 'Send reset link',
    alternative: { prompt: 'Know your password?', mode: 'signIn' },
  },
} as const;

export type SignInMode = keyof typeof SIGN_IN_MODES;
