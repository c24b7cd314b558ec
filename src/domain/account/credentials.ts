import * as z from 'zod';

import { AUTH_FAILURE_MESSAGES } from './auth-error';

export const MIN_PASSWORD_LENGTH = 8;
// Both are limits of Firebase Authentication.
const MAX_EMAIL_LENGTH = 254;
const MAX_PASSWORD_LENGTH = 4096;

const emailSchema = z
  .string()
  .trim()
  .max(MAX_EMAIL_LENGTH, AUTH_FAILURE_MESSAGES.invalidEmail)
  .pipe(z.email(AUTH_FAILURE_MESSAGES.invalidEmail));

const passwordSchema = z.string().max(MAX_PASSWORD_LENGTH, 'That password is too long.');

export const signInSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(1, 'Enter your password.'),
});

export const newAccountSchema = z.object({
  email: emailSchema,
  password: passwordSchema.min(
    MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  ),
});

// Each of these forms shows one of the two fields, and accepts any value in the other.
export const passwordResetSchema = signInSchema.extend({ password: z.string() });
export const passwordConfirmationSchema = signInSchema.extend({ email: z.string() });

export type Credentials = z.infer<typeof signInSchema>;
