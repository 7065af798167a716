import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { unlockApp } from '../../../../dev/testing/cuttings';
import {
  launchApp,
  relaunchApp,
  startTestApp,
  type TestApp,
} from '../../../../dev/testing/launchApp';
import { updateDocument } from '../../documents/documentThunks';
import { upgradeSheetOpened } from '../../feedback/feedbackSlice';
import { waitForLibrary } from '../../library/waitForLibrary';
import { yieldToEventLoop } from '../../yieldToEventLoop';
import { selectIsUnlocked } from '../purchaseSelectors';
import { buyUnlock, refreshOwnership, restorePurchase } from '../purchaseThunks';

const STORE_ERROR = new Error('The store is unreachable');

/** The fakes settle in microtasks, so one turn of the event loop completes the watcher's work. */
async function isUnlocked({ store }: TestApp): Promise<boolean> {
  await yieldToEventLoop();
  return selectIsUnlocked(store.getState());
}

async function launchUnlockedApp(): Promise<TestApp> {
  const app = await launchApp();
  await unlockApp(app);
  return app;
}

describe('buyUnlock', () => {
  it('keeps the unlock across a launch without the store', async () => {
    const app = await launchApp();
    await app.store.dispatch(buyUnlock());

    app.services.billing.faults.error = STORE_ERROR;

    expect(await isUnlocked(await relaunchApp(app))).toBe(true);
  });

  it.each([
    ['pending', 'pending'],
    ['cancelled', 'cancelled'],
    ['failed', 'purchase_failed'],
  ] as const)('changes nothing when the purchase is %s', async (buyResult, expectedResult) => {
    const { store, services } = await launchApp();
    const { entitlement } = store.getState().documents;
    services.billing.buyResult = buyResult;

    expect(await store.dispatch(buyUnlock())).toBe(expectedResult);
    expect(store.getState().documents.entitlement).toBe(entitlement);
  });

  it('finishes the purchase only after the unlock is stored', async () => {
    const { store, services } = await launchApp();
    const resumeWrites = services.storage.writeFaults.pauseCalls();
    const purchase = store.dispatch(buyUnlock());
    await yieldToEventLoop();
    expect(services.billing.finishedPurchases).toHaveLength(0);

    resumeWrites();
    await purchase;
    await yieldToEventLoop();

    expect(services.billing.finishedPurchases).toHaveLength(1);
  });

  it('leaves the purchase unfinished when the unlock cannot be stored', async () => {
    const { store, services } = await launchApp();
    services.storage.writeFaults.error = new Error('Disk full');

    expect(await store.dispatch(buyUnlock())).toBe('save_failed');
    await yieldToEventLoop();
    expect(services.billing.finishedPurchases).toHaveLength(0);
  });

  it('retries a failed finishPurchase at the next launch', async () => {
    const app = await launchApp();
    jest.spyOn(app.services.billing, 'finishPurchase').mockRejectedValueOnce(STORE_ERROR);
    await app.store.dispatch(buyUnlock());

    await relaunchApp(app);
    await yieldToEventLoop();

    expect(app.services.billing.finishedPurchases).toHaveLength(1);
  });
});

describe('restorePurchase', () => {
  it('unlocks when the store account owns the purchase', async () => {
    const app = await launchApp();
    await app.services.billing.buy();

    expect(await app.store.dispatch(restorePurchase())).toBe('restored');
    expect(await isUnlocked(app)).toBe(true);
  });

  it('keeps the unlock when the store is unreachable', async () => {
    const app = await launchUnlockedApp();
    app.services.billing.faults.error = STORE_ERROR;

    expect(await app.store.dispatch(restorePurchase())).toBe('restore_failed');
    expect(await isUnlocked(app)).toBe(true);
  });
});

describe('watchPurchases', () => {
  it('unlocks at launch after a reinstall', async () => {
    const services = createFakeServices();
    await services.billing.buy();

    expect(await isUnlocked(await launchApp(services))).toBe(true);
  });

  it('unlocks on resume after a purchase made outside the app', async () => {
    const app = await launchApp();
    await app.services.billing.buy();

    app.services.device.emitResume();

    expect(await isUnlocked(app)).toBe(true);
  });

  it('applies a purchase that the store reports before the library is open', async () => {
    const services = createFakeServices();
    services.billing.faults.error = STORE_ERROR;
    const app = startTestApp(services);

    services.billing.approvePendingPurchase();
    await app.store.dispatch(waitForLibrary());

    expect(await isUnlocked(app)).toBe(true);
  });

  it('locks after a refund, even when the server still reports the unlock', async () => {
    const app = await launchUnlockedApp();
    await app.store.dispatch(updateDocument('syncMeta', { isUnlockedByServer: true }));

    app.services.billing.refundPurchase();

    expect(await isUnlocked(app)).toBe(false);
  });

  it('closes the Upgrade sheet when the server reports the unlock', async () => {
    const { store } = await launchApp();
    store.dispatch(upgradeSheetOpened());

    await store.dispatch(updateDocument('syncMeta', { isUnlockedByServer: true }));

    expect(store.getState().feedback.isUpgradeSheetOpen).toBe(false);
  });

  it('does not show the purchase notice again at a later launch', async () => {
    const { store } = await relaunchApp(await launchUnlockedApp());
    await yieldToEventLoop();

    expect(store.getState().feedback.notice).toBeNull();
  });
});

describe('refreshOwnership', () => {
  it('clears the unlock and keeps the receipt when the store answers not_owned', async () => {
    const { store, services } = await launchUnlockedApp();
    const { purchase } = store.getState().documents.entitlement;
    services.billing.ownership = { status: 'not_owned' };

    await store.dispatch(refreshOwnership());

    expect(store.getState().documents.entitlement).toMatchObject({ status: 'not_owned', purchase });
  });

  it('keeps a refund that the store no longer lists', async () => {
    const { store, services } = await launchUnlockedApp();
    services.billing.refundPurchase();
    await yieldToEventLoop();
    services.billing.ownership = { status: 'not_owned' };

    await store.dispatch(refreshOwnership());

    expect(store.getState().documents.entitlement.status).toBe('refunded');
  });

  /** Starts a read that resolves with the store's present answer once the result is called. */
  function startSlowRead({ store, services: { billing } }: TestApp) {
    const { ownership } = billing;
    let resolveRead = () => {};
    jest.spyOn(billing, 'getOwnership').mockReturnValueOnce(
      new Promise(resolve => {
        resolveRead = () => resolve(ownership);
      }),
    );
    void store.dispatch(refreshOwnership());
    return resolveRead;
  }

  it('ignores a not_owned answer whose read began before a purchase', async () => {
    const app = await launchApp();
    const resolveRead = startSlowRead(app);
    await app.store.dispatch(buyUnlock());

    resolveRead();

    expect(await isUnlocked(app)).toBe(true);
  });

  it('ignores an owned answer whose read began before a refund', async () => {
    const app = await launchUnlockedApp();
    const resolveRead = startSlowRead(app);
    app.services.billing.refundPurchase();
    await yieldToEventLoop();

    resolveRead();

    expect(await isUnlocked(app)).toBe(false);
  });
});
