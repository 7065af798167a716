import NativeCameraIOS from './specs/NativeCameraIOS';

/** Android delegates capture to the system camera app, which needs no permission. */
export async function requestCameraAuthorization(): Promise<boolean> {
  return NativeCameraIOS ? NativeCameraIOS.requestAuthorization() : true;
}
