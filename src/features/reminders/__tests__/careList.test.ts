import { addCutting } from '../../../../dev/testing/cuttings';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { advanceClockTo } from '../../../../dev/testing/notifications';
import { addReminder, launchWithReminder } from '../../../../dev/testing/reminders';
import { createFormatters } from '../../../i18n/formatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { pauseAllReminders } from '../../../store/reminders/holidayThunks';
import { selectTasks } from '../../../store/reminders/reminderSelectors';
import { formatCareList, getCareDays } from '../careList';

function listCareDays({ store }: TestApp, resumeDate: string) {
  return getCareDays(selectTasks(store.getState()), selectToday(store.getState()), resumeDate);
}

it('covers each recurrence before the resume date, also during the pause', async () => {
  const { app } = await launchWithReminder();
  await app.store.dispatch(pauseAllReminders('2027-03-21'));

  const dates = listCareDays(app, '2027-03-21').map(day => day.date);

  expect(dates).toEqual(['2027-03-06', '2027-03-11', '2027-03-16']);
});

it('starts an overdue task today', async () => {
  const { app } = await launchWithReminder();
  advanceClockTo(app, '2027-03-08 10:00');

  const dates = listCareDays(app, '2027-03-15').map(day => day.date);

  expect(dates).toEqual(['2027-03-08', '2027-03-13']);
});

it('groups the text by date and location', async () => {
  const app = await launchApp();
  for (const details of [
    { parentPlant: 'Basil', location: 'Kitchen', label: 'Blue jar' },
    { parentPlant: 'Hoya', location: 'Bedroom' },
    { parentPlant: 'Mint', location: 'kitchen', quantity: 3 },
    { parentPlant: 'Pothos' },
  ]) {
    await addReminder(app, await addCutting(app, { ...details, reminderTime: null }));
  }
  const formatters = createFormatters('en', app.services.device.getLocaleSettings());

  expect(formatCareList(listCareDays(app, '2027-03-07'), formatters).split('\n')).toEqual([
    'Care list for my cuttings',
    '',
    'Saturday, March 6, 2027',
    '- Water change: Pothos',
    'Bedroom',
    '- Water change: Hoya',
    'Kitchen',
    '- Water change: Basil · Blue jar',
    '- Water change: Mint ×3',
  ]);
});
