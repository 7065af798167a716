import { FakeNotifier } from './FakeNotifier';

export function createNotificationFakes() {
  return { notifier: new FakeNotifier() };
}
