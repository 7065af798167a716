import type {
  LocalNotification,
  NotificationAction,
  NotificationLabels,
  NotificationPermission,
  Notifier,
  ReminderNotification,
  SummaryNotification,
} from '../../src/services/Notifier';
import { FaultInjector } from './FaultInjector';

/** A notification center in memory. Nothing is delivered until `deliverUntil` is called. */
export class FakeNotifier implements Notifier {
  readonly faults = new FaultInjector();
  readonly pendingById = new Map<string, LocalNotification>();
  readonly deliveredById = new Map<string, LocalNotification>();
  readonly calls: { method: 'schedule' | 'scheduleSummary' | 'cancel'; id: string }[] = [];
  permission: NotificationPermission = 'granted';
  /** The user's answer to the system prompt, which appears while `permission` is `not_determined`. */
  promptResult: NotificationPermission = 'granted';
  permissionRequestCount = 0;
  labels: NotificationLabels | null = null;
  launchAction: NotificationAction | null = null;
  private listener: ((action: NotificationAction) => Promise<void>) | null = null;

  async permissionState() {
    await this.faults.applyFaults();
    return this.permission;
  }

  async requestPermission() {
    await this.faults.applyFaults();
    this.permissionRequestCount += 1;
    if (this.permission === 'not_determined') {
      this.setPermission(this.promptResult);
    }
    return this.permission;
  }

  async setLabels(labels: NotificationLabels) {
    await this.faults.applyFaults();
    this.labels = labels;
  }

  async schedule(reminder: ReminderNotification) {
    await this.faults.applyFaults();
    this.calls.push({ method: 'schedule', id: reminder.id });
    this.pendingById.set(reminder.id, reminder);
  }

  async scheduleSummary(summary: SummaryNotification) {
    await this.faults.applyFaults();
    this.calls.push({ method: 'scheduleSummary', id: summary.id });
    this.pendingById.set(summary.id, summary);
  }

  async cancel(id: string) {
    await this.faults.applyFaults();
    this.calls.push({ method: 'cancel', id });
    this.pendingById.delete(id);
    this.deliveredById.delete(id);
  }

  async getPendingNotifications() {
    await this.faults.applyFaults();
    return this.listPending();
  }

  async getDeliveredNotifications() {
    await this.faults.applyFaults();
    return [...this.deliveredById.values()];
  }

  async getLaunchAction() {
    await this.faults.applyFaults();
    const { launchAction } = this;
    this.launchAction = null;
    return launchAction;
  }

  subscribeToActions(listener: (action: NotificationAction) => Promise<void>) {
    this.listener = listener;
    return () => {
      if (this.listener === listener) {
        this.listener = null;
      }
    };
  }

  setPermission(permission: NotificationPermission): void {
    this.permission = permission;
  }

  /** Returns the pending notifications, soonest first. */
  listPending(): LocalNotification[] {
    return [...this.pendingById.values()].sort((first, second) => first.at - second.at);
  }

  /** Moves each pending notification whose time is at or before `now` to the delivered ones. */
  deliverUntil(now: number): void {
    for (const notification of this.listPending().filter(({ at }) => at <= now)) {
      this.pendingById.delete(notification.id);
      this.deliveredById.set(notification.id, notification);
    }
  }

  /** Acts on `notification` as the user would, and resolves once the app has handled it. */
  async emitAction(type: NotificationAction['type'], { id, target }: LocalNotification) {
    if (type !== 'delivered') {
      this.deliveredById.delete(id);
    }
    await this.listener?.({ type, target });
  }
}
