import { v4 as createUuid } from 'uuid';
import type { Device, LocaleSettings } from '../../src/services/Device';
import { ListenerSet } from './ListenerSet';

export class FakeDevice implements Device {
  readonly appVersion = '1.0.0';
  localeSettings: LocaleSettings = {
    languageTags: ['en-US'],
    uses24HourClock: false,
    firstWeekday: 0,
  };
  hapticFeedbackCount = 0;
  systemSettingsOpenCount = 0;
  private readonly resumeListeners = new ListenerSet();

  constructor(
    readonly platform: Device['platform'] = 'ios',
    readonly deviceId: string = createUuid(),
  ) {}

  async getDeviceId() {
    return this.deviceId;
  }

  getLocaleSettings() {
    return this.localeSettings;
  }

  async openSystemSettings() {
    this.systemSettingsOpenCount += 1;
  }

  playHapticFeedback() {
    this.hapticFeedbackCount += 1;
  }

  subscribeToResume(listener: () => void) {
    return this.resumeListeners.add(listener);
  }

  emitResume(): void {
    this.resumeListeners.emit();
  }
}
