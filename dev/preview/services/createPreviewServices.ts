import type { Services } from '../../../src/services/Services';
import { FakeArchiver } from '../../fakes/FakeArchiver';
import { parameters } from '../parameters';
import { createPreviewDevice } from './createPreviewDevice';
import { createPreviewNotificationServices } from './createPreviewNotificationServices';
import { createPreviewPhotoServices } from './createPreviewPhotoServices';
import { createPreviewSyncServices } from './createPreviewSyncServices';
import { PreviewBilling } from './PreviewBilling';
import { PreviewClock } from './PreviewClock';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewDocumentPicker } from './PreviewDocumentPicker';
import { PreviewFileSystem } from './PreviewFileSystem';
import { PreviewSharer } from './PreviewSharer';
import { PreviewStorage } from './PreviewStorage';

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

export async function createPreviewServices() {
  const clock = new PreviewClock();
  if (parameters.now) {
    clock.setNow(parameters.now.getTime());
  }

  const fileSystem = new PreviewFileSystem();

  return {
    archiver: new FakeArchiver(fileSystem),
    billing: new PreviewBilling(),
    clock,
    DateTimePicker: PreviewDateTimePicker,
    device: await createPreviewDevice(),
    documentPicker: new PreviewDocumentPicker(fileSystem),
    fileSystem,
    sharer: new PreviewSharer(uri => fileSystem.getBrowserUrl(uri)),
    storage: new PreviewStorage(),
    ...(await createPreviewNotificationServices()),
    ...createPreviewPhotoServices(fileSystem),
    ...(await createPreviewSyncServices()),
  } satisfies Services;
}
