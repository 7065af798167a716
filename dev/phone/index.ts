import '../../src/platform/polyfills';
import { registerApp } from '../../src/app/registerApp';
import { createPhoneServices } from '../../src/platform/createPhoneServices';
import { FakeBilling } from '../fakes/FakeBilling';
import { createDevSyncServices } from './createDevSyncServices';

registerApp(createPhoneServices(new FakeBilling(), createDevSyncServices()));
