import fc from 'fast-check';
import { addCutting, addCuttings, unlockApp } from '../../../../dev/testing/cuttings';
import { launchApp, relaunchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { toCalendarDate, toInstant } from '../../../domain/calendar';
import { getCuttingResult } from '../../../domain/insights/cuttingResult';
import { isLive, STAGES } from '../../../domain/records';
import { getStageAt } from '../../../domain/stages';
import { archiveCutting, deleteCutting, editCutting, logEvent } from '../../library/cuttingThunks';
import { importRows } from '../importRows';
import {
  exportText,
  getAggregates,
  getCuttings,
  IMPORT_OPTIONS,
  importText,
  parseRows,
  TODAY,
} from './csvTestSupport';

const ROOTED_FILE = 'Plant,Started,First roots\nPothos,2026-03-01,2026-03-14';

let app: TestApp;

async function launchDevice(): Promise<TestApp> {
  const device = await launchApp();
  device.services.clock.setNow(toInstant(TODAY, '08:00'));
  return device;
}

function createFile(rowCount: number, status: string): string {
  const lines = Array.from({ length: rowCount }, (_, index) => `P${index},2026-03-01,${status}`);
  return ['Plant,Started,Status', ...lines].join('\n');
}

beforeEach(async () => {
  app = await launchDevice();
});

describe('records', () => {
  it('dates the first roots for the statistics', async () => {
    await importText(app, ROOTED_FILE);
    expect(getAggregates(app).map(getCuttingResult)).toMatchObject([
      { firstRoots: { dayNumber: 14 } },
    ]);
  });

  it.each([4, 7])(
    'dates stage %i at the start when the row has no first-roots date',
    async stage => {
      await importText(app, `Plant,Started,Stage\nPothos,2026-03-01,${stage}`);
      expect(getAggregates(app)).toMatchObject([
        {
          events: [{ type: 'stage_change', stageTo: stage, at: toInstant('2026-03-01', '12:00') }],
        },
      ]);
    },
  );

  it('gives every row past events that replay to its stage in any arrival order', async () => {
    await unlockApp(app);
    const lines = STAGES.flatMap(stage =>
      ['', '2026-03-14', TODAY].flatMap(firstRoots =>
        ['', 'failed'].map(outcome => `P${stage},2026-03-01,${stage},${firstRoots},${outcome}`),
      ),
    );
    await importText(app, ['Plant,Started,Stage,First roots,Outcome', ...lines].join('\n'));

    expect(getAggregates(app)).toHaveLength(lines.length);
    for (const { cutting, events } of getAggregates(app)) {
      expect(`P${cutting.stage}`).toBe(cutting.parentPlant);
      expect(getStageAt([...events].reverse(), app.services.clock.getNow())).toBe(cutting.stage);
    }
  });

  it('ends a finished row with no end date on its latest known date', async () => {
    await importText(app, 'Plant,Started,First roots,Status\nA,2026-03-01,2026-03-14,gifted');
    expect(toCalendarDate(getCuttings(app)[0]?.archivedAt ?? 0)).toBe('2026-03-14');
  });

  it('sets up reminders for active rows only', async () => {
    await importText(app, 'Plant,Started,Status\nA,2026-03-01,\nB,2026-03-01,failed');
    expect(getAggregates(app).map(({ reminders }) => reminders.length)).toEqual([2, 0]);
  });

  it('sets up no reminders when they are declined', async () => {
    await importText(app, ROOTED_FILE, { reminderTime: null });
    expect(getAggregates(app)).toMatchObject([{ reminders: [] }]);
  });

  it('uses the chosen method only for rows that name none', async () => {
    const text = 'Plant,Started,Method\nA,2026-03-01,\nB,2026-03-01,soil';
    await importText(app, text, { defaultMethod: 'leca' });
    expect(getCuttings(app).map(({ method }) => method)).toEqual(['leca', 'soil']);
  });
});

describe('repeated imports', () => {
  it('adds two identical rows as two cuttings, once', async () => {
    const text = 'Plant,Started\nPothos,2026-03-01\nPothos,2026-03-01';
    expect((await importText(app, text)).addedCount).toBe(2);
    expect((await importText(app, text)).addedCount).toBe(0);
  });

  it('keeps an edit made since the first import', async () => {
    await importText(app, ROOTED_FILE);
    await app.store.dispatch(editCutting(getCuttings(app)[0]?.id ?? '', { label: 'Edited' }));
    await importText(app, ROOTED_FILE);
    expect(getCuttings(app)).toMatchObject([{ label: 'Edited' }]);
  });

  it('creates the same record ids on two devices', async () => {
    const otherDevice = await launchDevice();
    const getIds = (device: TestApp) =>
      getAggregates(device).flatMap(({ cutting, events, reminders }) =>
        [cutting, ...events, ...reminders].map(({ id }) => id),
      );
    await importText(app, ROOTED_FILE);
    await importText(otherDevice, ROOTED_FILE);
    expect(new Set(getIds(app)).size).toBe(4);
    expect(getIds(otherDevice)).toEqual(getIds(app));
  });

  it('leaves a deleted cutting deleted', async () => {
    await importText(app, ROOTED_FILE);
    await app.store.dispatch(deleteCutting(getCuttings(app)[0]?.id ?? ''));
    await importText(app, ROOTED_FILE);
    expect(getCuttings(app)).toEqual([]);
  });

  it('restores a deleted cutting on request', async () => {
    await importText(app, ROOTED_FILE);
    await app.store.dispatch(deleteCutting(getCuttings(app)[0]?.id ?? ''));
    await importText(app, ROOTED_FILE, { restoresDeleted: true });
    expect(getAggregates(app).map(({ events }) => events.filter(isLive).length)).toEqual([1]);
  });

  it('resumes after a kill at any storage write', async () => {
    // More rows than one write holds.
    const text = createFile(12, 'potted');
    let mutationCount = 0;
    for (let isComplete = false; !isComplete; mutationCount++) {
      const killedApp = await launchDevice();
      killedApp.services.storage.remainingMutationCount = mutationCount;
      ({ isComplete } = await importText(killedApp, text));
      killedApp.services.storage.remainingMutationCount = Infinity;

      const nextApp = await relaunchApp(killedApp);
      await importText(nextApp, text);

      expect(getAggregates(nextApp).map(({ events }) => events.length)).toEqual(Array(12).fill(1));
    }
    expect(mutationCount).toBeGreaterThan(12);
  });

  it('stops when it is aborted', async () => {
    const controller = new AbortController();
    const rows = await parseRows(createFile(25, 'potted'));
    const job = { signal: controller.signal, onProgress: () => controller.abort() };
    const result = await app.store.dispatch(importRows(rows, IMPORT_OPTIONS, job));
    expect(result).toEqual({ isComplete: false, addedCount: 0 });
  });
});

describe('free limit', () => {
  it('fills the free slots in file order and adds every finished row', async () => {
    await addCuttings(app, 3);
    await importText(app, `${createFile(4, 'active')}\nOld,2026-03-01,failed`);
    const names = getCuttings(app).map(({ parentPlant }) => parentPlant);
    expect(names.slice(3)).toEqual(['P0', 'P1', 'Old']);
  });

  it('adds the waiting rows when the file is imported after the unlock', async () => {
    await importText(app, createFile(8, 'active'));
    await unlockApp(app);
    expect((await importText(app, createFile(8, 'active'))).addedCount).toBe(3);
  });
});

describe('exported files', () => {
  it('restores the fields, lineage and dates of a cutting export on another device', async () => {
    const sourceCuttingId = await addCutting(app, { startDate: '2026-05-01', quantity: 6 });
    await addCutting(app, { sourceCuttingId, location: 'Hall', hasRootingHormone: true });
    await app.store.dispatch(logEvent(sourceCuttingId, { type: 'first_roots' }));
    await app.store.dispatch(
      archiveCutting(sourceCuttingId, { outcome: 'failed', failureReason: 'rot', quantity: 2 }),
    );
    const text = await exportText(app, 'cuttings');
    const otherDevice = await launchDevice();
    await importText(otherDevice, text);

    expect(text).toContain(`,2026-05-01,4,true,failed,rot,${TODAY},${TODAY},2,`);
    expect(await exportText(otherDevice, 'cuttings')).toBe(text);
  });

  it('round-trips arbitrary notes, formulas and apostrophes included', async () => {
    await unlockApp(app);
    const unit = fc.constantFrom(...`='+-@",; \t\nü绿🌱a`);
    const notes = fc
      .sample(fc.string({ unit, maxLength: 6 }), { seed: 6, numRuns: 120 })
      .map(note => note.trim() || null);
    const ids = await Promise.all(notes.map(note => addCutting(app, { notes: note })));
    const rows = await parseRows(await exportText(app, 'cuttings'));
    const noteById = new Map(rows.map(({ cutting }) => [cutting?.id, cutting?.details.notes]));
    expect(ids.map(id => noteById.get(id))).toEqual(notes);
  });

  it('adds nothing from its own cutting export', async () => {
    await addCuttings(app, 2);
    expect((await importText(app, await exportText(app, 'cuttings'))).addedCount).toBe(0);
  });

  it('reads its cutting export the same after German Excel has saved it', async () => {
    const id = await addCutting(app, { startDate: '2026-05-01', notes: '-2 leaves', quantity: 3 });
    await app.store.dispatch(logEvent(id, { type: 'first_roots' }));
    const text = await exportText(app, 'cuttings');
    const savedText = text
      .replace(/,(\d{4})-(\d\d)-(\d\d)(?=,)/g, ',$3.$2.$1')
      .replaceAll(',', ';')
      .replaceAll('"', '')
      .replaceAll('false', 'FALSCH');
    expect(await parseRows(savedText)).toEqual(await parseRows(text));
  });

  it('refuses an event export', async () => {
    await app.store.dispatch(logEvent(await addCutting(app), { type: 'new_leaf' }));
    await expect(importText(app, await exportText(app, 'events'))).rejects.toMatchObject({
      reason: 'event_export',
    });
  });
});
