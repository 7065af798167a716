import { unzipSync, zipSync } from 'fflate';
import type { ArchiveEntry, ArchiveJobOptions, Archiver } from '../../src/services/Archiver';
import type { FakeFileSystem } from './FakeFileSystem';
import { FaultInjector } from './FaultInjector';

/** Makes and reads real zip files, in memory. */
export class FakeArchiver implements Archiver {
  readonly faults = new FaultInjector();

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async createArchive(directoryUri: string, archiveUri: string, job: ArchiveJobOptions) {
    await this.startJob(job);
    const files = this.fileSystem
      .listFiles(directoryUri)
      .map(uri => [uri.slice(directoryUri.length + 1), this.fileSystem.getBytes(uri)] as const);
    this.fileSystem.setBytes(archiveUri, zipSync(Object.fromEntries(files), { level: 0 }));
    job.onProgress(1);
  }

  async listEntries(archiveUri: string) {
    const entries: ArchiveEntry[] = [];
    unzipSync(this.fileSystem.getBytes(archiveUri), {
      filter({ name, originalSize }) {
        entries.push({
          path: name,
          size: originalSize,
          isDirectory: name.endsWith('/'),
          isEncrypted: false,
        });
        return false;
      },
    });
    return entries;
  }

  async extractEntries(
    archiveUri: string,
    paths: string[],
    directoryUri: string,
    job: ArchiveJobOptions,
  ) {
    await this.startJob(job);
    const files = unzipSync(this.fileSystem.getBytes(archiveUri), {
      filter: ({ name }) =>
        !name.endsWith('/') && paths.some(path => name === path || name.startsWith(`${path}/`)),
    });
    for (const [path, bytes] of Object.entries(files)) {
      this.fileSystem.setBytes(`${directoryUri}/${path}`, bytes);
    }
    job.onProgress(1);
  }

  private async startJob({ onProgress, signal }: ArchiveJobOptions): Promise<void> {
    onProgress(0);
    await this.faults.applyFaults();
    await this.fileSystem.writeFaults.applyFaults();
    if (signal.aborted) {
      throw new Error('Operation cancelled');
    }
  }
}
