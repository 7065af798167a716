import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { RunningApp } from '../../src/app/startApp';
import type { StoredAggregate } from '../../src/domain/aggregate';
import { toPortableRecord } from '../../src/domain/portableRecords';
import { isLive, type LibraryRecord } from '../../src/domain/records';
import { createBackup } from '../../src/store/backup/createBackup';
import type { Job } from '../../src/store/backup/job';
import { planRestore, restoreBackup } from '../../src/store/backup/restoreThunks';
import { selectVisibleAggregates } from '../../src/store/library/librarySelectors';
import { updateAggregates } from '../../src/store/library/updateAggregates';
import type { FakeServices } from '../fakes/createFakeServices';

type App = Pick<RunningApp<FakeServices>, 'services' | 'store'>;

export type ZipFiles = Record<string, Uint8Array>;

export function createJob(overrides: Partial<Job> = {}): Job {
  return { signal: new AbortController().signal, onProgress: () => {}, ...overrides };
}

export async function createBackupZip({ services, store }: App): Promise<Uint8Array> {
  const { file } = await store.dispatch(createBackup(createJob()));
  return services.fileSystem.getBytes(file.uri);
}

export async function planRestoreFromZip({ services, store }: App, zip: Uint8Array) {
  services.documentPicker.document = { name: 'backup.zip', content: zip };
  const plan = await store.dispatch(planRestore(createJob()));
  if (!plan) {
    throw new Error('Expected planRestore to return a plan, received null');
  }
  return plan;
}

export async function restoreFromZip(app: App, zip: Uint8Array) {
  const { backup } = await planRestoreFromZip(app, zip);
  return app.store.dispatch(restoreBackup(backup, createJob()));
}

/** Returns a copy of `zip` with `files` added or replaced. */
export function addZipFiles(zip: Uint8Array, files: ZipFiles): Uint8Array {
  return zipSync({ ...unzipSync(zip), ...files });
}

/** Returns a copy of `zip` in which `editValue` has mutated the JSON file at `path`. */
export function editZipJson<Value>(
  zip: Uint8Array,
  path: string,
  editValue: (value: Value) => unknown,
): Uint8Array {
  const value = JSON.parse(strFromU8(unzipSync(zip)[path] ?? new Uint8Array())) as Value;
  editValue(value);
  return addZipFiles(zip, { [path]: strToU8(JSON.stringify(value)) });
}

/** Stores `aggregates`, and for each photo a file whose content is the photo's id. */
export async function storeLibrary(
  { services: { fileSystem, mediaStore }, store }: App,
  aggregates: readonly StoredAggregate[],
): Promise<void> {
  await store.dispatch(updateAggregates(() => aggregates));
  for (const { id } of aggregates.flatMap(({ photos }) => photos.filter(isLive))) {
    const uri = `${await fileSystem.resetTemporaryDirectory('pickedDocument')}/photo.jpg`;
    await fileSystem.writeText(uri, id);
    await mediaStore.put(id, uri);
  }
  await fileSystem.deleteTemporaryDirectory('pickedDocument');
}

export async function readPhotoFile({ services }: App, photoId: string): Promise<string | null> {
  const uri = await services.mediaStore.getUrl(photoId);
  return uri && services.fileSystem.getText(uri);
}

/** The records that the user can see, without this device's fields, ordered by id. */
export function getPortableRecords({ store }: App) {
  return selectVisibleAggregates(store.getState())
    .flatMap(({ cutting, events, photos, reminders }): LibraryRecord[] => [
      cutting,
      ...events,
      ...photos,
      ...reminders,
    ])
    .filter(isLive)
    .map(toPortableRecord)
    .sort((first, second) => first.id.localeCompare(second.id));
}
