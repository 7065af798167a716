import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Billing } from '../services/Billing';
import type { Services } from '../services/Services';
import type { SyncServices } from '../services/SyncServices';
import { createFileServices } from './createFileServices';
import { createNotificationServices } from './createNotificationServices';
import { createPhotoServices } from './createPhotoServices';
import { createPhoneClock } from './phoneClock';
import { PhoneDateTimePicker } from './PhoneDateTimePicker';
import { phoneDevice } from './phoneDevice';
import { phoneSharer } from './phoneSharer';

/** Combines the phone's adapters with the services that differ between debug and release builds. */
export function createPhoneServices(billing: Billing, syncServices: SyncServices): Services {
  return {
    billing,
    clock: createPhoneClock(),
    DateTimePicker: PhoneDateTimePicker,
    device: phoneDevice,
    sharer: phoneSharer,
    storage: AsyncStorage,
    ...createFileServices(),
    ...createNotificationServices(),
    ...createPhotoServices(),
    ...syncServices,
  };
}
