import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

let rootDirectory: string | undefined;

function removeRootDirectory(): void {
  if (rootDirectory) {
    rmSync(rootDirectory, { recursive: true, force: true });
  }
}

// Jest hands each test file its own `process` object, which never emits `exit`.
if (typeof afterAll === 'function') {
  afterAll(removeRootDirectory);
} else {
  process.once('exit', removeRootDirectory);
}

/** Creates an empty directory that is removed when the test file or the process ends. */
export function createTemporaryDirectory(): string {
  rootDirectory ??= mkdtempSync(path.join(tmpdir(), 'snipling-'));
  return mkdtempSync(path.join(rootDirectory, 'files-'));
}
