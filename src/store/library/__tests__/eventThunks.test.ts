import { addCutting, getAggregate, getReminder } from '../../../../dev/testing/cuttings';
import { launchApp } from '../../../../dev/testing/launchApp';
import { toInstant } from '../../../domain/calendar';
import { completeTask } from '../../reminders/reminderThunks';
import { changeStage, deleteEvent, editEvent, logEvent } from '../cuttingThunks';

let app;
let cuttingId;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app);
});

async function logEventOfType(type) {
  await app.store.dispatch(logEvent(cuttingId, { type }));
  return getAggregate(app, cuttingId).events.at(-1).id;
}

const getStage = () => getAggregate(app, cuttingId).cutting.stage;
const getDueDate = kind => getReminder(app, cuttingId, kind).nextDueDate;

describe('the stage', () => {
  it.each([
    [2, 'first_roots', 4],
    [6, 'first_roots', 6],
    [2, 'ready_to_pot', 7],
    [8, 'ready_to_pot', 7],
    [3, 'potted', 8],
    [3, 'new_leaf', 3],
  ])('%i followed by %s is %i', async (initialStage, type, expectedStage) => {
    await app.store.dispatch(changeStage(cuttingId, initialStage));

    await logEventOfType(type);

    expect(getStage()).toBe(expectedStage);
  });

  it('moves backward with a stage_change event', async () => {
    await logEventOfType('first_roots');

    await app.store.dispatch(changeStage(cuttingId, 2));

    expect(getAggregate(app, cuttingId)).toMatchObject({
      cutting: { stage: 2 },
      events: [{ type: 'first_roots' }, { type: 'stage_change', stageTo: 2 }],
    });
  });

  it('returns to the earlier stage when the event that set it is deleted', async () => {
    await app.store.dispatch(changeStage(cuttingId, 2));
    const eventId = await logEventOfType('first_roots');

    await app.store.dispatch(deleteEvent(cuttingId, eventId));

    expect(getStage()).toBe(2);
  });

  it('stays when an event before the latest stage event is deleted', async () => {
    const eventId = await logEventOfType('first_roots');
    await logEventOfType('ready_to_pot');

    await app.store.dispatch(deleteEvent(cuttingId, eventId));

    expect(getStage()).toBe(7);
  });
});

describe('the due date', () => {
  beforeEach(() => app.services.clock.advanceDays(3));

  it.each([
    ['water_change', 'water_change', '2027-03-09'],
    ['root_check', 'root_check', '2027-03-11'],
    ['first_roots', 'root_check', '2027-03-11'],
    ['new_leaf', 'root_check', '2027-03-08'],
  ])('after logging %s early, of the %s reminder, is %s', async (type, kind, expectedDueDate) => {
    await logEventOfType(type);

    expect(getDueDate(kind)).toBe(expectedDueDate);
  });

  it('follows a backdated completion', async () => {
    const eventId = await logEventOfType('water_change');

    await app.store.dispatch(
      editEvent(cuttingId, { eventId, at: toInstant('2027-03-02', '18:00'), note: null }),
    );

    expect(getDueDate('water_change')).toBe('2027-03-07');
  });

  it('returns to the first interval when the only completion is deleted', async () => {
    const eventId = await logEventOfType('water_change');

    await app.store.dispatch(deleteEvent(cuttingId, eventId));

    expect(getDueDate('water_change')).toBe('2027-03-06');
  });

  it('follows the previous completion when the last one is deleted', async () => {
    await logEventOfType('water_change');
    app.services.clock.advanceDays(2);
    const eventId = await logEventOfType('water_change');

    await app.store.dispatch(deleteEvent(cuttingId, eventId));

    expect(getDueDate('water_change')).toBe('2027-03-09');
  });
});

it('logs one event for two completions of the same due date', async () => {
  app.services.clock.advanceDays(5);
  const completion = {
    reminderId: getReminder(app, cuttingId, 'water_change').id,
    dueDate: '2027-03-06',
  };

  await app.store.dispatch(completeTask(cuttingId, completion));
  await app.store.dispatch(completeTask(cuttingId, completion));

  expect(getAggregate(app, cuttingId).events).toHaveLength(1);
});
