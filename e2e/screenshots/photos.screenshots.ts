import { applyLongNames } from '../support/longNames';
import {
  chooseFromLibrary,
  createDatedJpeg,
  createJpeg,
  openPhotos,
  getCardImage,
  takePhoto,
} from '../support/photos';
import { expect, reloadApp, test } from '../support/test';

const NOW = '2027-03-18T10:00:00+01:00';

test.beforeEach(({ openApp }) => openApp({ sample: 'demo', now: NOW }));

test('timeline and its sheets', async ({ page, captureScreenshot }) => {
  await openPhotos(page, 'Golden pothos');
  await page.getByRole('radio', { name: /Day 12/ }).click();
  await expect(getCardImage(page, 12)).toBeAttached();
  await captureScreenshot('photos-timeline');

  await page.getByRole('button', { name: /^Photo options: Day 12/ }).click();
  await captureScreenshot('photos-menu');

  await page.getByRole('button', { name: 'Set as cover' }).click();
  await captureScreenshot('photos-cover');

  await page.getByRole('button', { name: /^Photo options: Day 12/ }).click();
  await page.getByRole('button', { name: 'Change date' }).click();
  await captureScreenshot('photos-date');
});

test('viewer, comparison and time-lapse', async ({ page, captureScreenshot }) => {
  await openPhotos(page, 'Golden pothos');
  await page.getByRole('button', { name: /^Open photo: Day 1 / }).click();
  await page.getByRole('button', { name: 'Next photo' }).click();
  await captureScreenshot('photos-viewer');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Compare' }).click();
  await captureScreenshot('photos-compare');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Time-lapse' }).click();
  await expect(page.getByText('5 of 5')).toBeVisible();
  await captureScreenshot('photos-time-lapse');
});

test('long names and a deletion in the viewer', async ({ page, captureScreenshot }) => {
  await openPhotos(page, 'Golden pothos');
  await applyLongNames(page);
  await captureScreenshot('photos-long-names');

  await page.getByRole('button', { name: 'Compare' }).click();
  await captureScreenshot('photos-compare-long-names');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Open photo: Day 1 / }).click();
  await page.getByRole('button', { name: /^Photo options/ }).click();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await captureScreenshot('photos-viewer-deleted');
});

test('first photo', async ({ page, captureScreenshot }) => {
  await openPhotos(page, 'Monstera');
  await captureScreenshot('photos-empty');

  await page.getByRole('button', { name: 'Add photo' }).click();
  await captureScreenshot('photos-source');

  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(getCardImage(page, 26)).toBeAttached();
  await captureScreenshot('photos-single');
});

test('progress', async ({ page, captureScreenshot }) => {
  await openPhotos(page, 'Golden pothos');
  await page.evaluate(() => void window.preview.services.mediaStore.faults.pauseCalls());
  const file = await createJpeg(page, 300, 400);
  await chooseFromLibrary(page, [file, file, file]);
  await captureScreenshot('photos-progress');
});

test('start date offer', async ({ page, captureScreenshot }) => {
  await openPhotos(page, 'Golden pothos');
  await chooseFromLibrary(page, [await createDatedJpeg(page, '2027-02-20T10:00:00+01:00')]);
  await expect(page.getByRole('dialog', { name: 'Move the start date?' })).toBeVisible();
  await captureScreenshot('photos-start-date');
});

test('missing files and a denied camera', async ({ page, captureScreenshot }) => {
  await page.evaluate(() => window.preview.services.mediaStore.removeAll());
  await reloadApp(page);
  await openPhotos(page, 'Golden pothos');
  await captureScreenshot('photos-missing');

  await page.evaluate(() => {
    window.preview.services.photoPicker.isPermissionDenied = true;
  });
  await takePhoto(page);
  await captureScreenshot('photos-denied');
});
