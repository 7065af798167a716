import { v4 as createUuid } from 'uuid';
import {
  addCutting,
  addCuttings,
  DEFAULT_DETAILS,
  getAggregate,
  unlockApp,
} from '../../../../dev/testing/cuttings';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { runUndoableAction, undoLastAction } from '../../feedback/undoThunks';
import {
  archiveCutting,
  createCutting,
  deleteCutting,
  editCutting,
  logEvent,
  unarchiveCutting,
} from '../../library/cuttingThunks';
import { selectActiveCount } from '../../library/librarySelectors';
import { yieldToEventLoop } from '../../yieldToEventLoop';

const POTTED = { outcome: 'potted', failureReason: null } as const;
const DETAILS = { ...DEFAULT_DETAILS, startDate: '2027-03-01' };

function createNewCutting(sourceCuttingId: string | null = null) {
  return createCutting({ id: createUuid(), details: DETAILS, reminderTime: null, sourceCuttingId });
}

function getLimitState({ store }: TestApp) {
  const state = store.getState();
  return { activeCount: selectActiveCount(state), isSheetOpen: state.feedback.isUpgradeSheetOpen };
}

describe('at the free limit', () => {
  const REFUSED = { activeCount: 5, isSheetOpen: true };
  let app: TestApp;
  let cuttingId: string;

  beforeEach(async () => {
    app = await launchApp();
    cuttingId = await addCutting(app);
    await addCuttings(app, 4);
  });

  it('refuses a new cutting', async () => {
    await app.store.dispatch(createNewCutting());

    expect(getLimitState(app)).toEqual(REFUSED);
  });

  it('refuses another cutting of the same plant', async () => {
    await app.store.dispatch(createNewCutting(cuttingId));

    expect(getLimitState(app)).toEqual(REFUSED);
  });

  it('refuses to unarchive', async () => {
    await app.store.dispatch(archiveCutting(cuttingId, POTTED));
    await addCutting(app);

    await app.store.dispatch(unarchiveCutting(cuttingId));

    expect(getLimitState(app)).toEqual(REFUSED);
  });

  it.each([
    ['archiving', (id: string) => archiveCutting(id, POTTED)],
    ['deletion', deleteCutting],
  ])('refuses the Undo of %s once another cutting has been added', async (_name, createAction) => {
    await app.store.dispatch(runUndoableAction(createAction(cuttingId), 'Removed'));
    await addCutting(app);

    await app.store.dispatch(undoLastAction());

    expect(getLimitState(app)).toEqual(REFUSED);
  });

  it('accepts only one of two concurrent additions after one cutting is archived', async () => {
    await app.store.dispatch(archiveCutting(cuttingId, POTTED));

    await Promise.all([
      app.store.dispatch(createNewCutting()),
      app.store.dispatch(unarchiveCutting(cuttingId)),
    ]);

    expect(getLimitState(app)).toEqual(REFUSED);
  });
});

describe('over the free limit after a refund', () => {
  let app: TestApp;
  let cuttingId: string;

  beforeEach(async () => {
    app = await launchApp();
    await unlockApp(app);
    await addCuttings(app, 6);
    cuttingId = await addCutting(app);
    app.services.billing.refundPurchase();
    await yieldToEventLoop();
  });

  it('keeps every cutting active and refuses a new one', async () => {
    await app.store.dispatch(createNewCutting());

    expect(getLimitState(app)).toEqual({ activeCount: 7, isSheetOpen: true });
  });

  it('logs an event', async () => {
    await app.store.dispatch(logEvent(cuttingId, { type: 'first_roots' }));

    expect(getAggregate(app, cuttingId).cutting.stage).toBe(4);
  });

  it('saves an edit', async () => {
    await app.store.dispatch(editCutting(cuttingId, { ...DETAILS, label: 'Top cutting' }));

    expect(getAggregate(app, cuttingId).cutting.label).toBe('Top cutting');
  });
});
