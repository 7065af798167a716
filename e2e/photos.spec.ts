import type { Page } from '@playwright/test';
import { dragMouse, pinchTouchscreen } from './support/gestures';
import {
  chooseFromLibrary,
  createDatedJpeg,
  createJpeg,
  getCardImage,
  openPhotos,
  saveDatedFile,
  takePhoto,
  type ImageFile,
} from './support/photos';
import { expect, reloadApp, test } from './support/test';

const NOW = '2027-03-18T10:00:00+01:00';
/** The demo library's Monstera started on February 21 and has no photo. */
const MONSTERA_DAY_NUMBER = 26;

/** An APP1 segment with one big-endian TIFF entry: tag 0x0112 (orientation) is 6. */
const EXIF_ORIENTATION_6 = Buffer.from(
  'ffe10022' +
    '457869660000' +
    '4d4d002a00000008' +
    '0001' +
    '011200030000000100060000' +
    '00000000',
  'hex',
);

function addExifOrientation(file: ImageFile): ImageFile {
  const [startMarker, segments] = [file.buffer.subarray(0, 2), file.buffer.subarray(2)];
  return { ...file, buffer: Buffer.concat([startMarker, EXIF_ORIENTATION_6, segments]) };
}

/** Reads the stored file behind the only card of the timeline. */
function inspectStoredPhoto(page: Page) {
  const image = page.getByRole('button', { name: /^Open photo/ }).locator('img');
  return image.evaluate(async ({ src }: HTMLImageElement) => {
    const blob = await (await fetch(src)).blob();
    const bitmap = await createImageBitmap(blob);
    const { width, height } = bitmap;
    const context = new OffscreenCanvas(width, height).getContext('2d');
    context?.drawImage(bitmap, 0, 0);
    const [red = 0] = context?.getImageData(width - 10, 10, 1, 1).data ?? [];
    const hasExif = (await blob.text()).includes('Exif');
    return { type: blob.type, width, height, isTopRightRed: red > 200, hasExif };
  });
}

test.beforeEach(({ openApp }) => openApp({ sample: 'demo', now: NOW }));

test('adds a progress photo in three taps from Home, and keeps it after a reload', async ({
  page,
}) => {
  await page.getByRole('button', { name: /^Monstera/ }).click();
  await page.getByRole('button', { name: 'Photo', exact: true }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
  await expect(page.getByText('Photo added')).toBeVisible();

  await reloadApp(page);
  await openPhotos(page, 'Monstera');
  await expect(getCardImage(page, MONSTERA_DAY_NUMBER)).toBeAttached();
});

test('stores a 4000×3000 photo with EXIF orientation 6 upright at 1536×2048', async ({ page }) => {
  await openPhotos(page, 'Monstera');
  const filePath = await saveDatedFile(addExifOrientation(await createJpeg(page, 4000, 3000)), NOW);
  await chooseFromLibrary(page, [filePath]);

  // A quarter turn clockwise moves the red left half to the top.
  expect(await inspectStoredPhoto(page)).toEqual({
    type: 'image/jpeg',
    width: 1536,
    height: 2048,
    isTopRightRed: true,
    hasExif: false,
  });
});

test('scrolls the timeline to a photo that was just added', async ({ page }) => {
  await openPhotos(page, 'Golden pothos');
  await takePhoto(page);
  await expect(page.getByText(/^Day 18 ·/)).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('radio', { name: /Day 18/ })).toBeChecked();
});

test('keeps the snackbar above the caption and the buttons of the timeline', async ({ page }) => {
  await openPhotos(page, 'Golden pothos');
  await takePhoto(page);

  const undoBox = await page.getByRole('button', { name: 'Undo' }).boundingBox();
  const menuBox = await page.getByRole('button', { name: /^Photo options: Day 18/ }).boundingBox();
  expect(undoBox && undoBox.y + undoBox.height).toBeLessThan(menuBox?.y ?? 0);
});

test('scrolls the timeline to a library photo at the date when it was taken', async ({ page }) => {
  await openPhotos(page, 'Golden pothos');
  await chooseFromLibrary(page, [await createDatedJpeg(page, '2027-03-05T14:00:00+01:00')]);
  await expect(page.getByText(/^Day 5 · Mar 5/)).toBeInViewport({ ratio: 1 });
});

test('selects the thumbnail of the photo that the timeline is scrolled to', async ({ page }) => {
  await openPhotos(page, 'Golden pothos');
  await page.getByRole('button', { name: /^Open photo: Day 1 / }).hover();
  await page.mouse.wheel(350, 0);
  await expect(page.getByRole('radio', { name: /Day 4/ })).toBeChecked();
});

test.describe('the viewer', () => {
  test.use({ hasTouch: true });

  function getFirstImage(page: Page) {
    return page.getByTestId('photo-pager').locator('img').first();
  }

  test.beforeEach(async ({ page }) => {
    await openPhotos(page, 'Golden pothos');
    await page.getByRole('button', { name: /^Open photo: Day 1 / }).click();
    await expect(getFirstImage(page)).toBeAttached();
  });

  test('swipes to the next photo', async ({ page }) => {
    await dragMouse(page, [360, 420], [30, 420]);
    await expect(page.getByText('2 of 5')).toBeVisible();
  });

  test('swipes to the next photo after one was deleted', async ({ page }) => {
    await page.getByRole('button', { name: /^Photo options/ }).click();
    await page.getByRole('button', { name: 'Delete photo' }).click();
    await expect(page.getByText('1 of 4')).toBeVisible();
    await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);

    await dragMouse(page, [360, 420], [30, 420]);
    await expect(page.getByText('2 of 4')).toBeVisible();
  });

  test('closes on a drag down', async ({ page }) => {
    await dragMouse(page, [195, 300], [195, 600]);
    await expect(page.getByRole('tab', { name: 'Photos' })).toBeVisible();
  });

  test('zooms on a two-finger pinch', async ({ page }) => {
    await pinchTouchscreen(page, [195, 420], 60, 300);
    // The photo is 390 points wide before the pinch.
    await expect
      .poll(async () => (await getFirstImage(page).boundingBox())?.width)
      .toBeGreaterThan(2 * 390);
  });
});

test('drags the divider between the compared photos', async ({ page }) => {
  await openPhotos(page, 'Golden pothos');
  await page.getByRole('button', { name: 'Compare' }).click();
  await expect(page.getByRole('slider').locator('img')).toHaveCount(2);

  // The photo is 358 points wide and starts at 16.
  await dragMouse(page, [195, 350], [16 + 358 / 4, 350]);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '25');
});

test('downloads a mirrored photo on a second device that has only its record', async ({
  context,
  openApp,
}) => {
  // With sync on, the first device mirrors the demo photos.
  await openApp({ sync: 'memory' });
  const secondPage = await context.newPage();
  await openApp({ device: 'b', sample: 'demo', now: NOW }, secondPage);
  await secondPage.evaluate(() => window.preview.services.mediaStore.removeAll());
  await reloadApp(secondPage);
  await openPhotos(secondPage, 'Golden pothos');
  await expect(secondPage.getByText('This photo is on another device').first()).toBeVisible();

  await openApp({ device: 'b', sync: 'memory' }, secondPage);
  await openPhotos(secondPage, 'Golden pothos');
  await expect(getCardImage(secondPage, 1)).toBeAttached();
});
