import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../../../dev/fakes/createFakeServices';
import { addCutting, getReminder } from '../../../../dev/testing/cuttings';
import {
  pressButton,
  pressControl,
  pressRadio,
  pressTab,
} from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { advanceClockTo } from '../../../../dev/testing/notifications';
import { getLiveEvents, launchWithReminder } from '../../../../dev/testing/reminders';
import { renderApp } from '../../../../dev/testing/renderApp';
import { toInstant } from '../../../domain/calendar';
import { getNextDue } from '../../../domain/reminderSchedule';

const DENIED_MESSAGE = /^Notifications are off for Snipling/;

async function openReminders(app: TestApp): Promise<void> {
  renderApp(app);
  await pressButton(/^Pothos/);
  await pressTab('Reminders');
}

async function addReminderWithDeniedPermission() {
  const services = createFakeServices();
  services.notifier.permission = 'denied';
  const app = await launchApp(services);
  const cuttingId = await addCutting(app, { reminderTime: null });
  await openReminders(app);
  await pressButton('Add reminder');
  await pressButton('Save');
  await screen.findByText(DENIED_MESSAGE);
  return { app, cuttingId };
}

it('acceptance check 7: Done logs a water change and is next due 5 days later', async () => {
  const { app, cuttingId, getStoredReminder } = await launchWithReminder();
  advanceClockTo(app, '2027-03-06 11:30');
  await openReminders(app);

  await pressButton(/^Done/);

  expect(await screen.findByText('In 5 days')).toBeOnTheScreen();
  expect(getLiveEvents(app, cuttingId)).toMatchObject([{ type: 'water_change' }]);
  expect(getNextDue(getStoredReminder())).toBe(toInstant('2027-03-11', '09:00'));
});

it('acceptance check 12: with permission denied, a reminder saves and shows a banner and a badge', async () => {
  const { app, cuttingId } = await addReminderWithDeniedPermission();
  expect(getReminder(app, cuttingId, 'water_change').nextDueDate).toBe('2027-03-06');

  advanceClockTo(app, '2027-03-06 09:00');
  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: 'Tasks' })).toHaveAccessibilityValue({
    text: '1 due',
  });
});

it('links the banner to the system settings, and clears it on return', async () => {
  const { app } = await addReminderWithDeniedPermission();
  const { device, notifier } = app.services;

  await pressButton('Open settings');
  expect(device.systemSettingsOpenCount).toBe(1);
  notifier.permission = 'granted';
  device.emitResume();

  await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).toBeNull());
});

describe('the form', () => {
  async function fillCustomReminder(title: string) {
    const fixture = await launchWithReminder();
    await openReminders(fixture.app);
    await pressButton('Add reminder');
    await pressRadio('Custom task');
    fireEvent.changeText(await screen.findByLabelText('Title'), title);
    return fixture;
  }

  it('adds a custom reminder', async () => {
    const { app, cuttingId } = await fillCustomReminder(' Mist ');

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Edit: Mist' });
    expect(getReminder(app, cuttingId, 'custom')).toMatchObject({ title: 'Mist', intervalDays: 7 });
  });

  it('shows inline messages for a long title and an interval out of range', async () => {
    await fillCustomReminder('a'.repeat(41));
    fireEvent.changeText(screen.getByLabelText('Interval in days'), '61');

    await pressButton('Save');

    expect(await screen.findByText('Use 40 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByText('Choose from 1 to 60 days.')).toBeOnTheScreen();
  });

  it('keeps the typed text when saving fails', async () => {
    const { app } = await fillCustomReminder('Mist');
    app.services.storage.writeFaults.error = new Error('Disk full');

    await pressButton('Save');

    await screen.findByText(/^That wasn’t saved/, { includeHiddenElements: true });
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Mist');
  });

  it('asks before discarding typed text', async () => {
    await fillCustomReminder('Mist');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Mist');
  });
});

it('pauses a reminder', async () => {
  await openReminders((await launchWithReminder()).app);

  await pressButton('Pause: Water change');

  expect(await screen.findByRole('button', { name: 'Resume: Water change' })).toBeOnTheScreen();
});

it('deletes a reminder, with Undo', async () => {
  await openReminders((await launchWithReminder()).app);

  await pressButton('Edit: Water change');
  await pressButton('Delete reminder');
  await screen.findByText('No reminders');
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Edit: Water change' })).toBeOnTheScreen();
});

describe('Settings', () => {
  it('shows a denied permission and links to the system settings', async () => {
    const { app } = await addReminderWithDeniedPermission();
    await pressButton('Back');
    await pressTab('Settings');

    await pressButton('Notifications, Blocked');

    expect(app.services.device.systemSettingsOpenCount).toBe(1);
  });

  it('cancels the notifications when reminders are turned off for this device', async () => {
    const { app } = await launchWithReminder();
    const { pendingById } = app.services.notifier;
    renderApp(app);
    await pressTab('Settings');
    await waitFor(() => expect(pendingById.size).toBe(4));

    await pressControl('switch', 'Remind me on this device');

    await waitFor(() => expect(pendingById.size).toBe(0));
  });
});

describe('a tap on a notification', () => {
  const content = { id: 'id', at: 0, title: '', body: '' };

  it('opens the cutting when it arrives before the first render', async () => {
    const { app, cuttingId, reminderId } = await launchWithReminder();
    const target = { cuttingId, reminderId, dueDate: '2027-03-06' };
    await app.services.notifier.emitAction('open', { ...content, target });

    renderApp(app);

    expect(await screen.findByRole('tab', { name: 'Journal' })).toBeOnTheScreen();
  });

  it('opens Tasks when a summary launched the app', async () => {
    const { app } = await launchWithReminder();
    app.services.notifier.launchAction = { type: 'open', target: null };

    renderApp(app);

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  });

  it('leaves an open cutting for Tasks when it is a summary', async () => {
    const { app } = await launchWithReminder();
    await openReminders(app);

    await app.services.notifier.emitAction('open', { ...content, target: null });

    expect(await screen.findByRole('heading', { name: 'Tasks' })).toBeOnTheScreen();
  });
});
