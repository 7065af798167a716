import { FakeConnectivity } from '../../../fakes/FakeConnectivity';
import { readSystemSetting, writeSystemSetting } from '../persistence';

/** Airplane mode, which survives a reload. The sync backend and the photo mirror both obey it. */
export const previewConnectivity = new FakeConnectivity(readSystemSetting('isOnline', true));

previewConnectivity.subscribeToChanges(() =>
  writeSystemSetting('isOnline', previewConnectivity.isOnline()),
);
