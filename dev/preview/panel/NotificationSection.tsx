import { lightFormat } from 'date-fns/lightFormat';
import type { LocalNotification, NotificationAction } from '../../../src/services/Notifier';
import { Button, ButtonRow, Section, Select, type SectionProps } from './controls';

const LISTED_NOTIFICATION_COUNT = 5;

export function NotificationSection({ preview }: SectionProps) {
  const { clock, device, notifier } = preview.services;
  const pendingNotifications = notifier.listPending();
  const notifications = [...notifier.deliveredById.values(), ...pendingNotifications];

  /** A user can act only on a delivered notification, so the clock first advances to its time. */
  function emitAction(type: NotificationAction['type'], notification: LocalNotification) {
    const now = Math.max(clock.getNow(), notification.at);
    notifier.deliverUntil(now);
    clock.setNow(now);
    return notifier.emitAction(type, notification);
  }

  return (
    <Section title="Notifications">
      <Select
        label="Permission"
        value={notifier.permission}
        options={['granted', 'denied', 'not_determined']}
        onChange={permission => {
          notifier.setPermission(permission);
          device.emitResume();
        }}
      />
      <Select
        label="Answer to the prompt"
        value={notifier.promptResult}
        options={['granted', 'denied']}
        onChange={promptResult => Object.assign(notifier, { promptResult })}
      />
      <p>{pendingNotifications.length} pending. Acting on one moves the clock to its time.</p>
      {notifications.slice(0, LISTED_NOTIFICATION_COUNT).map(notification => (
        <div key={notification.id} role="group" aria-label={notification.title}>
          <p>
            {lightFormat(notification.at, 'yyyy-MM-dd HH:mm')} <b>{notification.title}</b>
            <br />
            {notification.body}
          </p>
          <ButtonRow>
            <Button label="Tap" onClick={() => emitAction('open', notification)} />
            {notification.target && (
              <>
                <Button label="Done" onClick={() => emitAction('done', notification)} />
                <Button label="Snooze" onClick={() => emitAction('snooze', notification)} />
              </>
            )}
          </ButtonRow>
        </div>
      ))}
    </Section>
  );
}
