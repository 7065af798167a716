import { screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { addCutting, addCuttings, unlockApp } from '../../../../dev/testing/cuttings';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { renderApp } from '../../../../dev/testing/renderApp';

const BUY_LABEL = 'Buy for $9.99';
const COUNTER_TEXT = /^\d+\/5 active$/;
const THANK_YOU_TEXT = 'Unlimited cuttings unlocked. Thank you!';
const STORE_ERROR = new Error('The store is unreachable');

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

async function openUpgradeSheet(): Promise<void> {
  renderApp(app);
  await pressButton(COUNTER_TEXT);
}

async function waitForSheetToClose(): Promise<void> {
  await waitFor(() => expect(screen.queryByText('Room for every cutting')).toBeNull());
}

it('acceptance check 10: a purchase removes the counter and allows a sixth cutting', async () => {
  await addCuttings(app, 5);
  await openUpgradeSheet();

  await pressButton(BUY_LABEL);
  await waitForSheetToClose();

  expect(screen.queryByText(COUNTER_TEXT)).toBeNull();
  await addCutting(app, { parentPlant: 'Sixth' });
  expect(await screen.findByText('Sixth')).toBeOnTheScreen();
});

it('acceptance check 10: Restore returns the unlock after a reinstall', async () => {
  await unlockApp(app);
  const { billing } = app.services;
  // An unreachable store at launch leaves the unlock to Restore.
  billing.faults.error = STORE_ERROR;
  app = await launchApp({ ...createFakeServices(), billing });
  await openUpgradeSheet();
  billing.faults.error = null;

  await pressButton('Restore purchase');
  await waitForSheetToClose();

  expect(screen.getByText('Purchase restored. Thank you!')).toBeOnTheScreen();
  expect(screen.queryByText(COUNTER_TEXT)).toBeNull();
});

it.each([
  [4, /^The free version holds 5 active cuttings/],
  [5, /^You have 5 on the go, the most the free version holds/],
  [6, /^You have 6 on the go, and they all keep working/],
])('describes the limit when %i cuttings are active', async (activeCount, expectedText) => {
  await unlockApp(app);
  await addCuttings(app, activeCount);
  app.services.billing.refundPurchase();

  await openUpgradeSheet();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('disables buying while the price loads', async () => {
  app.services.billing.faults.pauseCalls();

  await openUpgradeSheet();

  expect(await screen.findByRole('button', { name: 'Getting the price…' })).toBeDisabled();
});

it('shows the price after a retry of a failed request', async () => {
  app.services.billing.faults.error = STORE_ERROR;
  await openUpgradeSheet();
  await screen.findByText(/^Couldn’t get the price/);
  app.services.billing.faults.error = null;

  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

it('disables Buy and Restore during a purchase', async () => {
  await openUpgradeSheet();
  await screen.findByRole('button', { name: BUY_LABEL });
  app.services.billing.faults.pauseCalls();

  await pressButton(BUY_LABEL);

  expect(await screen.findByRole('button', { name: 'Waiting for the store…' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

it.each([
  ['pending', /waiting for approval/],
  ['cancelled', /^Purchase canceled/],
  ['failed', /couldn’t complete the purchase/],
] as const)('stays open and explains a %s purchase', async (buyResult, expectedText) => {
  app.services.billing.buyResult = buyResult;
  await openUpgradeSheet();

  await pressButton(BUY_LABEL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('closes with thanks when a pending purchase is approved', async () => {
  app.services.billing.buyResult = 'pending';
  await openUpgradeSheet();
  await pressButton(BUY_LABEL);
  await screen.findByText(/waiting for approval/);

  app.services.billing.approvePendingPurchase();
  await waitForSheetToClose();

  expect(screen.getByText(THANK_YOU_TEXT)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openUpgradeSheet();

  await pressButton('Restore purchase');

  expect(await screen.findByText(/^No purchase was found/)).toBeOnTheScreen();
});

describe('in Settings', () => {
  beforeEach(async () => {
    renderApp(app);
    await pressTab('Settings');
  });

  it('shows the unlock after a purchase', async () => {
    await pressButton('Unlock unlimited cuttings');
    await pressButton(BUY_LABEL);

    expect(await screen.findByText('Unlocked for good. Thank you!')).toBeOnTheScreen();
  });

  it('says when Restore cannot reach the store', async () => {
    app.services.billing.faults.error = STORE_ERROR;

    await pressButton('Restore purchase');

    expect(await screen.findByText(/^Couldn’t reach the store/)).toBeOnTheScreen();
  });
});
