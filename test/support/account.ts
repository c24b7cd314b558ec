import { flushPromises } from '@test/fakeScheduler';

import { type LaunchOptions, launchTestApp, relaunchTestApp, type TestApp } from './test-app';

export const FREE_USER = { email: 'robin@example.com', password: 'robin-password' };
export const PREMIUM_USER = { email: 'paula@example.com', password: 'paula-password' };
export const OTHER_PREMIUM_USER = { email: 'omar@example.com', password: 'omar-password' };
export const PREMIUM_CLAIMS = { premium: true, premiumSource: 'appStore' };

export function setClaims({ services }: TestApp, userId: string, claims: object) {
  services.authService.accounts.get(userId)!.claims = claims;
}

export function acceptReceipts(app: TestApp) {
  app.services.backendClient.setHandler('verifyPurchase', ({ idToken }) => {
    setClaims(app, idToken!, PREMIUM_CLAIMS);
    return PREMIUM_CLAIMS;
  });
}

export async function signIn(app: TestApp, user: typeof FREE_USER) {
  await app.accountStore.getState().signIn(user);
  await flushPromises();
}

export async function signOut(app: TestApp) {
  await app.accountStore.getState().signOut();
  await flushPromises();
}

/** Launches the app with a server that knows the three users, and signs in unless `user` is null. */
export async function launchWithAccount(user: typeof FREE_USER | null, options?: LaunchOptions) {
  const app = await launchTestApp(options);
  const { authService, backendClient } = app.services;
  for (const { email, password } of [FREE_USER, PREMIUM_USER, OTHER_PREMIUM_USER]) {
    const claims = email === FREE_USER.email ? {} : PREMIUM_CLAIMS;
    authService.accounts.set(email, { password, claims });
  }
  acceptReceipts(app);
  backendClient.setHandler('deleteAccount', ({ idToken }) => {
    authService.accounts.delete(idToken!);
    return {};
  });
  if (user) await signIn(app, user);
  return app;
}

/** Restarts the app with the same session and the same server. */
export function relaunchWithAccount(app: TestApp, options?: LaunchOptions) {
  const { authService, backendClient, billing, mediaStore, remoteFavourites } = app.services;
  return relaunchTestApp(app, {
    ...options,
    overrides: {
      authService,
      backendClient,
      billing,
      mediaStore,
      remoteFavourites,
      ...options?.overrides,
    },
  });
}

export async function setOnline(app: TestApp, isOnline: boolean) {
  app.services.networkMonitor.setOnline(isOnline);
  await flushPromises();
}
