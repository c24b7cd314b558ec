import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import type { PremiumClaims } from '@functions/api-types';

import { DEV_PROJECT_ID } from './emulator-config';
import { configureAdminSdk } from './emulator-environment';
import { FREE_LOGIN, PREMIUM_LOGIN } from './test-logins';

const PREMIUM_CLAIMS: PremiumClaims = { premium: true, premiumSource: 'appStore' };

export async function seedLogins(): Promise<void> {
  configureAdminSdk();
  const app = initializeApp({ projectId: DEV_PROJECT_ID });
  const auth = getAuth(app);
  for (const { userId, email, password } of [FREE_LOGIN, PREMIUM_LOGIN]) {
    await auth.createUser({ uid: userId, email, password });
  }
  await auth.setCustomUserClaims(PREMIUM_LOGIN.userId, PREMIUM_CLAIMS);
  await deleteApp(app);
}
