import { requestCameraAuthorization } from '../cameraAuthorization';
import * as cameraSpec from '../specs/NativeCameraIOS';

jest.mock('../specs/NativeCameraIOS', () => ({ __esModule: true, default: null }));

afterEach(() => jest.restoreAllMocks());

it.each([true, false])('returns the iOS authorization result %s', async isAuthorized => {
  jest.replaceProperty(cameraSpec, 'default', { requestAuthorization: async () => isAuthorized });
  await expect(requestCameraAuthorization()).resolves.toBe(isAuthorized);
});

it('returns true on Android, where the module is absent', async () => {
  await expect(requestCameraAuthorization()).resolves.toBe(true);
});
