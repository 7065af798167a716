import type { Services } from '../../../src/services/Services';
import { parameters } from '../parameters';
import { createPreviewDevice } from './createPreviewDevice';
import { createPreviewFileServices } from './createPreviewFileServices';
import { createPreviewNotificationServices } from './createPreviewNotificationServices';
import { createPreviewPhotoServices } from './createPreviewPhotoServices';
import { createPreviewSyncServices } from './createPreviewSyncServices';
import { PreviewBilling } from './PreviewBilling';
import { PreviewClock } from './PreviewClock';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewSharer } from './PreviewSharer';
import { PreviewStorage } from './PreviewStorage';

export type PreviewServices = Awaited<ReturnType<typeof createPreviewServices>>;

export async function createPreviewServices() {
  const clock = new PreviewClock();
  if (parameters.now) {
    clock.setNow(parameters.now.getTime());
  }

  return {
    billing: new PreviewBilling(),
    clock,
    DateTimePicker: PreviewDateTimePicker,
    device: await createPreviewDevice(),
    sharer: new PreviewSharer(),
    storage: new PreviewStorage(),
    ...(await createPreviewFileServices()),
    ...(await createPreviewNotificationServices()),
    ...(await createPreviewPhotoServices()),
    ...(await createPreviewSyncServices()),
  } satisfies Services;
}
