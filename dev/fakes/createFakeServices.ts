import type { DateTimePicker } from '../../src/services/DateTimePicker';
import type { Services } from '../../src/services/Services';
import { createFileFakes } from './createFileFakes';
import { createNotificationFakes } from './createNotificationFakes';
import { createPhotoFakes } from './createPhotoFakes';
import { createSyncFakes } from './createSyncFakes';
import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { FakeDevice } from './FakeDevice';
import { FakeSharer } from './FakeSharer';
import { FakeStorage } from './FakeStorage';

/** Monday 2027-03-01 at 10:00 in Europe/Berlin, the tests' default time zone. */
export const TEST_NOW = Date.parse('2027-03-01T10:00:00+01:00');

/** Keeps React Native out of tests that run in plain Node. `renderApp` supplies a real fake. */
const HeadlessDateTimePicker: DateTimePicker = () => null;

export function createFakeServices() {
  return {
    billing: new FakeBilling(),
    clock: new FakeClock(TEST_NOW),
    DateTimePicker: HeadlessDateTimePicker,
    device: new FakeDevice(),
    sharer: new FakeSharer(),
    storage: new FakeStorage(),
    ...createFileFakes(),
    ...createNotificationFakes(),
    ...createPhotoFakes(),
    ...createSyncFakes(),
  } satisfies Services;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
