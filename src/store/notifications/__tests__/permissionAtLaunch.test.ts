import { addCutting } from '../../../../dev/testing/cuttings';
import { launchApp } from '../../../../dev/testing/launchApp';
import { waitForState } from '../../waitForState';

it('requests no granted permission for a reminder created right after launch', async () => {
  const app = await launchApp();

  await addCutting(app);
  await app.store.dispatch(waitForState(state => !state.notifications.isRequestingPermission));

  expect(app.services.notifier.permissionRequestCount).toBe(0);
});
