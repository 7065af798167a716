import { BackupError } from '../../domain/backupError';
import {
  assertWithinLimit,
  BACKUP_LIMITS,
  getRecordFilePath,
  MANIFEST_PATH,
  parseManifest,
  RECORD_DIRECTORY,
  type Manifest,
} from '../../domain/backupFormat';
import {
  BackupAggregateCollector,
  parseRecordFile,
  type BackupAggregate,
} from '../../domain/backupRecords';
import type { ArchiveJobOptions } from '../../services/Archiver';
import type { FileServices } from '../../services/FileServices';
import type { FileSystem } from '../../services/FileSystem';
import { forEachInSlices } from '../timeSlices';
import { findRootPath, indexArchive, type ArchiveIndex } from './archiveIndex';
import { assertFreeSpace, type Job } from './job';

/** A backup whose records are all valid. Its photos are still in the archive. */
export interface OpenedBackup {
  archiveUri: string;
  index: ArchiveIndex;
  createdAt: number;
  aggregates: BackupAggregate[];
}

interface Extraction {
  archiveUri: string;
  rootPath: string;
  /** Relative to `rootPath`. */
  paths: string[];
  requiredSpace: number;
}

/** Replaces the previous extraction, and returns the URI that corresponds to `rootPath`. */
export async function extractPaths(
  { archiver, fileSystem }: FileServices,
  { archiveUri, rootPath, paths, requiredSpace }: Extraction,
  job: ArchiveJobOptions,
): Promise<string> {
  await assertFreeSpace(fileSystem, requiredSpace);
  const directoryUri = await fileSystem.resetTemporaryDirectory('restore');
  const extractedUri = `${directoryUri}/extracted`;
  const contentUri = `${directoryUri}/content`;
  const entryPaths = paths.map(path => rootPath + path);
  try {
    await archiver.extractEntries(archiveUri, entryPaths, extractedUri, job);
    // An enclosing directory's name may hold characters that are not valid in a URI.
    const rootUri = `${extractedUri}/${rootPath}`.replace(/\/(\.\/)?$/, '');
    await fileSystem.moveDirectory(rootUri, contentUri);
  } catch (error) {
    throw new BackupError('damaged', `Extraction failed: ${String(error)}`);
  }
  return contentUri;
}

/** Checks the real size, because an archive can declare a false one. */
async function readLimitedText(
  fileSystem: FileSystem,
  uri: string,
  limitName: 'manifestSize' | 'recordFileSize',
): Promise<string> {
  assertWithinLimit(limitName, await fileSystem.getFileSize(uri));
  return fileSystem.readText(uri);
}

/** Manifests and records extract in a moment, so they report no progress. */
function toSilentJob({ signal }: Job): ArchiveJobOptions {
  return { signal, onProgress: () => {} };
}

async function readManifest(
  services: FileServices,
  archiveUri: string,
  rootPath: string,
  job: Job,
): Promise<Manifest> {
  const requiredSpace = BACKUP_LIMITS.manifestSize;
  const extraction = { archiveUri, rootPath, paths: [MANIFEST_PATH], requiredSpace };
  const contentUri = await extractPaths(services, extraction, toSilentJob(job));
  const uri = `${contentUri}/${MANIFEST_PATH}`;
  return parseManifest(await readLimitedText(services.fileSystem, uri, 'manifestSize'));
}

async function readAggregates(
  services: FileServices,
  archiveUri: string,
  { rootPath, recordFilePaths, totalRecordSize }: ArchiveIndex,
  fileCount: number,
  job: Job,
): Promise<BackupAggregate[]> {
  if (fileCount === 0) {
    return [];
  }
  const paths = Array.from({ length: fileCount }, (_, fileIndex) => getRecordFilePath(fileIndex));
  const missingPath = paths.find(path => !recordFilePaths.has(path));
  if (missingPath) {
    throw new BackupError('damaged', `The archive has no ${missingPath}`);
  }
  const contentUri = await extractPaths(
    services,
    { archiveUri, rootPath, paths: [RECORD_DIRECTORY], requiredSpace: totalRecordSize },
    toSilentJob(job),
  );

  const collector = new BackupAggregateCollector();

  async function readRecordFile([fileIndex, path]: [number, string]): Promise<void> {
    job.onProgress('checking', fileIndex / fileCount);
    const uri = `${contentUri}/${path}`;
    collector.addFile(
      parseRecordFile(await readLimitedText(services.fileSystem, uri, 'recordFileSize')),
    );
  }

  await forEachInSlices(paths.entries(), readRecordFile, job.signal);
  return collector.getAggregates();
}

/** Validates the archive at `archiveUri`, with the cheapest checks first. It changes no data. */
export async function readBackup(
  services: FileServices,
  archiveUri: string,
  job: Job,
): Promise<OpenedBackup> {
  const entries = await services.archiver.listEntries(archiveUri).catch((error: unknown) => {
    throw new BackupError('unreadable_archive', `Listing entries failed: ${String(error)}`);
  });
  const rootPath = await findRootPath(entries, job);
  const { createdAt, recordFileCount } = await readManifest(services, archiveUri, rootPath, job);
  const index = await indexArchive(entries, rootPath, job);
  const aggregates = await readAggregates(services, archiveUri, index, recordFileCount, job);
  return { archiveUri, index, createdAt, aggregates };
}
