import type { UseFormSetError } from 'react-hook-form';

import { AUTH_FAILURE_MESSAGES, type AuthFailureReason } from '@/domain/account/auth-error';
import type { Credentials } from '@/domain/account/credentials';

const FIELDS_BY_REASON: Partial<Record<AuthFailureReason, keyof Credentials>> = {
  invalidEmail: 'email',
  emailInUse: 'email',
  wrongCredentials: 'password',
  weakPassword: 'password',
};

/** Shows a failure beside the field that caused it, or else as the form's root error. */
export function showAuthFailure(
  setError: UseFormSetError<Credentials>,
  reason: AuthFailureReason,
): void {
  setError(FIELDS_BY_REASON[reason] ?? 'root', { message: AUTH_FAILURE_MESSAGES[reason] });
}
