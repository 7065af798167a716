import { strToU8 } from 'fflate';
import type { FileSystem, TemporaryDirectoryName } from '../../src/services/FileSystem';
import { FaultInjector } from './FaultInjector';

/** Where the fake keeps its files. Writing a file creates its directories. */
export interface FileStorage {
  readonly rootUri: string;
  /** Includes subdirectories. */
  listFiles(directoryUri: string): string[];
  readFile(uri: string): Uint8Array<ArrayBuffer>;
  writeFile(uri: string, bytes: Uint8Array): void;
  appendFile(uri: string, bytes: Uint8Array): void;
  moveDirectory(sourceUri: string, destinationUri: string): Promise<void>;
  deleteDirectory(uri: string): Promise<void>;
}

export class FakeFileSystem implements FileSystem {
  readonly readFaults = new FaultInjector();
  readonly writeFaults = new FaultInjector();
  freeSpace = Number.MAX_SAFE_INTEGER;

  constructor(protected readonly storage: FileStorage) {}

  listFiles(directoryUri = this.storage.rootUri): string[] {
    return this.storage.listFiles(directoryUri);
  }

  setBytes(uri: string, bytes: Uint8Array): void {
    this.storage.writeFile(uri, bytes);
  }

  getBytes(uri: string): Uint8Array<ArrayBuffer> {
    return this.storage.readFile(uri);
  }

  /** Keeps a byte-order mark, as the phone does. */
  getText(uri: string): string {
    return new TextDecoder('utf-8', { ignoreBOM: true }).decode(this.getBytes(uri));
  }

  async resetTemporaryDirectory(name: TemporaryDirectoryName) {
    await this.deleteTemporaryDirectory(name);
    await this.writeFaults.applyFaults();
    return `${this.storage.rootUri}/${name}`;
  }

  deleteTemporaryDirectory(name: TemporaryDirectoryName) {
    return this.storage.deleteDirectory(`${this.storage.rootUri}/${name}`);
  }

  clearTemporaryFiles() {
    return this.storage.deleteDirectory(this.storage.rootUri);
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
    this.storage.appendFile(uri, strToU8(text));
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

  moveDirectory(sourceUri: string, destinationUri: string) {
    return this.storage.moveDirectory(sourceUri, destinationUri);
  }

  async getFileSize(uri: string) {
    return (await this.readBytes(uri)).length;
  }

  async getFreeSpace() {
    return this.freeSpace;
  }
}
