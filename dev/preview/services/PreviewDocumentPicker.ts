import type { DocumentType } from '../../../src/services/DocumentPicker';
import { FakeDocumentPicker } from '../../fakes/FakeDocumentPicker';

const ACCEPTED_EXTENSIONS: Record<DocumentType, string> = { csv: '.csv,.tsv,.txt', zip: '.zip' };

/** Opens the browser's file chooser. */
export class PreviewDocumentPicker extends FakeDocumentPicker {
  protected override async chooseDocument(type: DocumentType) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_EXTENSIONS[type];
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? { name: file.name, content: new Uint8Array(await file.arrayBuffer()) } : null;
  }
}
