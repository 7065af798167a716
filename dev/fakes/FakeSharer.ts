import type { SharedFile, Sharer, ShareResult } from '../../src/services/Sharer';
import { FaultInjector } from './FaultInjector';

export class FakeSharer implements Sharer {
  readonly faults = new FaultInjector();
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];
  result: ShareResult = 'shared';

  async shareFile(file: SharedFile) {
    await this.faults.applyFaults();
    this.sharedFiles.push(file);
    return this.result;
  }

  async shareText(text: string) {
    await this.faults.applyFaults();
    this.sharedTexts.push(text);
    return this.result;
  }
}
