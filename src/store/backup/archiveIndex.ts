import { BackupError } from '../../domain/backupError';
import {
  assertWithinLimit,
  BACKUP_LIMITS,
  MANIFEST_PATH,
  parsePhotoPath,
  RECORD_DIRECTORY,
} from '../../domain/backupFormat';
import type { ArchiveEntry } from '../../services/Archiver';
import { forEachInSlices } from '../timeSlices';
import type { Job } from './job';

export interface PhotoEntry {
  directory: string;
  size: number;
}

/** Where a backup's files are in its archive. */
export interface ArchiveIndex {
  /** Empty, or the enclosing directory that Finder or Windows added, with a trailing slash. */
  rootPath: string;
  /** Relative to `rootPath`. */
  recordFilePaths: Set<string>;
  totalRecordSize: number;
  photoById: Map<string, PhotoEntry>;
}

/** Matches an absolute path, a drive letter and a `..` segment, with either separator. */
const UNSAFE_PATH_PATTERN = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

function isManifest({ path }: ArchiveEntry): boolean {
  return (
    (path === MANIFEST_PATH || path.endsWith(`/${MANIFEST_PATH}`)) && !path.startsWith('__MACOSX/')
  );
}

/** Checks what applies to an archive of any format version, and returns the manifest's directory. */
export async function findRootPath(entries: readonly ArchiveEntry[], job: Job): Promise<string> {
  assertWithinLimit('entryCount', entries.length);
  const manifests: ArchiveEntry[] = [];

  function checkEntry(entry: ArchiveEntry): void {
    if (UNSAFE_PATH_PATTERN.test(entry.path)) {
      throw new BackupError('unsafe_path', `Entry "${entry.path}" points outside the archive`);
    }
    if (entry.isEncrypted) {
      throw new BackupError('encrypted', `Entry "${entry.path}" is encrypted`);
    }
    if (isManifest(entry)) {
      manifests.push(entry);
    }
  }

  await forEachInSlices(entries, checkEntry, job.signal);
  const [manifest] = manifests;
  if (!manifest || manifests.length > 1 || manifest.size > BACKUP_LIMITS.manifestSize) {
    throw new BackupError('not_a_backup', `Expected exactly one small ${MANIFEST_PATH}`);
  }
  return manifest.path.slice(0, -MANIFEST_PATH.length);
}

/** Checks the declared sizes, before anything but the manifest is extracted. */
export async function indexArchive(
  entries: readonly ArchiveEntry[],
  rootPath: string,
  job: Job,
): Promise<ArchiveIndex> {
  const index: ArchiveIndex = {
    rootPath,
    recordFilePaths: new Set(),
    totalRecordSize: 0,
    photoById: new Map(),
  };
  let totalSize = 0;

  function addEntry({ path, size }: ArchiveEntry): void {
    totalSize += size;
    const relativePath = path.startsWith(rootPath) ? path.slice(rootPath.length) : '';
    const photo = parsePhotoPath(relativePath);
    if (photo) {
      assertWithinLimit('photoSize', size);
      index.photoById.set(photo.photoId, { directory: photo.directory, size });
    } else if (relativePath.startsWith(`${RECORD_DIRECTORY}/`)) {
      assertWithinLimit('recordFileSize', size);
      index.recordFilePaths.add(relativePath);
      index.totalRecordSize += size;
    }
  }

  await forEachInSlices(entries, addEntry, job.signal);
  assertWithinLimit('totalSize', totalSize);
  assertWithinLimit('totalRecordSize', index.totalRecordSize);
  return index;
}
