import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createFakeServices, TEST_NOW } from '../../../../dev/fakes/createFakeServices';
import { createDemoLibrary } from '../../../../dev/sampleData/createDemoLibrary';
import {
  createBackupZip,
  getPortableRecords,
  readPhotoFile,
  restoreFromZip,
  storeLibrary,
} from '../../../../dev/testing/backups';
import { launchApp, relaunchApp } from '../../../../dev/testing/launchApp';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { libraryArbitrary } from './libraryArbitrary';

function readFixture(fileName: string): Buffer {
  return readFileSync(path.join(__dirname, 'fixtures', fileName));
}

function launchAppInLocale(languageTag: string, timeZone: string) {
  setTimeZone(timeZone);
  const services = createFakeServices();
  services.device.localeSettings.languageTags = [languageTag];
  return launchApp(services);
}

it('round-trips any library with its photos and unknown fields', async () => {
  await fc.assert(
    fc.asyncProperty(libraryArbitrary, async library => {
      const sourceApp = await launchApp();
      await storeLibrary(sourceApp, library);
      const expectedRecords = getPortableRecords(sourceApp);
      const restoredApp = await launchApp();

      await restoreFromZip(restoredApp, await createBackupZip(sourceApp));

      const relaunchedApp = await relaunchApp(restoredApp);
      expect(getPortableRecords(relaunchedApp)).toEqual(expectedRecords);
      for (const { id } of expectedRecords.filter(record => 'localUri' in record)) {
        expect(await readPhotoFile(relaunchedApp, id)).toBe(id);
      }
    }),
    { seed: 6, numRuns: 25 },
  );
});

it('restores identical records under another locale and time zone', async () => {
  const sourceApp = await launchAppInLocale('de-DE', 'Pacific/Kiritimati');
  await storeLibrary(sourceApp, createDemoLibrary(TEST_NOW));
  const zip = await createBackupZip(sourceApp);
  const targetApp = await launchAppInLocale('ar-EG', 'America/Los_Angeles');

  await restoreFromZip(targetApp, zip);

  expect(getPortableRecords(targetApp)).toEqual(getPortableRecords(sourceApp));
});

// Users keep old backups, so later releases must pass this test without changing its fixtures.
it('restores every record and photo of a version 1 backup', async () => {
  const app = await launchApp();

  const result = await restoreFromZip(app, readFixture('backup-v1.zip'));

  expect(getPortableRecords(app)).toMatchObject(
    JSON.parse(readFixture('backup-v1.records.json').toString()) as object[],
  );
  expect(result).toMatchObject({ photoFileCount: 2, unavailablePhotoCount: 0 });
});
