import './src/platform/polyfills';
import { registerApp } from './src/app/registerApp';
import { createPhoneServices } from './src/platform/createPhoneServices';
import { createSyncServices } from './src/platform/createSyncServices';
import { phoneBilling } from './src/platform/phoneBilling';

registerApp(createPhoneServices(phoneBilling, createSyncServices()));
