import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { launchApp, relaunchApp } from '../../../dev/testing/launchApp';
import { createExportUri } from '../../store/backup/temporaryFiles';

it('removes the previous launch’s export file', async () => {
  const app = await launchApp();
  const exportUri = await app.store.dispatch(createExportUri('backup.zip'));
  await app.services.fileSystem.writeText(exportUri, 'content');
  expect(existsSync(fileURLToPath(exportUri))).toBe(true);

  await relaunchApp(app);

  expect(existsSync(fileURLToPath(exportUri))).toBe(false);
});
