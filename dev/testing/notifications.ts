import { toCalendarDate, toInstant, toTimeOfDay } from '../../src/domain/calendar';
import type { LocalNotification } from '../../src/services/Notifier';
import { RECONCILE_DELAY_MS } from '../../src/store/notifications/watchNotifications';
import type { TestApp } from './launchApp';

/** Runs the scheduled reconciler pass and any that it triggers. Needs `jest.useFakeTimers()`. */
export function runReconciler(): Promise<void> {
  return jest.advanceTimersByTimeAsync(2 * RECONCILE_DELAY_MS);
}

/** Moves the clock to a local `YYYY-MM-DD HH:mm`, and delivers the notifications up to then. */
export function advanceClockTo({ services }: Pick<TestApp, 'services'>, dateTime: string): void {
  const now = toInstant(dateTime.slice(0, 10), dateTime.slice(11));
  services.notifier.deliverUntil(now);
  services.clock.setNow(now);
}

/** Returns "YYYY-MM-DD HH:mm <title>" in local time. */
export function describeNotification({ at, title }: LocalNotification): string {
  return `${toCalendarDate(at)} ${toTimeOfDay(at)} ${title}`;
}

/** Reconciles, then describes the pending notifications of single tasks, soonest first. */
export async function getPendingTasks({ services }: TestApp): Promise<string[]> {
  await runReconciler();
  return services.notifier
    .listPending()
    .filter(({ target }) => target !== null)
    .map(describeNotification);
}

export function getDeliveredNotification({ services }: TestApp): LocalNotification {
  const [notification] = services.notifier.deliveredById.values();
  if (!notification) {
    throw new Error('Expected a delivered notification, but deliveredById is empty');
  }
  return notification;
}
