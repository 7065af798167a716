import { strToU8 } from 'fflate';
import type { FileSystem, TemporaryDirectoryName } from '../../src/services/FileSystem';
import { FaultInjector } from './FaultInjector';

const TEMPORARY_ROOT_URI = 'file:///cache/temporary';

/** Keeps files in memory. */
export class FakeFileSystem implements FileSystem {
  readonly readFaults = new FaultInjector();
  readonly writeFaults = new FaultInjector();
  freeSpace = Number.MAX_SAFE_INTEGER;
  /** Each file is a list of chunks, so that appending does not copy it. */
  private readonly files = new Map<string, Uint8Array[]>();

  hasFile(uri: string): boolean {
    return this.files.has(uri);
  }

  listFiles(directoryUri = TEMPORARY_ROOT_URI): string[] {
    return [...this.files.keys()].filter(uri => uri.startsWith(`${directoryUri}/`));
  }

  setBytes(uri: string, bytes: Uint8Array): void {
    this.files.set(uri, [bytes]);
  }

  getBytes(uri: string): Uint8Array<ArrayBuffer> {
    const chunks = this.getChunks(uri);
    const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
    let offset = 0;
    for (const chunk of chunks) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return bytes;
  }

  /** Keeps a byte-order mark, as the phone does. */
  getText(uri: string): string {
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(this.getBytes(uri));
  }

  async resetTemporaryDirectory(name: TemporaryDirectoryName) {
    await this.writeFaults.applyFaults();
    await this.deleteTemporaryDirectory(name);
    return `${TEMPORARY_ROOT_URI}/${name}`;
  }

  async deleteTemporaryDirectory(name: TemporaryDirectoryName) {
    this.deleteDirectory(`${TEMPORARY_ROOT_URI}/${name}`);
  }

  async clearTemporaryFiles() {
    this.deleteDirectory(TEMPORARY_ROOT_URI);
  }

  async createDirectory() {
    await this.writeFaults.applyFaults();
  }

  async writeText(uri: string, text: string) {
    await this.writeFaults.applyFaults();
    this.setBytes(uri, strToU8(text));
  }

  async appendText(uri: string, text: string) {
    await this.writeFaults.applyFaults();
    this.files.set(uri, [...(this.files.get(uri) ?? []), strToU8(text)]);
  }

  async readText(uri: string) {
    await this.readFaults.applyFaults();
    return this.getText(uri);
  }

  async readBytes(uri: string) {
    await this.readFaults.applyFaults();
    return this.getBytes(uri);
  }

  async copyFile(sourceUri: string, destinationUri: string) {
    await this.writeFaults.applyFaults();
    this.setBytes(destinationUri, await this.readBytes(sourceUri));
  }

  async getFileSize(uri: string) {
    return (await this.readBytes(uri)).length;
  }

  async getFreeSpace() {
    return this.freeSpace;
  }

  private getChunks(uri: string): Uint8Array[] {
    const chunks = this.files.get(uri);
    if (!chunks) {
      throw new Error(`ENOENT: no file at ${uri}`);
    }
    return chunks;
  }

  private deleteDirectory(directoryUri: string): void {
    this.listFiles(directoryUri).forEach(uri => this.files.delete(uri));
  }
}
