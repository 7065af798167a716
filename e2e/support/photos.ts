import { test, type Locator, type Page } from '@playwright/test';
import { utimes, writeFile } from 'node:fs/promises';

export interface ImageFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Opens a cutting from Home, and then its Photos segment. */
export async function openPhotos(page: Page, parentPlant: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${parentPlant}`) }).click();
  await page.getByRole('tab', { name: 'Photos' }).click();
}

/** Returns the image of the timeline's card for day `dayNumber`. */
export function getCardImage(page: Page, dayNumber: number): Locator {
  return page.getByRole('button', { name: `Open photo: Day ${dayNumber} ·` }).locator('img');
}

export async function takePhoto(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  await page.getByRole('button', { name: 'Take photo' }).click();
}

export async function chooseFromLibrary(page: Page, files: ImageFile[] | string[]): Promise<void> {
  await page.getByRole('button', { name: 'Add photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from library' }).click();
  await (await fileChooser).setFiles(files);
}

/** Returns a JPEG whose left half is red and whose right half is blue. */
export async function createJpeg(page: Page, width: number, height: number): Promise<ImageFile> {
  const dataUrl = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d') as CanvasRenderingContext2D;
      context.fillStyle = 'red';
      context.fillRect(0, 0, size.width, size.height);
      context.fillStyle = 'blue';
      context.fillRect(size.width / 2, 0, size.width, size.height);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Returns the path of a copy of `file` that the preview's library reports as taken at `takenAt`. */
export async function saveDatedFile(file: ImageFile, takenAt: string): Promise<string> {
  const filePath = test.info().outputPath(`${Date.parse(takenAt)}.jpg`);
  await writeFile(filePath, file.buffer);
  await utimes(filePath, new Date(takenAt), new Date(takenAt));
  return filePath;
}

export async function createDatedJpeg(page: Page, takenAt: string): Promise<string> {
  return saveDatedFile(await createJpeg(page, 300, 400), takenAt);
}
