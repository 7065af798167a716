import type { CuttingAggregate } from '../../domain/aggregate';
import {
  createManifest,
  getPhotoDirectory,
  getPhotoPath,
  getRecordFilePath,
  MANIFEST_PATH,
  PHOTOS_PER_DIRECTORY,
  RECORD_DIRECTORY,
} from '../../domain/backupFormat';
import { generateRecordFiles, type RecordFile } from '../../domain/backupRecords';
import { toCalendarDate } from '../../domain/calendar';
import type { PortableRecord } from '../../domain/portableRecords';
import type { FileSystem } from '../../services/FileSystem';
import type { SharedFile, ShareResult } from '../../services/Sharer';
import { updatePreferences } from '../documents/documentThunks';
import { selectVisibleAggregates } from '../library/librarySelectors';
import { waitForLibrary } from '../library/waitForLibrary';
import { fetchPhotoUrl } from '../photos/photoFileThunks';
import { forEachInSlices } from '../timeSlices';
import type { AppThunk } from '../types';
import { runExclusively, toArchiveJob, type Job } from './job';
import { createExportUri, discardDirectories } from './temporaryFiles';

type BackupPhoto = PortableRecord<'photos'>;

export interface CreatedBackup {
  file: SharedFile;
  createdAt: number;
  /** Photos whose records are in the backup, but whose files could not be obtained. */
  missingPhotos: BackupPhoto[];
}

/** Writes the record files and the manifest, and returns the photo records among them. */
async function writeRecords(
  fileSystem: FileSystem,
  directoryUri: string,
  aggregates: readonly CuttingAggregate[],
  createdAt: number,
  job: Job,
): Promise<BackupPhoto[]> {
  const photos: BackupPhoto[] = [];
  let fileCount = 0;
  let cuttingCount = 0;

  async function writeRecordFile(file: RecordFile): Promise<void> {
    const uri = `${directoryUri}/${getRecordFilePath(fileCount)}`;
    await fileSystem.writeText(uri, JSON.stringify(file));
    photos.push(...file.photos);
    fileCount += 1;
    cuttingCount += file.cuttings.length;
    job.onProgress('collectingRecords', cuttingCount / aggregates.length);
  }

  await fileSystem.createDirectory(`${directoryUri}/${RECORD_DIRECTORY}`);
  await forEachInSlices(generateRecordFiles(aggregates), writeRecordFile, job.signal);
  const manifest = JSON.stringify(createManifest(createdAt, fileCount));
  await fileSystem.writeText(`${directoryUri}/${MANIFEST_PATH}`, manifest);
  return photos;
}

/** Copies each photo file, downloading it first if necessary, and returns the unavailable photos. */
function copyPhotos(
  directoryUri: string,
  photos: readonly BackupPhoto[],
  job: Job,
): AppThunk<Promise<BackupPhoto[]>> {
  return async (dispatch, _getState, { services: { fileSystem } }) => {
    const missingPhotos: BackupPhoto[] = [];
    let copiedCount = 0;

    async function copyPhoto(photo: BackupPhoto): Promise<void> {
      job.onProgress('collectingPhotos', (copiedCount + missingPhotos.length) / photos.length);
      const sourceUri = await dispatch(fetchPhotoUrl(photo.id));
      if (sourceUri === null) {
        missingPhotos.push(photo);
        return;
      }
      const directory = getPhotoDirectory(Math.floor(copiedCount / PHOTOS_PER_DIRECTORY));
      if (copiedCount % PHOTOS_PER_DIRECTORY === 0) {
        await fileSystem.createDirectory(`${directoryUri}/${directory}`);
      }
      await fileSystem.copyFile(sourceUri, `${directoryUri}/${getPhotoPath(directory, photo.id)}`);
      copiedCount += 1;
    }

    await forEachInSlices(photos, copyPhoto, job.signal);
    return missingPhotos;
  };
}

/** Writes the library as it is now to a zip file, which replaces the previous export. */
export function createBackup(job: Job): AppThunk<Promise<CreatedBackup>> {
  return (dispatch, getState, { services: { archiver, clock, fileSystem } }) =>
    runExclusively(fileSystem, async () => {
      await dispatch(waitForLibrary());
      const aggregates = selectVisibleAggregates(getState());
      const createdAt = clock.getNow();
      const fileName = `snipling-backup-${toCalendarDate(createdAt)}.zip`;
      const uri = await dispatch(createExportUri(fileName));
      try {
        const directoryUri = await fileSystem.resetTemporaryDirectory('backup');
        const photos = await writeRecords(fileSystem, directoryUri, aggregates, createdAt, job);
        const missingPhotos = await dispatch(copyPhotos(directoryUri, photos, job));
        await archiver.createArchive(directoryUri, uri, toArchiveJob(job, 'archiving'));
        return { file: { uri, fileName, mimeType: 'application/zip' }, createdAt, missingPhotos };
      } catch (error) {
        await discardDirectories(fileSystem, ['export']);
        throw error;
      } finally {
        await discardDirectories(fileSystem, ['backup']);
      }
    });
}

/** Opens the share sheet. The backup counts as made only if the user sends it somewhere. */
export function shareBackup({ file, createdAt }: CreatedBackup): AppThunk<Promise<ShareResult>> {
  return async (dispatch, _getState, { services }) => {
    const result = await services.sharer.shareFile(file);
    if (result === 'shared') {
      await dispatch(updatePreferences({ lastBackupAt: createdAt }));
    }
    return result;
  };
}
