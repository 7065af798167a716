import fs from 'node:fs';
import path from 'node:path';
import type { FileStorage } from './FakeFileSystem';
import { createTemporaryDirectory } from './temporaryDirectory';

const SCHEME = 'file://';

function toPath(uri: string): string {
  return uri.slice(SCHEME.length);
}

/** Real files, so that `FakeMediaStore` can exchange photos with them. */
export class DiskFileStorage implements FileStorage {
  readonly rootUri = SCHEME + createTemporaryDirectory();

  listFiles(directoryUri: string): string[] {
    if (!fs.existsSync(toPath(directoryUri))) {
      return [];
    }
    return fs.readdirSync(toPath(directoryUri), { withFileTypes: true }).flatMap(entry => {
      const uri = `${directoryUri}/${entry.name}`;
      return entry.isDirectory() ? this.listFiles(uri) : [uri];
    });
  }

  readFile(uri: string) {
    return new Uint8Array(fs.readFileSync(toPath(uri)));
  }

  writeFile(uri: string, bytes: Uint8Array): void {
    fs.mkdirSync(path.dirname(toPath(uri)), { recursive: true });
    fs.writeFileSync(toPath(uri), bytes);
  }

  appendFile(uri: string, bytes: Uint8Array): void {
    fs.mkdirSync(path.dirname(toPath(uri)), { recursive: true });
    fs.appendFileSync(toPath(uri), bytes);
  }

  moveDirectory(sourceUri: string, destinationUri: string): Promise<void> {
    return fs.promises.rename(toPath(sourceUri), toPath(destinationUri));
  }

  deleteDirectory(uri: string): Promise<void> {
    return fs.promises.rm(toPath(uri), { recursive: true, force: true });
  }
}
