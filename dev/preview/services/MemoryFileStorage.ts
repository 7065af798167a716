import type { FileStorage } from '../../fakes/FakeFileSystem';

export class MemoryFileStorage implements FileStorage {
  readonly rootUri = 'file:///cache';
  private readonly files = new Map<string, Uint8Array<ArrayBuffer>>();

  listFiles(directoryUri: string): string[] {
    return [...this.files.keys()].filter(uri => uri.startsWith(`${directoryUri}/`));
  }

  readFile(uri: string) {
    const bytes = this.files.get(uri);
    if (!bytes) {
      throw new Error(`ENOENT: no file at ${uri}`);
    }
    return bytes;
  }

  writeFile(uri: string, bytes: Uint8Array): void {
    this.files.set(uri, bytes.slice());
  }

  appendFile(uri: string, bytes: Uint8Array): void {
    const existingBytes = this.files.get(uri) ?? new Uint8Array();
    const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    joinedBytes.set(existingBytes);
    joinedBytes.set(bytes, existingBytes.length);
    this.files.set(uri, joinedBytes);
  }

  async moveDirectory(sourceUri: string, destinationUri: string) {
    for (const uri of this.listFiles(sourceUri)) {
      this.files.set(destinationUri + uri.slice(sourceUri.length), this.readFile(uri));
      this.files.delete(uri);
    }
  }

  async deleteDirectory(directoryUri: string) {
    this.listFiles(directoryUri).forEach(uri => this.files.delete(uri));
  }
}
