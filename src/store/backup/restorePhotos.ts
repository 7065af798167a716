import { assertWithinLimit, getPhotoPath } from '../../domain/backupFormat';
import type { Services } from '../../services/Services';
import { forEachInSlices } from '../timeSlices';
import type { PhotoEntry } from './archiveIndex';
import { toArchiveJob, type Job } from './job';
import { extractPaths, type OpenedBackup } from './readBackup';

export interface RestorablePhoto extends PhotoEntry {
  photoId: string;
}

export interface MissingPhotos {
  /** Not on this phone, and in the backup. */
  restorablePhotos: RestorablePhoto[];
  /** Neither on this phone nor in the backup. */
  unavailableCount: number;
}

export async function findMissingPhotos(
  { mediaStore }: Services,
  { aggregates, index }: OpenedBackup,
  job: Job,
): Promise<MissingPhotos> {
  const listedIds = new Set(await mediaStore.listPhotoIds());
  const missingPhotos: MissingPhotos = { restorablePhotos: [], unavailableCount: 0 };

  async function checkPhoto({ id }: { id: string }): Promise<void> {
    // After a kill, a listed photo may have only its thumbnail.
    if (listedIds.has(id) && (await mediaStore.getUrl(id)) !== null) {
      return;
    }
    const entry = index.photoById.get(id);
    if (entry) {
      missingPhotos.restorablePhotos.push({ ...entry, photoId: id });
    } else {
      missingPhotos.unavailableCount += 1;
    }
  }

  const photos = aggregates.flatMap(aggregate => aggregate.photos);
  await forEachInSlices(photos, checkPhoto, job.signal);
  return missingPhotos;
}

/** Extracts the directories that hold `photos`, and returns the URI above those directories. */
export function extractPhotos(
  services: Services,
  { archiveUri, index }: OpenedBackup,
  photos: readonly RestorablePhoto[],
  job: Job,
): Promise<string> {
  const directories = new Set(photos.map(photo => photo.directory));
  const extractedEntries = [...index.photoById.values()].filter(entry =>
    directories.has(entry.directory),
  );
  // A restored photo exists twice until the temporary files are deleted.
  const requiredSpace = [...extractedEntries, ...photos].reduce((sum, { size }) => sum + size, 0);
  return extractPaths(
    services,
    { archiveUri, rootPath: index.rootPath, paths: [...directories], requiredSpace },
    toArchiveJob(job, 'extracting'),
  );
}

/** Returns how many of `photos` were stored. One that fails does not stop the others. */
export async function storePhotos(
  { fileSystem, mediaStore }: Services,
  contentUri: string,
  photos: readonly RestorablePhoto[],
  job: Job,
): Promise<number> {
  let storedCount = 0;

  async function storePhoto([index, photo]: [number, RestorablePhoto]): Promise<void> {
    job.onProgress('restoringPhotos', index / photos.length);
    const uri = `${contentUri}/${getPhotoPath(photo.directory, photo.photoId)}`;
    assertWithinLimit('photoSize', await fileSystem.getFileSize(uri));
    await mediaStore.put(photo.photoId, uri);
    storedCount += 1;
  }

  await forEachInSlices(photos.entries(), entry => storePhoto(entry).catch(() => {}), job.signal);
  return storedCount;
}
