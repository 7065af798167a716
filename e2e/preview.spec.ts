import { expect, reloadApp, test } from './support/test';

test('keeps the clock offset across a reload', async ({ page, openApp }) => {
  await openApp({ now: '2030-05-01T10:00:00Z' });
  await page.evaluate(() => window.preview.services.clock.advanceDays(2));

  await reloadApp(page);

  const now = await page.evaluate(() => window.preview.services.clock.getNow());
  expect(new Date(now).toISOString()).toMatch(/^2030-05-03T10:0/);
});

test('gives each device its own storage', async ({ page, openApp }) => {
  const readValue = () => page.evaluate(() => window.preview.services.storage.multiGet(['key']));
  await openApp({ device: 'a' });
  await page.evaluate(() => window.preview.services.storage.multiSet([['key', 'value']]));

  await openApp({ device: 'b' });
  expect(await readValue()).toEqual([['key', null]]);

  await openApp({ device: 'a' });
  expect(await readValue()).toEqual([['key', 'value']]);
});

test('changes the device id but keeps the purchase on a reinstall', async ({ page, openApp }) => {
  const getDeviceId = () => page.evaluate(() => window.preview.services.device.getDeviceId());
  await openApp();
  const previousDeviceId = await getDeviceId();
  await page.evaluate(() => window.preview.services.billing.buy());

  await page.evaluate(() => window.preview.uninstallApp());
  await reloadApp(page);

  expect(await getDeviceId()).not.toBe(previousDeviceId);
  expect(await page.evaluate(() => window.preview.services.billing.ownership.status)).toBe('owned');
});

test.describe('at desktop width', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('moves the clock of the framed app from the control panel', async ({ page, openApp }) => {
    await openApp({ frame: 'auto', now: '2030-05-01T10:00:00Z' });

    await page.getByRole('button', { name: '+1 week' }).click();

    await expect(page.getByRole('region', { name: 'Clock' })).toContainText('8 May 2030');
    await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Home' })).toBeVisible();
  });
});
