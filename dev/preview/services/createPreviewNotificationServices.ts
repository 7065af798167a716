import type { NotificationPermission } from '../../../src/services/Notifier';
import { FakeNotifier } from '../../fakes/FakeNotifier';
import { readSystemSetting, writeSystemSetting } from './persistence';

const PERMISSION_SETTING_NAME = 'notificationPermission';

/** A notification center whose permission survives a reload. */
class PreviewNotifier extends FakeNotifier {
  constructor() {
    super();
    this.permission = readSystemSetting(PERMISSION_SETTING_NAME, this.permission);
  }

  override setPermission(permission: NotificationPermission): void {
    super.setPermission(permission);
    writeSystemSetting(PERMISSION_SETTING_NAME, permission);
  }
}

export async function createPreviewNotificationServices() {
  return { notifier: new PreviewNotifier() };
}
