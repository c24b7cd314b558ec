import { BackendError } from '@/services/backend/backend-client';
import { flushPromises } from '@test/fakeScheduler';
import {
  acceptReceipts,
  FREE_USER,
  launchWithAccount,
  PREMIUM_CLAIMS,
  PREMIUM_USER,
  relaunchWithAccount,
  setClaims,
  signOut,
} from '@test/support/account';
import { getToastMessage } from '@test/support/test-app';

function purchasePremium(app) {
  return app.premiumStore.getState().unlockPremium('purchase');
}

function isPremium(app) {
  return app.entitlementStore.getState().premium;
}

function rejectReceipts(app, reason, options = {}) {
  app.services.backendClient.setHandler('verifyPurchase', () => {
    throw new BackendError(reason, 'verifyPurchase failed', options);
  });
}

test('a verified purchase unlocks premium', async () => {
  const app = await launchWithAccount(FREE_USER);

  await purchasePremium(app);

  expect(app.entitlementStore.getState()).toMatchObject({ premium: true, source: 'appStore' });
});

test('a success response without a claim in the token grants nothing', async () => {
  const app = await launchWithAccount(FREE_USER);
  app.services.backendClient.setHandler('verifyPurchase', () => PREMIUM_CLAIMS);

  await purchasePremium(app);

  expect(isPremium(app)).toBe(false);
});

test.each([
  ['cancel', undefined],
  ['failure', 'The purchase didn’t go through. Try again.'],
])('the billing outcome %s leaves the plan free', async (outcome, expectedMessage) => {
  const app = await launchWithAccount(FREE_USER);
  app.services.billing.setOutcome(outcome);

  await purchasePremium(app);

  expect(isPremium(app)).toBe(false);
  expect(getToastMessage(app)).toBe(expectedMessage);
});

test('a purchase that another account owns is explained', async () => {
  const app = await launchWithAccount(FREE_USER);
  rejectReceipts(app, 'refused', { status: 409, body: { error: 'purchaseInUse' } });

  await purchasePremium(app);

  expect(getToastMessage(app)).toBe('That purchase belongs to another Duskdial account.');
});

test('a retry after a timeout verifies the same receipt without a second payment', async () => {
  const app = await launchWithAccount(FREE_USER);
  const purchase = jest.spyOn(app.services.billing, 'purchase');
  rejectReceipts(app, 'timeout');
  await purchasePremium(app);
  acceptReceipts(app);

  await purchasePremium(app);

  expect(isPremium(app)).toBe(true);
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('a request with an expired token is repeated once', async () => {
  const app = await launchWithAccount(FREE_USER);
  rejectReceipts(app, 'refused', { status: 401 });

  await purchasePremium(app);

  expect(app.services.backendClient.requests).toHaveLength(2);
});

test('an account that bought premium on another phone is not charged', async () => {
  const app = await launchWithAccount(FREE_USER);
  const purchase = jest.spyOn(app.services.billing, 'purchase');
  setClaims(app, FREE_USER.email, PREMIUM_CLAIMS);

  await purchasePremium(app);

  expect(purchase).not.toHaveBeenCalled();
});

test('restoring verifies an earlier purchase', async () => {
  const app = await launchWithAccount(FREE_USER);
  await app.services.billing.purchase();

  await app.premiumStore.getState().unlockPremium('restore');

  expect(isPremium(app)).toBe(true);
});

test('restoring without a purchase says so', async () => {
  const app = await launchWithAccount(FREE_USER);

  await app.premiumStore.getState().unlockPremium('restore');

  expect(getToastMessage(app)).toBe('There’s no purchase to restore.');
});

test('premium survives a launch without a connection', async () => {
  const app = await launchWithAccount(PREMIUM_USER);
  app.services.authService.setFailure('network');

  expect(isPremium(await relaunchWithAccount(app))).toBe(true);
});

test('signing out removes premium', async () => {
  const app = await launchWithAccount(PREMIUM_USER);

  await signOut(app);

  expect(isPremium(app)).toBe(false);
});

test('a revoked claim is noticed when the app returns to the foreground', async () => {
  const app = await launchWithAccount(PREMIUM_USER);
  setClaims(app, PREMIUM_USER.email, { premium: false });

  app.services.appLifecycle.enterForeground();
  await flushPromises();

  expect(isPremium(app)).toBe(false);
});
