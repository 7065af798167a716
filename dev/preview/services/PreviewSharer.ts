import type { SharedFile } from '../../../src/services/Sharer';
import { FakeSharer } from '../../fakes/FakeSharer';

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** Downloads what the phone would hand to its share sheet. */
export class PreviewSharer extends FakeSharer {
  /** `getFileUrl` maps a shared file's `uri` to a URL that the browser can download. */
  constructor(private readonly getFileUrl: (uri: string) => string) {
    super();
  }

  override async shareFile(file: SharedFile) {
    const result = await super.shareFile(file);
    if (result === 'shared') {
      downloadUrl(this.getFileUrl(file.uri), file.fileName);
    }
    return result;
  }

  override async shareText(text: string) {
    const result = await super.shareText(text);
    if (result === 'shared') {
      downloadUrl(`data:text/plain;charset=utf-8,${encodeURIComponent(text)}`, 'snipling.txt');
    }
    return result;
  }
}
