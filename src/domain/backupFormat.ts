import { z } from 'zod/v3';
import { BackupError } from './backupError';
import { instantSchema } from './records';

const FORMAT_NAME = 'snipling-backup';
const FORMAT_VERSION = 1;

const KB = 1_000;
const MB = 1_000 * KB;
const GB = 1_000 * MB;

/** Sizes are uncompressed bytes. docs/backup-format.md lists these limits. */
export const BACKUP_LIMITS = {
  totalSize: 32 * GB,
  entryCount: 200_000,
  manifestSize: 10 * KB,
  recordFileSize: 2 * MB,
  totalRecordSize: 250 * MB,
  photoSize: 20 * MB,
  /** Small enough to validate one file without blocking the UI. */
  recordsPerFile: 200,
  /** JSON characters per record. With it, a stored page of records stays under 1 MB. */
  unknownFieldsLength: 600,
} as const;

/** Android reports progress and accepts cancellation only between an archive's top-level entries. */
export const PHOTOS_PER_DIRECTORY = 200;

export const MANIFEST_PATH = 'manifest.json';
export const RECORD_DIRECTORY = 'records';

function toOrdinal(index: number): string {
  return String(index + 1).padStart(4, '0');
}

export function getRecordFilePath(fileIndex: number): string {
  return `${RECORD_DIRECTORY}/${toOrdinal(fileIndex)}.json`;
}

export function getPhotoDirectory(directoryIndex: number): string {
  return `photos-${toOrdinal(directoryIndex)}`;
}

export function getPhotoPath(directory: string, photoId: string): string {
  return `${directory}/${photoId}.jpg`;
}

/** Returns null unless `path`, relative to the manifest, is that of a photo. */
export function parsePhotoPath(path: string): { directory: string; photoId: string } | null {
  const [, directory, photoId] = /^(photos-\d+)\/([\w-]+)\.jpg$/.exec(path) ?? [];
  return directory && photoId ? { directory, photoId } : null;
}

/** The fields that every version of the format keeps. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.number() });

const manifestSchema = headerSchema.extend({
  version: z.literal(FORMAT_VERSION),
  createdAt: instantSchema,
  recordFileCount: z.number().int().min(0).max(BACKUP_LIMITS.entryCount),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function createManifest(createdAt: number, recordFileCount: number): Manifest {
  return { format: FORMAT_NAME, version: FORMAT_VERSION, createdAt, recordFileCount };
}

/** Returns undefined when `text` is not JSON, which every schema then rejects. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parseManifest(text: string): Manifest {
  const value = parseJson(text);
  const header = headerSchema.safeParse(value);
  if (!header.success) {
    throw new BackupError('not_a_backup', `${MANIFEST_PATH} does not have format "${FORMAT_NAME}"`);
  }
  if (header.data.version > FORMAT_VERSION) {
    throw new BackupError('newer_version', `Unsupported format version ${header.data.version}`);
  }
  const manifest = manifestSchema.safeParse(value);
  if (!manifest.success) {
    throw new BackupError('damaged', `${MANIFEST_PATH} is invalid: ${manifest.error.message}`);
  }
  return manifest.data;
}

export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  const limit = BACKUP_LIMITS[limitName];
  if (value > limit) {
    throw new BackupError('too_large', `${limitName} is ${value}; the limit is ${limit}`);
  }
}
