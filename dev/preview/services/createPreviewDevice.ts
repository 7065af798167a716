import { get, set } from 'idb-keyval';
import { v4 as createUuid } from 'uuid';
import type { LocaleSettings } from '../../../src/services/Device';
import { FakeDevice } from '../../fakes/FakeDevice';
import { parameters } from '../parameters';
import { openAppDatabase } from './persistence';

const MONDAY = 1;

// TypeScript does not declare Intl.Locale's week data yet, and Firefox lacks it.
type LocaleWithWeekInfo = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

function getLocaleSettings(languageTag: string): LocaleSettings {
  const locale: LocaleWithWeekInfo = new Intl.Locale(languageTag);
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return {
    languageTags: [languageTag],
    uses24HourClock: !hour12,
    // Intl numbers Sunday 7.
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7,
  };
}

export async function createPreviewDevice(): Promise<FakeDevice> {
  const database = openAppDatabase('device');
  const deviceId = (await get<string>('deviceId', database)) ?? createUuid();
  await set('deviceId', deviceId, database);

  const device = new FakeDevice(parameters.platform, deviceId);
  device.localeSettings = getLocaleSettings(parameters.locale ?? navigator.language);
  document.addEventListener('visibilitychange', () => {
    if (document.visibilityState === 'visible') {
      device.emitResume();
    }
  });
  return device;
}
