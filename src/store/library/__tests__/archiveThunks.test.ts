import { addCutting, getAggregate, getReminder } from '../../../../dev/testing/cuttings';
import { launchApp } from '../../../../dev/testing/launchApp';
import { getHistory } from '../../../domain/events';
import {
  archiveCutting,
  correctOutcome,
  deleteCutting,
  logEvent,
  unarchiveCutting,
} from '../cuttingThunks';
import { selectArchivedAggregates } from '../librarySelectors';

const FAILED_FROM_ROT = { outcome: 'failed', failureReason: 'rot' };

let app;
let cuttingId;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app, { quantity: 6, startDate: '2027-02-10' });
});

const getArchivedAggregates = () => selectArchivedAggregates(app.store.getState());

it('logs the potting of a cutting that is archived as potted', async () => {
  await app.store.dispatch(archiveCutting(cuttingId, { outcome: 'potted', failureReason: null }));

  expect(getAggregate(app, cuttingId)).toMatchObject({
    cutting: { archived: true, outcome: 'potted', stage: 8 },
    events: [{ type: 'potted' }],
  });
});

it('drops the failure reason when the outcome is corrected to given', async () => {
  await app.store.dispatch(archiveCutting(cuttingId, FAILED_FROM_ROT));
  const { archivedAt } = getAggregate(app, cuttingId).cutting;

  await app.store.dispatch(
    correctOutcome(cuttingId, { ...FAILED_FROM_ROT, outcome: 'given', archivedAt }),
  );

  expect(getAggregate(app, cuttingId).cutting).toMatchObject({
    outcome: 'given',
    failureReason: null,
  });
});

it('clears the outcome of an unarchived cutting', async () => {
  await app.store.dispatch(archiveCutting(cuttingId, FAILED_FROM_ROT));

  await app.store.dispatch(unarchiveCutting(cuttingId));

  expect(getAggregate(app, cuttingId).cutting).toMatchObject({
    archived: false,
    outcome: null,
    failureReason: null,
    archivedAt: null,
  });
});

it('makes a reminder that lapsed in the archive due on the day of unarchiving', async () => {
  await app.store.dispatch(archiveCutting(cuttingId, FAILED_FROM_ROT));
  app.services.clock.advanceDays(40);

  await app.store.dispatch(unarchiveCutting(cuttingId));

  expect(getReminder(app, cuttingId, 'water_change').nextDueDate).toBe('2027-04-10');
});

describe('archiving part of a batch', () => {
  beforeEach(async () => {
    await app.store.dispatch(logEvent(cuttingId, { type: 'first_roots' }));
    app.services.clock.advanceDays(4);
    await app.store.dispatch(archiveCutting(cuttingId, { ...FAILED_FROM_ROT, quantity: 2 }));
  });

  it('leaves the rest active', () => {
    expect(getAggregate(app, cuttingId).cutting).toMatchObject({ quantity: 4, archived: false });
  });

  it('archives a record with the batch’s start date and first-roots time', () => {
    const firstRootsAt = getAggregate(app, cuttingId).events[0].at;

    expect(getArchivedAggregates()).toMatchObject([
      {
        cutting: {
          quantity: 2,
          startDate: '2027-02-10',
          splitFromCuttingId: cuttingId,
          ...FAILED_FROM_ROT,
        },
        events: [{ type: 'first_roots', at: firstRootsAt }],
      },
    ]);
  });

  it('keeps the split record’s history when the batch is deleted', async () => {
    await app.store.dispatch(deleteCutting(cuttingId));

    expect(getHistory(getArchivedAggregates()[0].events)).toMatchObject([{ type: 'first_roots' }]);
  });
});

it('archives the batch itself when quantity covers all of it', async () => {
  await app.store.dispatch(archiveCutting(cuttingId, { ...FAILED_FROM_ROT, quantity: 6 }));

  expect(getArchivedAggregates().map(({ id }) => id)).toEqual([cuttingId]);
});
