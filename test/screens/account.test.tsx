import { fireEvent, screen } from '@testing-library/react-native';

import { createFirebaseAuthService } from '@/services/account/firebase-auth-service';
import { BackendError } from '@/services/backend/backend-client';
import { unavailableBilling } from '@/services/premium/billing';
import { acceptReceipts, FREE_USER, launchWithAccount, PREMIUM_USER } from '@test/support/account';
import { seedUploadableTracks, uploadTracks } from '@test/support/cloud';
import { pressButton, renderApp } from '@test/support/render-app';
import { launchTestApp } from '@test/support/test-app';

async function openSettings(user, options = {}) {
  const app = await launchWithAccount(user, options);
  await renderApp(app, '/settings');
  return app;
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitCredentials(buttonName, { email, password }) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton(buttonName);
}

async function openSignIn() {
  const app = await openSettings(null);
  await pressButton('Sign in');
  return app;
}

async function openNewAccountForm() {
  await openSignIn();
  await pressButton('Create account');
  await screen.findByText('Already have an account?');
}

describe('signing in', () => {
  test('shows the account in Settings', async () => {
    await openSignIn();

    await submitCredentials('Sign in', { ...FREE_USER, email: ' robin@example.com ' });

    expect(await screen.findByText('robin@example.com')).toBeOnTheScreen();
  });

  test.each([
    [{ password: 'wrong' }, 'That email and password don’t match.'],
    [{ password: '' }, 'Enter your password.'],
    [{ email: 'robin' }, 'Enter an email address, such as name@example.com.'],
  ])('with %j shows an inline message', async (changes, expectedMessage) => {
    await openSignIn();

    await submitCredentials('Sign in', { ...FREE_USER, ...changes });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test('without a connection shows an inline message', async () => {
    const app = await openSignIn();
    app.services.authService.setFailure('network');

    await submitCredentials('Sign in', FREE_USER);

    expect(await screen.findByText(/^Couldn’t connect/)).toBeOnTheScreen();
  });

  test('keeps the typed email after Cancel', async () => {
    await openSignIn();
    await fillField('Email', 'robin@exa');
    await pressButton('Cancel');
    await screen.findByText('Not signed in');

    await pressButton('Sign in');

    expect(await screen.findByDisplayValue('robin@exa')).toBeOnTheScreen();
  });
});

test('a new account starts on the free plan', async () => {
  await openNewAccountForm();

  await submitCredentials('Create account', { email: 'new@example.com', password: '12345678' });

  expect(await screen.findByText('Free plan')).toBeOnTheScreen();
});

test.each([
  [{ email: 'new@example.com', password: '1234567' }, 'Use at least 8 characters.'],
  [FREE_USER, 'That email already has an account. Sign in instead.'],
])('a new account for %j is refused', async (credentials, expectedMessage) => {
  await openNewAccountForm();

  await submitCredentials('Create account', credentials);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a password reset is sent to the typed email', async () => {
  const app = await openSignIn();
  await fillField('Email', FREE_USER.email);

  await pressButton('Forgot password?');
  await pressButton('Send reset link');

  await screen.findByText(/a reset link is on its way/);
  expect(app.services.authService.resetEmails).toEqual(['robin@example.com']);
});

test('signing out asks first while a transfer is unfinished', async () => {
  const app = await openSettings(FREE_USER);
  await uploadTracks(app, await seedUploadableTracks(app, ['A']));

  await pressButton('Sign out');

  expect(await screen.findByText(/haven’t finished will be cancelled/)).toBeOnTheScreen();
});

test('deleting the account returns to Settings, signed out', async () => {
  await openSettings(FREE_USER);

  await pressButton('Delete account');
  await fillField('Password', FREE_USER.password);
  await pressButton('Delete account and cloud files');

  expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
});

test('a build without Firebase settings says that accounts are unavailable', async () => {
  const overrides = { authService: createFirebaseAuthService(null) };

  await renderApp(await launchTestApp({ overrides }), '/settings');

  expect(await screen.findByText('Accounts aren’t available')).toBeOnTheScreen();
});

describe('premium', () => {
  test('removes the banner', async () => {
    await openSettings(PREMIUM_USER);

    await screen.findByText('Premium plan');
    expect(screen.queryByText('Duskdial Premium')).not.toBeOnTheScreen();
  });

  test('is bought after the sign-in that it asks for', async () => {
    await openSettings(null);
    await pressButton('Unlock Premium');
    await pressButton('Unlock for $9.99');

    await submitCredentials('Sign in', FREE_USER);

    expect(await screen.findByText('Premium is yours')).toBeOnTheScreen();
  });

  test('is restored after the sign-in that it asks for', async () => {
    const app = await openSettings(null);
    await app.services.billing.purchase();
    await pressButton('Restore purchases');

    await submitCredentials('Sign in', FREE_USER);

    expect(await screen.findByText('Premium plan')).toBeOnTheScreen();
  });

  test('offers Retry when the verification times out', async () => {
    const app = await openSettings(FREE_USER);
    app.services.backendClient.setHandler('verifyPurchase', () => {
      acceptReceipts(app);
      throw new BackendError('timeout', 'verifyPurchase timed out');
    });
    await pressButton('Unlock Premium');
    await pressButton('Unlock for $9.99');

    await pressButton('Retry');

    expect(await screen.findByText('Premium is yours')).toBeOnTheScreen();
  });

  test('cannot be bought in a build without billing', async () => {
    await openSettings(FREE_USER, { overrides: { billing: unavailableBilling } });

    await pressButton('Unlock Premium');

    expect(await screen.findByText(/^Purchases aren’t available/)).toBeOnTheScreen();
  });
});

test('Clear cache empties the cache whose size it shows', async () => {
  const app = await launchWithAccount(null);
  await app.services.cacheStorage.writeFile('playback/a.flac', new Uint8Array(184_000));
  await renderApp(app, '/settings');
  await screen.findByText('184 kB');

  await pressButton('Clear cache');

  expect(await screen.findByText('Empty')).toBeOnTheScreen();
});
