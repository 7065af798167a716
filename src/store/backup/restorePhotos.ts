import { assertWithinLimit, getPhotoPath } from '../../domain/backupFormat';
import type { Services } from '../../services/Services';
import type { PhotoEntry } from './archiveIndex';
import { forEachChunk, throwIfAborted, toArchiveJob, type Job } from './job';
import { extractPaths, type OpenedBackup } from './readBackup';

const CUTTINGS_PER_STEP = 50;
const PHOTOS_PER_STEP = 20;

export interface RestorablePhoto extends PhotoEntry {
  photoId: string;
}

export interface MissingPhotos {
  /** Not on this phone, and in the backup. */
  restorable: RestorablePhoto[];
  /** Neither on this phone nor in the backup. */
  unavailableCount: number;
}

export async function findMissingPhotos(
  { mediaStore }: Services,
  { aggregates, index }: OpenedBackup,
  job: Job,
): Promise<MissingPhotos> {
  const listedIds = new Set(await mediaStore.listPhotoIds());
  const missingPhotos: MissingPhotos = { restorable: [], unavailableCount: 0 };
  await forEachChunk(aggregates, CUTTINGS_PER_STEP, job, async chunk => {
    for (const { id } of chunk.flatMap(aggregate => aggregate.photos)) {
      // After a kill, a listed photo may have only its thumbnail.
      if (listedIds.has(id) && (await mediaStore.getUrl(id)) !== null) {
        continue;
      }
      const entry = index.photoById.get(id);
      if (entry) {
        missingPhotos.restorable.push({ ...entry, photoId: id });
      } else {
        missingPhotos.unavailableCount += 1;
      }
    }
  });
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
  async function storePhoto({ directory, photoId }: RestorablePhoto): Promise<void> {
    const uri = `${contentUri}/${getPhotoPath(directory, photoId)}`;
    assertWithinLimit('photoSize', await fileSystem.getFileSize(uri));
    await mediaStore.put(photoId, uri);
  }

  let storedCount = 0;
  let processedCount = 0;
  await forEachChunk(photos, PHOTOS_PER_STEP, job, async chunk => {
    for (const photo of chunk) {
      throwIfAborted(job);
      job.onProgress('restoringPhotos', processedCount / photos.length);
      storedCount += await storePhoto(photo).then(
        () => 1,
        () => 0,
      );
      processedCount += 1;
    }
  });
  return storedCount;
}
