import { createReceiptSigner } from '@dev/backend/receipts/receipt-signer';

import { adminAuth, callFunction, callFunctionOrThrow, createReceipt } from './support/emulators';
import { createMetadata } from './support/uploads';
import { callAuthApi, createUser, signIn } from './support/users';

async function createBuyer(receipt) {
  const user = await createUser();
  await callFunctionOrThrow(user, 'verifyPurchase', receipt);
  return signIn(user);
}

/** Returns a receipt for another product's purchase, edited to name premium. */
async function createAlteredReceipt(source) {
  const receipt = await createReceipt(source, { productId: 'tip' });
  const renameProduct = (json) => json.replace('"tip"', '"premium"');
  if (source === 'playStore')
    return { ...receipt, purchaseJson: renameProduct(receipt.purchaseJson) };

  const [header, payload, signature] = receipt.signedTransaction.split('.');
  const json = renameProduct(Buffer.from(payload, 'base64url').toString());
  const signedTransaction = [header, Buffer.from(json).toString('base64url'), signature].join('.');
  return { source, signedTransaction };
}

async function createForgedReceipt(source) {
  const forger = await createReceiptSigner();
  return source === 'appStore' ? forger.signAppStoreReceipt() : forger.signPlayStoreReceipt();
}

describe.each(['appStore', 'playStore'])('%s', (source) => {
  test('a purchase sets the premium claim with its source', async () => {
    const buyer = await createBuyer(await createReceipt(source));

    expect(buyer.claims).toMatchObject({ premium: true, premiumSource: source });
  });

  test('the buyer can repeat a receipt', async () => {
    const receipt = await createReceipt(source);
    const buyer = await createBuyer(receipt);

    const response = await callFunction(buyer, 'verifyPurchase', receipt);

    expect(response).toEqual({ status: 200, body: { premium: true, premiumSource: source } });
  });

  test('another account cannot reuse a receipt', async () => {
    const receipt = await createReceipt(source);
    await createBuyer(receipt);
    const user = await createUser();

    const response = await callFunction(user, 'verifyPurchase', receipt);

    expect(response).toMatchObject({ status: 409, body: { error: 'purchaseInUse' } });
    expect((await signIn(user)).claims.premium).toBeUndefined();
  });

  test.each([
    ['a forged', createForgedReceipt],
    ['an altered', createAlteredReceipt],
  ])('%s receipt is refused', async (_description, createInvalidReceipt) => {
    const user = await createUser();

    const response = await callFunction(user, 'verifyPurchase', await createInvalidReceipt(source));

    expect(response).toMatchObject({ status: 403, body: { reason: 'untrusted' } });
    expect((await signIn(user)).claims.premium).toBeUndefined();
  });
});

test('of two accounts that send one receipt at once, one gets it', async () => {
  const receipt = await createReceipt('appStore');
  const users = [await createUser(), await createUser()];

  const responses = await Promise.all(
    users.map((user) => callFunction(user, 'verifyPurchase', receipt)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a purchase allows uploads', async () => {
  const buyer = await createBuyer(await createReceipt('playStore'));

  expect((await callFunction(buyer, 'createUpload', createMetadata())).status).toBe(200);
});

test('a purchase keeps the user’s other claims', async () => {
  const user = await createUser();
  await adminAuth.setCustomUserClaims(user.userId, { role: 'support' });

  await callFunctionOrThrow(user, 'verifyPurchase', await createReceipt('appStore'));

  expect((await signIn(user)).claims.role).toBe('support');
});

test('a client cannot set its own premium claim', async () => {
  const user = await createUser();

  await callAuthApi('update', { idToken: user.idToken, customAttributes: '{"premium":true}' });

  expect((await signIn(user)).claims.premium).toBeUndefined();
});

describe('after a receipt shows that a purchase is revoked', () => {
  async function revokePurchase({ otherReceipt } = {}) {
    const purchase = { originalTransactionId: crypto.randomUUID() };
    const originalReceipt = await createReceipt('appStore', purchase);
    const buyer = await createBuyer(originalReceipt);
    if (otherReceipt) await callFunctionOrThrow(buyer, 'verifyPurchase', otherReceipt);
    const revokedReceipt = await createReceipt('appStore', { ...purchase, revocationDate: 1 });
    await callFunction(buyer, 'verifyPurchase', revokedReceipt);
    return { buyer: await signIn(buyer), originalReceipt };
  }

  test('the buyer loses premium', async () => {
    const { buyer } = await revokePurchase();

    expect(buyer.claims.premium).toBe(false);
  });

  test('the original receipt is refused', async () => {
    const { buyer, originalReceipt } = await revokePurchase();

    const response = await callFunction(buyer, 'verifyPurchase', originalReceipt);

    expect(response).toMatchObject({ status: 403, body: { reason: 'revoked' } });
  });

  test('a buyer with a second purchase keeps premium', async () => {
    const { buyer } = await revokePurchase({ otherReceipt: await createReceipt('playStore') });

    expect(buyer.claims).toMatchObject({ premium: true, premiumSource: 'playStore' });
  });
});
