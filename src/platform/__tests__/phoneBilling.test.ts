import { Platform } from 'react-native';
import { UNLOCK_PRODUCT_ID } from '../../domain/product';
import type { Purchase } from '../../services/Billing';
import { phoneBilling } from '../phoneBilling';
import NativeBilling, { type StoreTransaction } from '../specs/NativeBilling';
import { createNativeEmitter } from './createNativeEmitter';

jest.mock('../specs/NativeBilling', () => ({
  getPrice: jest.fn(),
  purchaseProduct: jest.fn(),
  getTransactions: jest.fn(),
  syncTransactions: jest.fn(),
  finishTransaction: jest.fn(),
  startObserving: jest.fn(),
  onTransactionUpdated: jest.fn(),
}));

const nativeBilling = jest.mocked(NativeBilling);
const storeError = new Error('The store is unreachable');
const purchase: Purchase = {
  store: 'app_store',
  productId: UNLOCK_PRODUCT_ID,
  purchaseToken: 'token',
};

function createTransaction(state: StoreTransaction['state']): StoreTransaction {
  return { productId: UNLOCK_PRODUCT_ID, purchaseToken: 'token', state };
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
});

describe('getPrice', () => {
  it('returns the formatted price of the unlock product', async () => {
    nativeBilling.getPrice.mockResolvedValue('9,99 €');
    await expect(phoneBilling.getPrice()).resolves.toBe('9,99 €');
    expect(nativeBilling.getPrice).toHaveBeenCalledWith(UNLOCK_PRODUCT_ID);
  });

  it('rejects when the store fails', async () => {
    nativeBilling.getPrice.mockRejectedValue(storeError);
    await expect(phoneBilling.getPrice()).rejects.toBe(storeError);
  });
});

describe('buy', () => {
  function completePurchaseFlow(...transactions: StoreTransaction[]) {
    nativeBilling.purchaseProduct.mockResolvedValue({ outcome: 'completed', transactions });
  }

  it.each([
    ['ios', 'app_store'],
    ['android', 'play_store'],
  ] as const)('returns a purchase on %s with the store %s', async (platform, store) => {
    jest.replaceProperty(Platform, 'OS', platform);
    completePurchaseFlow(createTransaction('purchased'));
    await expect(phoneBilling.buy()).resolves.toEqual({
      status: 'purchased',
      purchase: { ...purchase, store },
    });
  });

  it('leaves the transaction unfinished', async () => {
    completePurchaseFlow(createTransaction('purchased'));
    await phoneBilling.buy();
    expect(nativeBilling.finishTransaction).not.toHaveBeenCalled();
  });

  it.each(['pending', 'cancelled'] as const)('returns the outcome %s', async outcome => {
    nativeBilling.purchaseProduct.mockResolvedValue({ outcome, transactions: [] });
    await expect(phoneBilling.buy()).resolves.toEqual({ status: outcome });
  });

  it('returns pending when the flow completes with an unpaid Play purchase', async () => {
    completePurchaseFlow(createTransaction('pending'));
    await expect(phoneBilling.buy()).resolves.toEqual({ status: 'pending' });
  });

  it.each(['unverified', 'revoked'] as const)('rejects a transaction that is %s', async state => {
    completePurchaseFlow(createTransaction(state));
    await expect(phoneBilling.buy()).rejects.toThrow('no verified transaction');
  });

  it.each([
    ['purchased', { status: 'purchased', purchase }],
    ['pending', { status: 'pending' }],
  ] as const)('returns the existing %s transaction when already owned', async (state, expected) => {
    nativeBilling.purchaseProduct.mockResolvedValue({ outcome: 'already_owned', transactions: [] });
    nativeBilling.getTransactions.mockResolvedValue([createTransaction(state)]);
    await expect(phoneBilling.buy()).resolves.toEqual(expected);
  });

  it('rejects when the store fails', async () => {
    nativeBilling.purchaseProduct.mockRejectedValue(storeError);
    await expect(phoneBilling.buy()).rejects.toBe(storeError);
  });
});

