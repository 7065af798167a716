import { randomUUID } from 'node:crypto';
import { connectAdminServices } from '../../../dev/emulators/connectAdminServices';
import { UNLOCK_PRODUCT_ID } from '../../../src/domain/product';
import { getEntitlementPath, MAX_TOKEN_LENGTH } from '../../../src/domain/serverContract';
import { findOrCreateAccount } from '../accounts/findOrCreateAccount';
import { MAX_ACCOUNTS_PER_PURCHASE, recordPurchase } from '../purchases/recordPurchase';
import { expectServerError } from './expectServerError';
import { createPurchaseToken, disposeTestClients, TestClient } from './TestClient';

const admin = connectAdminServices();
let client: TestClient;
let purchaseToken: string;
let refundToken: string;

beforeEach(async () => {
  client = await new TestClient().signIn();
  purchaseToken = createPurchaseToken();
  refundToken = `${purchaseToken}:refunded`;
});
afterEach(disposeTestClients);
afterAll(admin.disconnect);

async function readEntitlement(uid = client.uid) {
  return (await admin.firestore.doc(getEntitlementPath(uid)).get()).data();
}

describe('verifyPurchase', () => {
  it('writes the entitlement of a purchase', async () => {
    await client.verifyPurchase(purchaseToken);
    expect(await readEntitlement()).toEqual({
      unlocked: true,
      productId: UNLOCK_PRODUCT_ID,
      purchaseToken,
      verifiedAt: expect.any(Number),
    });
  });

  it('accepts the same receipt again', async () => {
    await client.verifyPurchase(purchaseToken);
    expect(await client.verifyPurchase(purchaseToken)).toHaveProperty('unlocked', true);
  });

  it('writes no entitlement for a forged receipt', async () => {
    await expectServerError(client.verifyPurchase('forged'), 'token_refused');
    expect(await readEntitlement()).toBeUndefined();
  });

  it('refuses another product', async () => {
    await expectServerError(
      client.verifyPurchase(purchaseToken, 'com.snipling.tip'),
      'token_refused',
    );
  });

  it('refuses an oversized receipt', async () => {
    await expectServerError(
      client.verifyPurchase(purchaseToken + 'a'.repeat(MAX_TOKEN_LENGTH)),
      'invalid_request',
    );
  });

  it('refuses a signed-out caller', async () => {
    await expectServerError(new TestClient().verifyPurchase(purchaseToken), 'not_signed_in');
  });

  it('refuses an anonymous caller', async () => {
    const anonymous = await new TestClient().signInAnonymously();
    await expectServerError(anonymous.verifyPurchase(purchaseToken), 'not_signed_in');
  });

  it('refuses a caller whose account was deleted', async () => {
    await client.deleteAccount();
    await expectServerError(client.verifyPurchase(purchaseToken), 'account_deleted');
  });
});

describe('verifyPurchase with a refund', () => {
  beforeEach(() => client.verifyPurchase(purchaseToken));

  it('returns the locked entitlement that it stored', async () => {
    const entitlement = await client.verifyPurchase(refundToken);
    expect(entitlement.unlocked).toBe(false);
    expect(await readEntitlement()).toEqual(entitlement);
  });

  it('locks the other accounts that the purchase unlocked', async () => {
    const other = await new TestClient().signIn();
    await other.verifyPurchase(refundToken);
    expect(await readEntitlement()).toHaveProperty('unlocked', false);
  });

  it('refuses the earlier receipt', async () => {
    await client.verifyPurchase(refundToken);
    await expectServerError(client.verifyPurchase(purchaseToken), 'purchase_refunded');
  });

  it('refuses the earlier receipt on another account after the first is deleted', async () => {
    await client.verifyPurchase(refundToken);
    await client.deleteAccount();
    const other = await new TestClient().signIn();
    await expectServerError(other.verifyPurchase(purchaseToken), 'purchase_refunded');
  });

  it('stays unlocked by a second purchase', async () => {
    await client.verifyPurchase(createPurchaseToken());
    expect(await client.verifyPurchase(refundToken)).toHaveProperty('unlocked', true);
    expect(await readEntitlement()).toHaveProperty('unlocked', true);
  });

  it('unlocks again with a new purchase', async () => {
    await client.verifyPurchase(refundToken);
    await client.verifyPurchase(createPurchaseToken());
    expect(await readEntitlement()).toHaveProperty('unlocked', true);
  });

  it('does not recreate the entitlement of a deleted account', async () => {
    await client.deleteAccount();
    const other = await new TestClient().signIn();
    await other.verifyPurchase(refundToken);
    expect(await readEntitlement()).toBeUndefined();
  });
});

describe('recordPurchase', () => {
  function recordStatus(isRefunded: boolean, statusAt: number, uid = client.uid) {
    const request = { store: 'app_store', productId: UNLOCK_PRODUCT_ID, purchaseToken } as const;
    return recordPurchase(admin.firestore, uid, request, {
      purchaseId: purchaseToken,
      isRefunded,
      statusAt,
    });
  }

  it('unlocks when the store reverses a refund', async () => {
    await recordStatus(true, 2);
    expect(await recordStatus(false, 3)).toHaveProperty('unlocked', true);
  });

  it('ignores a refund that is replayed after its reversal', async () => {
    await recordStatus(false, 3);
    await recordStatus(true, 2);
    expect(await readEntitlement()).toHaveProperty('unlocked', true);
  });

  it('refuses an account past the limit of one purchase', async () => {
    for (let index = 0; index < MAX_ACCOUNTS_PER_PURCHASE; index++) {
      await recordStatus(false, 1, await findOrCreateAccount(admin, 'icloud', randomUUID()));
    }
    await expectServerError(recordStatus(false, 1), 'token_refused');
  });
});
