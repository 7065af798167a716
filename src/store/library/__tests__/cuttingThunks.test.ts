import {
  addCutting,
  DEFAULT_DETAILS,
  getAggregate,
  getReminder,
} from '../../../../dev/testing/cuttings';
import { launchApp } from '../../../../dev/testing/launchApp';
import { getDayCount } from '../../../domain/cuttingActions';
import { isLive } from '../../../domain/records';
import {
  applyDefaultReminders,
  archiveCutting,
  createCutting,
  deleteCutting,
  editCutting,
  pauseRootingReminders,
} from '../cuttingThunks';
import { createAggregateGetter, selectActiveCount } from '../librarySelectors';

function describeReminders({ reminders }) {
  return reminders
    .filter(isLive)
    .map(({ kind, title, intervalDays }) => `${title || kind} ${intervalDays}`);
}

describe('creating a cutting', () => {
  it.each([
    ['water', ['water_change 5', 'root_check 7']],
    ['soil', ['Check moisture 3', 'root_check 7']],
    ['sphagnum', ['Check moisture 3', 'root_check 7']],
    ['perlite', ['Check moisture 3', 'root_check 7']],
    ['leca', ['water_change 7', 'root_check 7']],
    ['air_layer', ['Check moss 7', 'root_check 14']],
    ['division', ['Check moisture 3']],
  ])('gives method %s its default reminders', async (method, expectedReminders) => {
    const app = await launchApp();

    const cuttingId = await addCutting(app, { method });

    expect(describeReminders(getAggregate(app, cuttingId))).toEqual(expectedReminders);
  });

  it('creates no reminders when reminderTime is null', async () => {
    const app = await launchApp();

    const cuttingId = await addCutting(app, { reminderTime: null });

    expect(getAggregate(app, cuttingId).reminders).toEqual([]);
  });

  it('creates one cutting for two calls with the same id', async () => {
    const { store } = await launchApp();
    const id = '3f0c1d52-7a4e-4b0a-9d55-0d7f6f1f8a11';
    const newCutting = {
      id,
      details: { ...DEFAULT_DETAILS, startDate: '2027-03-01' },
      sourceCuttingId: null,
      reminderTime: '09:00',
    };

    await Promise.all([
      store.dispatch(createCutting(newCutting)),
      store.dispatch(createCutting(newCutting)),
    ]);

    expect(getAggregate({ store }, id).reminders).toHaveLength(2);
  });

  it('stores nothing when a field is invalid', async () => {
    const app = await launchApp();

    await expect(addCutting(app, { parentPlant: 'x'.repeat(61) })).rejects.toThrow('"failed"');

    expect(selectActiveCount(app.store.getState())).toBe(0);
  });
});

describe('the day count', () => {
  it.each([
    ['2027-03-01', 1],
    ['2027-02-20', 10],
    ['2027-03-04', 1],
  ])('of a cutting started on %s is %i on 2027-03-01', async (startDate, expectedDayCount) => {
    const app = await launchApp();

    const { cutting } = getAggregate(app, await addCutting(app, { startDate }));

    expect(getDayCount(cutting, '2027-03-01')).toBe(expectedDayCount);
  });

  it('stops on the day that the cutting is archived', async () => {
    const app = await launchApp();
    const cuttingId = await addCutting(app, { startDate: '2027-02-20' });

    await app.store.dispatch(archiveCutting(cuttingId, { outcome: 'given', failureReason: null }));

    expect(getDayCount(getAggregate(app, cuttingId).cutting, '2027-08-01')).toBe(10);
  });
});

describe('editing a cutting', () => {
  it('logs a method_change event when the method changes', async () => {
    const app = await launchApp();
    const cuttingId = await addCutting(app);

    await app.store.dispatch(editCutting(cuttingId, { method: 'soil' }));

    expect(getAggregate(app, cuttingId).events).toMatchObject([
      { type: 'method_change', methodFrom: 'water', methodTo: 'soil' },
    ]);
  });

  it('logs nothing when the method is unchanged', async () => {
    const app = await launchApp();
    const cuttingId = await addCutting(app);

    await app.store.dispatch(editCutting(cuttingId, { label: 'Jar 2' }));

    expect(getAggregate(app, cuttingId).events).toEqual([]);
  });

  it('replaces the old method’s reminders with the new method’s on request', async () => {
    const app = await launchApp();
    const cuttingId = await addCutting(app);
    await app.store.dispatch(editCutting(cuttingId, { method: 'air_layer' }));

    await app.store.dispatch(applyDefaultReminders(cuttingId));

    expect(describeReminders(getAggregate(app, cuttingId))).toEqual([
      'root_check 14',
      'Check moss 7',
    ]);
  });

  it('advances updatedAt although the clock moved backward', async () => {
    const app = await launchApp();
    const cuttingId = await addCutting(app);
    const previousUpdatedAt = getAggregate(app, cuttingId).cutting.updatedAt;
    app.services.clock.advanceDays(-3);

    await app.store.dispatch(editCutting(cuttingId, { label: 'Jar 2' }));

    expect(getAggregate(app, cuttingId).cutting.updatedAt).toBe(previousUpdatedAt + 1);
  });
});

it('pauses root checks but not custom tasks for a potted cutting', async () => {
  const app = await launchApp();
  const cuttingId = await addCutting(app, { method: 'soil' });

  await app.store.dispatch(pauseRootingReminders(cuttingId));

  expect(['root_check', 'custom'].map(kind => getReminder(app, cuttingId, kind).paused)).toEqual([
    true,
    false,
  ]);
});

it('tombstones a deleted cutting with its records', async () => {
  const app = await launchApp();
  const cuttingId = await addCutting(app);
  await app.store.dispatch(editCutting(cuttingId, { method: 'soil' }));

  await app.store.dispatch(deleteCutting(cuttingId));

  const { cutting, events, reminders } = createAggregateGetter(app.store.getState())(cuttingId);
  expect([cutting, ...events, ...reminders].map(isLive)).toEqual([false, false, false, false]);
});
