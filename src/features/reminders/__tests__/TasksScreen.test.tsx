import { screen, waitFor } from '@testing-library/react-native';
import { addCutting } from '../../../../dev/testing/cuttings';
import { pressButton, pressRadio, pressTab } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { advanceClockTo } from '../../../../dev/testing/notifications';
import { addReminder, getLiveEvents } from '../../../../dev/testing/reminders';
import { renderApp } from '../../../../dev/testing/renderApp';

function getListedPlants(): unknown[] {
  return screen.queryAllByText(/^(Pothos|Hoya|Basil)$/).map((text): unknown => text.children[0]);
}

async function openTasks(app: TestApp): Promise<void> {
  renderApp(app);
  await pressTab('Tasks');
  await screen.findByRole('heading', { name: 'Tasks' });
}

/** On 2027-03-06, Pothos is 2 days overdue, Hoya is due today and Basil tomorrow. */
async function openTasksWithCuttings() {
  const app = await launchApp();
  const pothosId = await addCutting(app, { location: 'Kitchen', reminderTime: null });
  const hoyaId = await addCutting(app, { parentPlant: 'Hoya', reminderTime: null });
  const basilId = await addCutting(app, { parentPlant: 'Basil', reminderTime: null });
  await addReminder(app, pothosId, { intervalDays: 3 });
  await addReminder(app, hoyaId, { intervalDays: 5, kind: 'root_check' });
  await addReminder(app, basilId, { intervalDays: 6 });
  advanceClockTo(app, '2027-03-06 08:00');
  app.services.device.localeSettings.firstWeekday = 1;
  await openTasks(app);
  const getEventCounts = () => [pothosId, hoyaId, basilId].map(id => getLiveEvents(app, id).length);
  return { app, getEventCounts };
}

it('explains an empty list', async () => {
  await openTasks(await launchApp());

  expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});

it.each([
  ['Overdue', ['Pothos']],
  ['Today', ['Hoya']],
  ['Upcoming', ['Basil']],
])('lists only the matching tasks under %s', async (viewName, expectedPlants) => {
  await openTasksWithCuttings();

  await pressTab(viewName);

  await waitFor(() => expect(getListedPlants()).toEqual(expectedPlants));
});

it('keeps a completed row at its index', async () => {
  await openTasksWithCuttings();

  await pressButton('Done: Water change, Pothos · Kitchen');

  expect(await screen.findByText('Done today')).toBeOnTheScreen();
  expect(getListedPlants()).toEqual(['Pothos', 'Hoya', 'Basil']);
});

it('completes an upcoming task with one tap', async () => {
  const { getEventCounts } = await openTasksWithCuttings();

  await pressButton('Mark done early: Water change, Basil');

  await waitFor(() => expect(getEventCounts()).toEqual([0, 0, 1]));
});

it('completes the due tasks with one button and reverts them with one Undo', async () => {
  const { getEventCounts } = await openTasksWithCuttings();

  await pressButton('Mark these 2 done');
  await waitFor(() => expect(getEventCounts()).toEqual([1, 1, 0]));
  await pressButton('Undo');

  expect(await screen.findByRole('button', { name: 'Mark these 2 done' })).toBeOnTheScreen();
  expect(getEventCounts()).toEqual([0, 0, 0]);
});

it.each([
  [/^Location/, 'Kitchen', [1, 0, 0]],
  [/^Task type/, 'Root check', [0, 1, 0]],
])('completes only the tasks that match the filter %s', async (chip, option, expectedCounts) => {
  const { getEventCounts } = await openTasksWithCuttings();
  await pressButton(chip);
  await pressRadio(option);

  await pressButton('Mark it done');

  await waitFor(() => expect(getEventCounts()).toEqual(expectedCounts));
});

it('lists the recurrences of a calendar day without Done', async () => {
  await openTasksWithCuttings();
  await pressButton('Show calendar');

  await pressButton('Thursday, March 11, 2027 · 1 root check');

  await waitFor(() => expect(getListedPlants()).toEqual(['Hoya']));
  expect(screen.queryByRole('button', { name: /done/i })).toBeNull();
});

it("starts the calendar's week on the phone's first weekday", async () => {
  await openTasksWithCuttings();

  await pressButton('Show calendar');

  const weekdays = await screen.findAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
  expect(weekdays[0]).toHaveTextContent('Mon');
});

it('says until when reminders are paused, and resumes them', async () => {
  await openTasksWithCuttings();
  await pressButton('Vacation pause');

  await pressButton('Pause reminders');
  expect(await screen.findByText('Reminders are paused until Sat, Mar 13.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Resume on')).toBeNull());
  await pressButton('Resume now');

  expect(await screen.findByRole('button', { name: 'Mark these 2 done' })).toBeOnTheScreen();
});

it('shares the care list', async () => {
  const { app } = await openTasksWithCuttings();
  await pressButton('Vacation pause');

  await pressButton('Share care list');

  await waitFor(() =>
    expect(app.services.sharer.sharedTexts[0]).toContain('Kitchen\n- Water change: Pothos'),
  );
});
