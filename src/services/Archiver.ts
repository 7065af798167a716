export interface ArchiveEntry {
  /** As stored in the archive, so it may point outside it. */
  path: string;
  /** The uncompressed size in bytes that the archive declares. */
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

export interface ArchiveJobOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress: (fraction: number) => void;
  /** Aborting rejects the job. */
  signal: AbortSignal;
}

/** Zip files, streamed between files and never held in memory. URIs are those of `FileSystem`. */
export interface Archiver {
  /** Archives the directory's content, without an entry for the directory itself. */
  createArchive(directoryUri: string, archiveUri: string, job: ArchiveJobOptions): Promise<void>;
  /** Reads only the central directory. Rejects if the file has none. */
  listEntries(archiveUri: string): Promise<ArchiveEntry[]>;
  /** Extracts the files named in `paths`, and everything under the directories named there. */
  extractEntries(
    archiveUri: string,
    paths: string[],
    directoryUri: string,
    job: ArchiveJobOptions,
  ): Promise<void>;
}
