import { AppState, Linking, Platform } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { getLocales, uses24HourClock } from 'react-native-localize';
import type { Device } from '../services/Device';
import NativeDevice from './specs/NativeDevice';

export const phoneDevice: Device = {
  platform: Platform.OS === 'ios' ? 'ios' : 'android',
  appVersion: NativeDevice.getAppVersion(),

  // Foundation formats a UUID in upper case.
  getDeviceId: async () => (await NativeDevice.getDeviceId()).toLowerCase(),

  getLocaleSettings: () => ({
    languageTags: getLocales().map(locale => locale.languageTag),
    uses24HourClock: uses24HourClock(),
    firstWeekday: NativeDevice.getFirstWeekday() - 1,
  }),

  openSystemSettings: () => Linking.openSettings(),

  playHapticFeedback: () => trigger('impactLight'),

  subscribeToResume(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
