import { Mutex } from 'async-mutex';
import { BackupError } from '../../domain/backupError';
import { memoizeByReference } from '../../domain/memoizeByReference';
import type { ArchiveJobOptions } from '../../services/Archiver';
import type { FileSystem } from '../../services/FileSystem';

export type JobPhase =
  | 'collectingRecords'
  | 'collectingPhotos'
  | 'archiving'
  | 'checking'
  | 'comparing'
  | 'extracting'
  | 'restoringRecords'
  | 'restoringPhotos';

/** The caller's handle on a backup or a restore. */
export interface Job {
  /** Aborting rejects the job at its next step. */
  signal: AbortSignal;
  /** `fraction` runs from 0 to 1 in each phase. */
  onProgress: (phase: JobPhase, fraction: number) => void;
}

const getMutex = memoizeByReference<FileSystem, Mutex>(() => new Mutex());

/** Runs jobs in turn, so that a cancelled one cannot delete the next one's temporary files. */
export function runExclusively<Result>(
  fileSystem: FileSystem,
  operation: () => Promise<Result>,
): Promise<Result> {
  return getMutex(fileSystem).runExclusive(operation);
}

export function toArchiveJob({ signal, onProgress }: Job, phase: JobPhase): ArchiveJobOptions {
  return { signal, onProgress: fraction => onProgress(phase, fraction) };
}

/** The archive library reports a full disk as it does a corrupt file, so space is checked first. */
export async function assertFreeSpace(fileSystem: FileSystem, byteCount: number): Promise<void> {
  const freeSpace = await fileSystem.getFreeSpace();
  if (freeSpace < byteCount) {
    throw new BackupError('no_space', `${byteCount} bytes are needed and ${freeSpace} are free`);
  }
}
