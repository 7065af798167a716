import { BEST_SPEED, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ArchiveJobOptions, Archiver } from '../services/Archiver';

/** Progress events name no job. The library runs one job at a time, and so does the app. */
async function runWithProgress(
  { onProgress }: ArchiveJobOptions,
  runJob: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress(progress));
  try {
    await runJob();
  } finally {
    subscription.remove();
  }
}

export const phoneArchiver: Archiver = {
  createArchive: (directoryUri, archiveUri, job) =>
    // Given a list, the library checks for cancellation between files; given a string, iOS does not.
    runWithProgress(job, () =>
      zip([directoryUri], archiveUri, { compressionLevel: BEST_SPEED, signal: job.signal }),
    ),
  listEntries: archiveUri => listContents(archiveUri),
  extractEntries: (archiveUri, paths, directoryUri, job) =>
    runWithProgress(job, () =>
      unzip(archiveUri, directoryUri, { entries: paths, signal: job.signal }),
    ),
};
