import { DAY_MS } from '@/domain/clock/durations';
import { createCertificateChain } from '@dev/backend/receipts/certificate-chain';
import { createReceiptSigner } from '@dev/backend/receipts/receipt-signer';
import { verifyAppStoreReceipt } from '@functions/purchases/app-store-receipt';
import { verifyPlayStoreReceipt } from '@functions/purchases/play-store-receipt';

let signer;

beforeAll(async () => {
  signer = await createReceiptSigner();
});

function createRefusal(reason, message = '') {
  return { body: { error: 'invalidReceipt', reason, message: expect.stringContaining(message) } };
}

describe('an App Store receipt', () => {
  async function verifyTransaction(fields, trustedSigner = signer) {
    const receipt = await trustedSigner.signAppStoreReceipt(fields);
    return verifyAppStoreReceipt(trustedSigner.receiptConfig, receipt);
  }

  function verifyJws(signedTransaction) {
    return verifyAppStoreReceipt(signer.receiptConfig, { source: 'appStore', signedTransaction });
  }

  async function createJwsWithHeader(changes) {
    const [header, ...rest] = (await signer.signAppStoreReceipt()).signedTransaction.split('.');
    const fields = { ...JSON.parse(Buffer.from(header, 'base64url').toString()), ...changes };
    return [Buffer.from(JSON.stringify(fields)).toString('base64url'), ...rest].join('.');
  }

  test('identifies the purchase by its original transaction', async () => {
    const purchase = await verifyTransaction({ originalTransactionId: '41', transactionId: '42' });

    expect(purchase).toEqual({ source: 'appStore', purchaseId: 'Sandbox:41', isRevoked: false });
  });

  test('with a revocation date is revoked', async () => {
    expect((await verifyTransaction({ revocationDate: Date.now() })).isRevoked).toBe(true);
  });

  test.each([
    [{ bundleId: 'com.example.other' }, 'wrongApp'],
    [{ productId: 'tip' }, 'wrongProduct'],
    [{ environment: 'Xcode' }, 'wrongEnvironment'],
    [{ originalTransactionId: undefined }, 'untrusted'],
  ])('with %o is refused as %s', async (fields, reason) => {
    await expect(verifyTransaction(fields)).rejects.toMatchObject(createRefusal(reason));
  });

  test('that is not a JWS is refused', async () => {
    await expect(verifyJws('premium')).rejects.toMatchObject(createRefusal('untrusted'));
  });

  test.each([
    [{ alg: 'none' }, 'not allowed'],
    [{ alg: 'HS256' }, 'not allowed'],
    [{ x5c: undefined }, 'x5c must have 3 certificates'],
    [{ kid: 'added after signing' }, 'signature verification failed'],
  ])('with the header %o is refused', async (changes, message) => {
    const verification = verifyJws(await createJwsWithHeader(changes));

    await expect(verification).rejects.toMatchObject(createRefusal('untrusted', message));
  });

  test('from another root with the same name is refused', async () => {
    const { signedTransaction } = await (await createReceiptSigner()).signAppStoreReceipt();

    await expect(verifyJws(signedTransaction)).rejects.toMatchObject(
      createRefusal('untrusted', 'is not issued by "CN=Duskdial Dev Root"'),
    );
  });

  test('whose leaf is signed by another intermediate with the same name is refused', async () => {
    const { intermediate } = await createCertificateChain();
    const faultySigner = await createReceiptSigner({ leaf: { issuer: intermediate } });

    await expect(verifyTransaction({}, faultySigner)).rejects.toMatchObject(
      createRefusal('untrusted', 'is not issued by "CN=Duskdial Dev Intermediate"'),
    );
  });

  test.each([
    ['leaf', 'lacks extension 1.2.840.113635.100.6.11.1', { markerOids: [] }],
    ['intermediate', 'lacks extension 1.2.840.113635.100.6.2.1', { markerOids: [] }],
    ['intermediate', 'is not a certificate authority', { isAuthority: false }],
    ['leaf', 'is not valid', { notAfter: new Date(Date.now() - DAY_MS) }],
    ['intermediate', 'is not valid', { notAfter: new Date(Date.now() - DAY_MS) }],
  ])('whose %s %s is refused', async (certificateName, message, overrides) => {
    const faultySigner = await createReceiptSigner({ [certificateName]: overrides });

    await expect(verifyTransaction({}, faultySigner)).rejects.toMatchObject(
      createRefusal('untrusted', message),
    );
  });

  test('signed before its certificate expired is accepted', async () => {
    const oldSigner = await createReceiptSigner({
      leaf: { notAfter: new Date(Date.now() - DAY_MS) },
    });

    const purchase = await verifyTransaction({ signedDate: Date.now() - 2 * DAY_MS }, oldSigner);

    expect(purchase.isRevoked).toBe(false);
  });
});

describe('a Play receipt', () => {
  async function verifyPurchase(fields, receiptChanges = {}) {
    const receipt = { ...signer.signPlayStoreReceipt(fields), ...receiptChanges };
    return verifyPlayStoreReceipt(signer.receiptConfig, receipt);
  }

  test('identifies the purchase by its token', async () => {
    const purchase = await verifyPurchase({ purchaseToken: 'token' });

    expect(purchase).toEqual({ source: 'playStore', purchaseId: 'token', isRevoked: false });
  });

  test.each([1, 2])('with purchaseState %d is revoked', async (purchaseState) => {
    expect((await verifyPurchase({ purchaseState })).isRevoked).toBe(true);
  });

  test.each([
    [{ packageName: 'com.example.other' }, 'wrongApp'],
    [{ productId: 'tip' }, 'wrongProduct'],
    [{ purchaseState: 4 }, 'pending'],
    [{ purchaseToken: undefined }, 'untrusted'],
  ])('with %o is refused as %s', async (fields, reason) => {
    await expect(verifyPurchase(fields)).rejects.toMatchObject(createRefusal(reason));
  });

  test('with a malformed signature is refused', async () => {
    const verification = verifyPurchase({}, { signature: '!' });

    await expect(verification).rejects.toMatchObject(createRefusal('untrusted'));
  });
});
