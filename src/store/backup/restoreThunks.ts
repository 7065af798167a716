import { BackupError } from '../../domain/backupError';
import {
  countBackupRecords,
  createRecordCounts,
  type RecordCounts,
  type RestoreChangeCounts,
} from '../../domain/backupMerge';
import { COLLECTION_NAMES } from '../../domain/records';
import { waitForLibrary } from '../library/waitForLibrary';
import { holdPhotoFiles } from '../photos/photoFileThunks';
import { throwIfAborted } from '../timeSlices';
import type { AppThunk } from '../types';
import { runExclusively, type Job } from './job';
import { readBackup, type OpenedBackup } from './readBackup';
import { extractPhotos, findMissingPhotos, storePhotos } from './restorePhotos';
import { restoreRecords } from './restoreRecords';
import { discardDirectories } from './temporaryFiles';

/** What a restore will change, or has changed. */
export interface RestoreSummary {
  changes: RestoreChangeCounts;
  photoFileCount: number;
  /** Photos whose files are neither on this phone nor in the backup. */
  unavailablePhotoCount: number;
}

export interface RestorePlan {
  fileName: string;
  backup: OpenedBackup;
  contents: RecordCounts;
  summary: RestoreSummary;
}

export interface RestoreResult extends RestoreSummary {
  failedPhotoCount: number;
}

function countOpenedRecords({ aggregates }: OpenedBackup): RecordCounts {
  const totals = createRecordCounts();
  for (const counts of aggregates.map(countBackupRecords)) {
    COLLECTION_NAMES.forEach(name => (totals[name] += counts[name]));
  }
  return totals;
}

/** Lets the user pick a backup and validates it, changing no data. Resolves to null on cancel. */
export function planRestore(job: Job): AppThunk<Promise<RestorePlan | null>> {
  return (dispatch, _getState, { services }) =>
    runExclusively(services.fileSystem, async () => {
      throwIfAborted(job.signal);
      const document = await services.documentPicker.pickDocument('zip').catch((error: unknown) => {
        throw new BackupError('picker_failed', `pickDocument failed: ${String(error)}`);
      });
      if (!document) {
        return null;
      }
      job.onProgress('checking', 0);
      const backup = await readBackup(services, document.uri, job);
      await dispatch(waitForLibrary());
      const changes = await dispatch(restoreRecords(backup.aggregates, { isDryRun: true }, job));
      const { restorablePhotos, unavailableCount } = await findMissingPhotos(services, backup, job);
      return {
        fileName: document.name,
        backup,
        contents: countOpenedRecords(backup),
        summary: {
          changes,
          photoFileCount: restorablePhotos.length,
          unavailablePhotoCount: unavailableCount,
        },
      };
    });
}

/** Merges `backup` into the library. After a rejection or a kill, running it again finishes it. */
export function restoreBackup(backup: OpenedBackup, job: Job): AppThunk<Promise<RestoreResult>> {
  return (dispatch, _getState, { services }) => {
    async function runRestore(): Promise<RestoreResult> {
      const { restorablePhotos, unavailableCount } = await findMissingPhotos(services, backup, job);
      // Extraction verifies checksums, so it comes before the first change.
      const contentUri =
        restorablePhotos.length > 0
          ? await extractPhotos(services, backup, restorablePhotos, job)
          : null;
      const changes = await dispatch(
        restoreRecords(backup.aggregates, { isDryRun: false }, job),
      ).catch((error: unknown) => {
        throw new BackupError('interrupted', `Storing records failed: ${String(error)}`);
      });
      const storedCount = contentUri
        ? await storePhotos(services, contentUri, restorablePhotos, job)
        : 0;
      return {
        changes,
        photoFileCount: storedCount,
        unavailablePhotoCount: unavailableCount,
        failedPhotoCount: restorablePhotos.length - storedCount,
      };
    }

    // The hold keeps the file of a just-deleted photo until its record is back.
    return runExclusively(services.fileSystem, () =>
      dispatch(holdPhotoFiles(runRestore)).finally(() =>
        discardDirectories(services.fileSystem, ['restore']),
      ),
    );
  };
}

/** Deletes the copy of the picked file, which can be several gigabytes. */
export function discardRestoreFiles(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, { services: { fileSystem } }) =>
    runExclusively(fileSystem, () => discardDirectories(fileSystem, ['pickedDocument', 'restore']));
}
