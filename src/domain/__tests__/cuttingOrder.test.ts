import { addCutting, getAggregate } from '../../../dev/testing/cuttings';
import { launchApp } from '../../../dev/testing/launchApp';
import { pauseRootingReminders } from '../../store/library/cuttingThunks';
import { preserveOrder, sortByNextDue } from '../cuttingOrder';

describe('sortByNextDue', () => {
  async function addAndSort(reminderTimes: (string | null)[], pausedIndex?: number) {
    const app = await launchApp();
    const { clock } = app.services;
    const ids: string[] = [];
    for (const [index, reminderTime] of reminderTimes.entries()) {
      clock.setNow(clock.getNow() + 1);
      const id = await addCutting(app, { reminderTime });
      if (index === pausedIndex) {
        await app.store.dispatch(pauseRootingReminders(id));
      }
      ids.push(id);
    }
    return sortByNextDue(ids.map(id => getAggregate(app, id))).map(({ id }) => ids.indexOf(id));
  }

  it('puts the earliest reminder first', async () => {
    expect(await addAndSort(['09:00', '08:00', '10:00'])).toEqual([1, 0, 2]);
  });

  it('puts the newest cutting first among equal due times', async () => {
    expect(await addAndSort(['09:00', '09:00', '09:00'])).toEqual([2, 1, 0]);
  });

  it('puts cuttings without reminders last, newest first', async () => {
    expect(await addAndSort([null, '09:00', null])).toEqual([1, 2, 0]);
  });

  it('ignores paused reminders', async () => {
    expect(await addAndSort(['09:00', '08:00'], 1)).toEqual([0, 1]);
  });
});

describe('preserveOrder', () => {
  it('keeps the previous order of known ids', () => {
    expect(preserveOrder(['b', 'c', 'a'], ['a', 'b', 'c'])).toEqual(['a', 'b', 'c']);
  });

  it('drops removed ids', () => {
    expect(preserveOrder(['c', 'a'], ['a', 'b', 'c'])).toEqual(['a', 'c']);
  });

  it('inserts new ids at their sorted indexes', () => {
    expect(preserveOrder(['x', 'b', 'y', 'a'], ['a', 'b'])).toEqual(['x', 'a', 'y', 'b']);
  });
});
