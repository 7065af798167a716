import { addCutting, getAggregate } from '../../../../dev/testing/cuttings';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { getHistory } from '../../../domain/events';
import { i18n } from '../../../i18n/i18n';
import { undoLastAction } from '../../../store/feedback/undoThunks';
import { createEventSchema } from '../components/detail/detailSchemas';
import { quickLogEvent } from '../components/detail/detailThunks';

let app: TestApp;
let cuttingId: string;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app, { startDate: '2027-02-20' });
});

function logNewLeaf() {
  return app.store.dispatch(quickLogEvent(cuttingId, 'new_leaf'));
}

function getEvents() {
  return getHistory(getAggregate(app, cuttingId).events);
}

describe('quickLogEvent', () => {
  it('logs one event for a double tap', async () => {
    await Promise.all([logNewLeaf(), logNewLeaf()]);

    expect(getEvents()).toHaveLength(1);
  });

  it('keeps the Undo of the first tap of a double tap', async () => {
    await Promise.all([logNewLeaf(), logNewLeaf()]);

    await app.store.dispatch(undoLastAction());

    expect(getEvents()).toHaveLength(0);
  });

  it('logs two events for taps a second apart', async () => {
    await logNewLeaf();
    app.services.clock.setNow(app.services.clock.getNow() + 1000);
    await logNewLeaf();

    expect(getEvents()).toHaveLength(2);
  });

  it('logs again directly after an Undo', async () => {
    await logNewLeaf();
    await app.store.dispatch(undoLastAction());
    await logNewLeaf();

    expect(getEvents()).toHaveLength(1);
  });

  it('plays a haptic', async () => {
    await logNewLeaf();

    expect(app.services.device.hapticFeedbackCount).toBe(1);
  });
});

describe('createEventSchema', () => {
  const EVENT_INSTANT = Date.parse('2027-03-01T10:00:30+01:00');

  async function parseEdit(values: { date?: string; time?: string }, startDate = '2027-02-20') {
    app.services.clock.setNow(EVENT_INSTANT);
    await logNewLeaf();
    const [event] = getEvents();
    if (!event) {
      throw new Error('Expected quickLogEvent to log an event');
    }
    const cutting = { ...getAggregate(app, cuttingId).cutting, startDate };
    const t = i18n.getFixedT(null, 'cuttingDetail');
    return createEventSchema(t, cutting, event, app.services.clock).safeParse({
      date: '2027-03-01',
      time: '10:00',
      note: '',
      ...values,
    });
  }

  it('keeps the seconds of an unchanged time', async () => {
    const { data } = await parseEdit({});

    expect(data?.at).toBe(EVENT_INSTANT);
  });

  it.each([
    ['a date before the start date', { date: '2027-02-19' }, 'date'],
    ['a date after today', { date: '2027-03-02' }, 'date'],
    ['a later time today', { time: '10:01' }, 'time'],
  ])('rejects %s', async (_description, values, expectedField) => {
    const { error } = await parseEdit(values);

    expect(error?.issues.map(issue => issue.path)).toEqual([[expectedField]]);
  });

  it('accepts an unchanged date that precedes the start date', async () => {
    const { success } = await parseEdit({}, '2027-03-05');

    expect(success).toBe(true);
  });
});
