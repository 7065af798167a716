import type { Unsubscribe } from './Unsubscribe';

export interface LocaleSettings {
  /** BCP 47 tags in the user's order of preference; never empty. */
  languageTags: readonly string[];
  uses24HourClock: boolean;
  /** 0 is Sunday, 1 is Monday, 6 is Saturday. */
  firstWeekday: number;
}

export interface Device {
  readonly platform: 'ios' | 'android';
  readonly appVersion: string;
  /** Returns this installation's UUID, which is excluded from the phone's own backups. */
  getDeviceId(): Promise<string>;
  getLocaleSettings(): LocaleSettings;
  openSystemSettings(): Promise<void>;
  playHapticFeedback(): void;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToResume(listener: () => void): Unsubscribe;
}
