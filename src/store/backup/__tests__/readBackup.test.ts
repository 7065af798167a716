import { strToU8, unzipSync, zipSync } from 'fflate';
import { TEST_NOW } from '../../../../dev/fakes/createFakeServices';
import { generateLibrary } from '../../../../dev/sampleData/generateLibrary';
import {
  addZipFiles,
  createBackupZip,
  editZipJson,
  getPortableRecords,
  restoreFromZip,
  storeLibrary,
} from '../../../../dev/testing/backups';
import { addCutting } from '../../../../dev/testing/cuttings';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import type { BackupErrorReason } from '../../../domain/backupError';
import { BACKUP_LIMITS } from '../../../domain/backupFormat';
import type { RecordFile } from '../../../domain/backupRecords';
import type { ArchiveEntry } from '../../../services/Archiver';

const RECORD_PATH = 'records/0001.json';

let zip: Uint8Array;
let sourceRecords: ReturnType<typeof getPortableRecords>;
let app: TestApp;

beforeEach(async () => {
  const sourceApp = await launchApp();
  const size = { activeCount: 1, archivedCount: 1, eventCount: 4, photoCount: 1 };
  await storeLibrary(sourceApp, generateLibrary(size, 1, TEST_NOW));
  zip = await createBackupZip(sourceApp);
  sourceRecords = getPortableRecords(sourceApp);
  app = await launchApp();
});

function editRecords(editFile: (file: RecordFile) => unknown): Uint8Array {
  return editZipJson(zip, RECORD_PATH, editFile);
}

function setEventFields(fields: object): Uint8Array {
  return editRecords(({ events }) => Object.assign(events.at(-1) ?? {}, fields));
}

function setManifestFields(fields: object): Uint8Array {
  return editZipJson(zip, 'manifest.json', (manifest: object) => Object.assign(manifest, fields));
}

/** Makes the archive's central directory declare values that are impractical to write. */
function mapListedEntries(mapEntries: (entries: ArchiveEntry[]) => ArchiveEntry[]): void {
  const { archiver } = app.services;
  const listEntries = archiver.listEntries.bind(archiver);
  archiver.listEntries = async uri => mapEntries(await listEntries(uri));
}

function declareEntry(entry: Partial<ArchiveEntry>): void {
  const defaultEntry = { path: 'extra', size: 1, isDirectory: false, isEncrypted: false };
  mapListedEntries(entries => [...entries, { ...defaultEntry, ...entry }]);
}

async function expectRefusal(file: Uint8Array, reason: BackupErrorReason): Promise<void> {
  await addCutting(app);
  const records = getPortableRecords(app);

  await expect(restoreFromZip(app, file)).rejects.toMatchObject({ reason });

  expect(getPortableRecords(app)).toEqual(records);
  expect(await app.services.mediaStore.listPhotoIds()).toEqual([]);
}

describe('a backup that was zipped again', () => {
  it.each([
    ['Windows', 'snipling-backup/', ['snipling-backup/photos-0001/Thumbs.db']],
    [
      'Finder',
      'Pflänzchen #2 100%/',
      ['Pflänzchen #2 100%/records/.DS_Store', '__MACOSX/Pflänzchen #2 100%/._manifest.json'],
    ],
    ['tar from the current directory', './', []],
    ['Finder from a selection', '', ['__MACOSX/._manifest.json', '__MACOSX/records/._0001.json']],
  ])('by %s restores the same', async (_tool, rootPath, extraPaths) => {
    const files = [
      ...Object.entries(unzipSync(zip)).map(([path, bytes]) => [rootPath + path, bytes] as const),
      ...extraPaths.map(path => [path, strToU8('metadata')] as const),
      [`${rootPath}records/`, new Uint8Array()] as const,
    ];

    const { photoFileCount } = await restoreFromZip(app, zipSync(Object.fromEntries(files)));

    expect(getPortableRecords(app)).toEqual(sourceRecords);
    expect(photoFileCount).toBe(2);
  });
});

describe('refuses, with existing data untouched,', () => {
  it('a truncated file', () => expectRefusal(zip.slice(0, zip.length / 2), 'unreadable_archive'));

  it('an empty file', () => expectRefusal(new Uint8Array(), 'unreadable_archive'));

  it('a zip without a manifest', () =>
    expectRefusal(zipSync({ 'notes.txt': strToU8('Pothos') }), 'not_a_backup'));

  it('a zip with the manifest of another app', () =>
    expectRefusal(zipSync({ 'manifest.json': strToU8('{"version":1}') }), 'not_a_backup'));

  it('a newer format version', () =>
    expectRefusal(setManifestFields({ version: 2, recordFileCount: null }), 'newer_version'));

  it('an encrypted entry', () => {
    declareEntry({ isEncrypted: true });
    return expectRefusal(zip, 'encrypted');
  });

  it.each(['../a.jpg', 'records/../../a.json', '/a.jpg', '..\\a.jpg', 'C:/a.jpg'])(
    'the entry %s',
    path => expectRefusal(addZipFiles(zip, { [path]: strToU8('a') }), 'unsafe_path'),
  );

  it.each([
    ['photos-0001/a.jpg', BACKUP_LIMITS.photoSize + 1],
    ['records/0002.json', BACKUP_LIMITS.recordFileSize + 1],
    ['other.bin', BACKUP_LIMITS.totalSize],
  ])('the entry %s of %d bytes', (path, size) => {
    declareEntry({ path, size });
    return expectRefusal(zip, 'too_large');
  });

  it('a record file that is larger than it declares', () => {
    mapListedEntries(entries => entries.map(entry => ({ ...entry, size: 1 })));
    const content = new Uint8Array(BACKUP_LIMITS.recordFileSize + 1);
    return expectRefusal(addZipFiles(zip, { [RECORD_PATH]: content }), 'too_large');
  });

  it('an oversized unknown field', () =>
    expectRefusal(setEventFields({ extra: 'x'.repeat(600) }), 'too_large'));

  it('more unknown fields than the server accepts', () => {
    const fields = Array.from({ length: 17 }, (_, index) => [`field${index}`, 0] as const);
    return expectRefusal(setEventFields(Object.fromEntries(fields)), 'too_large');
  });

  it('a missing record file', () =>
    expectRefusal(setManifestFields({ recordFileCount: 2 }), 'damaged'));

  it('a record file that is not JSON', () =>
    expectRefusal(addZipFiles(zip, { [RECORD_PATH]: strToU8('{"cuttings":[') }), 'damaged'));

  it('an invalid record after valid ones', () =>
    expectRefusal(setEventFields({ at: 'yesterday' }), 'damaged'));

  it('a tombstone, which would delete a record', () =>
    expectRefusal(setEventFields({ deletedAt: TEST_NOW }), 'damaged'));

  it('a record whose cutting is missing', () =>
    expectRefusal(
      editRecords(({ cuttings }) => cuttings.pop()),
      'damaged',
    ));

  it('a duplicate record id', () =>
    expectRefusal(
      editRecords(({ events }) => events.push(...events)),
      'damaged',
    ));
});

it('drops device-local and server fields that a record arrives with', async () => {
  await restoreFromZip(app, setEventFields({ notificationId: 'a', syncedAt: 1, isDirty: false }));

  expect(getPortableRecords(app)).toEqual(sourceRecords);
});
