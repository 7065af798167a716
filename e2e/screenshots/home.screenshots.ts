import { expect, test } from '../support/test';

const LONG_NAME = 'Philodendron hederaceum var. oxycardium Brasil, variegated 2';

test('home grid, list and Undo', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await expect(page.getByRole('button', { name: /^Golden pothos/ })).toBeVisible();
  await captureScreenshot('home-grid');

  await page.getByRole('button', { name: 'Show as list' }).click();
  await captureScreenshot('home-list');

  await page.getByRole('button', { name: 'Show as grid' }).click();
  await page.getByRole('button', { name: /^Done/ }).first().click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await captureScreenshot('home-undo');
});

test('home search', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('searchbox').fill('pothos');
  await captureScreenshot('home-search');

  await page.getByRole('button', { name: 'Method: Any method' }).click();
  await captureScreenshot('home-filter-sheet');

  await page.getByRole('radio', { name: 'Perlite' }).click();
  await expect(page.getByText('No cuttings match')).toBeVisible();
  await captureScreenshot('home-no-results');
});

test('home with long names', async ({ page, openApp, captureScreenshot }) => {
  await openApp({ sample: 'demo' });
  await expect(page.getByRole('button', { name: /^Golden pothos/ })).toBeVisible();
  await page.evaluate(name => {
    const { store } = window.preview;
    const details = { parentPlant: name, label: name, method: 'air_layer', stage: 6 };
    const aggregates = store.getState().library.aggregates.slice(0, 1);
    store.dispatch({
      type: 'library/aggregatesStored',
      payload: aggregates.map(item => ({ ...item, cutting: { ...item.cutting, ...details } })),
    });
  }, LONG_NAME);
  await captureScreenshot('home-long-names-grid');

  await page.getByRole('button', { name: 'Show as list' }).click();
  await captureScreenshot('home-long-names-list');
});