describe('getOwnership', () => {
  it.each([
    [[], { status: 'not_owned' }],
    [['pending'], { status: 'not_owned' }],
    [['purchased'], { status: 'owned', purchase }],
    [['revoked'], { status: 'refunded', purchase }],
    [['pending', 'purchased'], { status: 'owned', purchase }],
  ] as const)('maps the transaction states %j to %j', async (states, expected) => {
    nativeBilling.getTransactions.mockResolvedValue(states.map(createTransaction));
    await expect(phoneBilling.getOwnership()).resolves.toEqual(expected);
  });

  it('does not call the prompting syncTransactions', async () => {
    nativeBilling.getTransactions.mockResolvedValue([]);
    await phoneBilling.getOwnership();
    expect(nativeBilling.syncTransactions).not.toHaveBeenCalled();
  });

  it('rejects an unverified transaction instead of reporting not_owned', async () => {
    nativeBilling.getTransactions.mockResolvedValue([createTransaction('unverified')]);
    await expect(phoneBilling.getOwnership()).rejects.toThrow('failed StoreKit verification');
  });

  it('rejects when the store fails', async () => {
    nativeBilling.getTransactions.mockRejectedValue(storeError);
    await expect(phoneBilling.getOwnership()).rejects.toBe(storeError);
  });
});

describe('restore', () => {
  it('returns the ownership that the sync with the store produced', async () => {
    nativeBilling.getTransactions.mockResolvedValue([]);
    nativeBilling.syncTransactions.mockImplementation(async () => {
      nativeBilling.getTransactions.mockResolvedValue([createTransaction('purchased')]);
    });
    await expect(phoneBilling.restore()).resolves.toEqual({ status: 'owned', purchase });
  });

  it('rejects when the sync fails', async () => {
    nativeBilling.syncTransactions.mockRejectedValue(storeError);
    await expect(phoneBilling.restore()).rejects.toBe(storeError);
  });
});

describe('finishPurchase', () => {
  it('passes the product id and token to the store', async () => {
    await phoneBilling.finishPurchase(purchase);
    expect(nativeBilling.finishTransaction).toHaveBeenCalledWith(UNLOCK_PRODUCT_ID, 'token');
  });

  it('rejects when the store fails', async () => {
    nativeBilling.finishTransaction.mockRejectedValue(storeError);
    await expect(phoneBilling.finishPurchase(purchase)).rejects.toBe(storeError);
  });
});

describe('subscribeToPurchases', () => {
  function subscribeListener() {
    const emitter = createNativeEmitter<StoreTransaction>();
    nativeBilling.onTransactionUpdated.mockImplementation(emitter.subscribe);
    const listener = jest.fn();
    return { emitter, listener, unsubscribe: phoneBilling.subscribeToPurchases(listener) };
  }

  it('starts the native observer', () => {
    subscribeListener();
    expect(nativeBilling.startObserving).toHaveBeenCalled();
  });

  it.each([
    ['purchased', 'owned'],
    ['revoked', 'refunded'],
  ] as const)('reports a %s transaction as %s', (state, status) => {
    const { emitter, listener } = subscribeListener();
    emitter.emit(createTransaction(state));
    expect(listener.mock.calls).toEqual([[{ status, purchase }]]);
  });

  it.each(['pending', 'unverified'] as const)('ignores a transaction that is %s', state => {
    const { emitter, listener } = subscribeListener();
    emitter.emit(createTransaction(state));
    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a transaction for another product', () => {
    const { emitter, listener } = subscribeListener();
    emitter.emit({ ...createTransaction('purchased'), productId: 'com.snipling.other' });
    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribing', () => {
    const { emitter, listener, unsubscribe } = subscribeListener();
    unsubscribe();
    emitter.emit(createTransaction('purchased'));
    expect(listener).not.toHaveBeenCalled();
  });
});
