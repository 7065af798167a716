import { strToU8 } from 'fflate';
import type { DocumentPicker, DocumentType } from '../../src/services/DocumentPicker';
import type { FakeFileSystem } from './FakeFileSystem';
import { FaultInjector } from './FaultInjector';

export interface FakeDocument {
  name: string;
  /** A string is encoded as UTF-8. */
  content: Uint8Array | string;
}

export class FakeDocumentPicker implements DocumentPicker {
  readonly faults = new FaultInjector();
  /** What the user picks; `null` cancels. */
  document: FakeDocument | null = null;

  constructor(private readonly fileSystem: FakeFileSystem) {}

  async pickDocument(type: DocumentType) {
    const document = await this.chooseDocument(type);
    await this.faults.applyFaults();
    if (!document) {
      return null;
    }
    const { name, content } = document;
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    const uri = `${await this.fileSystem.resetTemporaryDirectory('pickedDocument')}/document`;
    this.fileSystem.setBytes(uri, bytes);
    return { name, size: bytes.length, uri };
  }

  protected async chooseDocument(_type: DocumentType): Promise<FakeDocument | null> {
    return this.document;
  }
}
