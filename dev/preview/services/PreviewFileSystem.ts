import { FakeFileSystem } from '../../fakes/FakeFileSystem';
import { MemoryFileStorage } from './MemoryFileStorage';

/** Exchanges files with the services whose files are browser URLs: photos and downloads. */
export class PreviewFileSystem extends FakeFileSystem {
  constructor() {
    super(new MemoryFileStorage());
  }

  /** Returns a URL that the browser can read, for one of these files or for any other URL. */
  getBrowserUrl(uri: string): string {
    return this.isOwnFile(uri) ? URL.createObjectURL(new Blob([this.getBytes(uri)])) : uri;
  }

  override async readBytes(uri: string) {
    return this.isOwnFile(uri)
      ? super.readBytes(uri)
      : new Uint8Array(await (await fetch(uri)).arrayBuffer());
  }

  private isOwnFile(uri: string): boolean {
    return uri.startsWith(`${this.storage.rootUri}/`);
  }
}
