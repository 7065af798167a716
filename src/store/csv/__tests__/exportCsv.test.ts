import Papa from 'papaparse';
import { addCutting, getAggregate } from '../../../../dev/testing/cuttings';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { setTimeZone } from '../../../../dev/testing/setTimeZone';
import { commitCuttingAction } from '../../library/commitAction';
import { createEvent } from '../../../domain/events';
import { archiveCutting, deleteCutting, deleteEvent, logEvent } from '../../library/cuttingThunks';
import { exportCsv } from '../exportCsv';
import { exportText } from './csvTestSupport';

const HEADER =
  'cutting_id,parent_plant,label,method,start_date,stage,archived,outcome,event_type,event_at,note';

let app: TestApp;

beforeEach(async () => {
  setTimeZone('Europe/Berlin');
  app = await launchApp();
  app.services.clock.setNow(Date.parse('2026-06-15T08:30:00Z'));
});

async function exportRows() {
  const text = await exportText(app, 'events');
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data;
}

async function addCuttingWithNote(note: string, parentPlant = 'Pothos'): Promise<string> {
  const id = await addCutting(app, { parentPlant });
  await app.store.dispatch(logEvent(id, { type: 'note', note }));
  return id;
}

it('acceptance check 11: shares a file whose rows match the events of two cuttings', async () => {
  const pothosId = await addCutting(app, { label: 'Jar', startDate: '2026-06-01' });
  const ficusId = await addCutting(app, { parentPlant: 'Ficus', method: 'air_layer' });
  await app.store.dispatch(logEvent(pothosId, { type: 'water_change' }));
  app.services.clock.advanceDays(1);
  await app.store.dispatch(logEvent(pothosId, { type: 'first_roots' }));
  await app.store.dispatch(logEvent(ficusId, { type: 'note', note: 'Damp' }));

  expect((await exportText(app, 'events')).split('\r\n')).toEqual([
    `\uFEFF${HEADER}`,
    `${pothosId},Pothos,Jar,water,2026-06-01,4,false,,water_change,2026-06-15T10:30:00+02:00,`,
    `${pothosId},Pothos,Jar,water,2026-06-01,4,false,,first_roots,2026-06-16T10:30:00+02:00,`,
    `${ficusId},Ficus,,air_layer,2026-06-15,1,false,,note,2026-06-16T10:30:00+02:00,Damp`,
    '',
  ]);
  expect(app.services.sharer.sharedFiles).toMatchObject([
    { fileName: 'snipling-events-2026-06-16.csv', mimeType: 'text/csv' },
  ]);
});

it('starts with a byte-order mark and keeps accents, Chinese, quotes and line breaks', async () => {
  await addCuttingWithNote('Said "hello",\nthen left', 'Grünlilie');
  app.services.clock.advanceDays(1);
  await addCuttingWithNote('好', '绿萝');

  expect(await exportRows()).toMatchObject([
    { parent_plant: 'Grünlilie', note: 'Said "hello",\nthen left' },
    { parent_plant: '绿萝', note: '好' },
  ]);
  const bytes = app.services.fileSystem.getBytes(app.services.sharer.sharedFiles[0]?.uri ?? '');
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

it.each(['=1+1', '+1 leaf', '-2 leaves', '@home', '=1+1\nsecond line'])(
  'keeps the note %j from running as a formula',
  async note => {
    await addCuttingWithNote(note);
    expect(await exportRows()).toMatchObject([{ note: `'${note}` }]);
  },
);

it('includes the events of an archived cutting', async () => {
  const id = await addCuttingWithNote('Soft stem');
  await app.store.dispatch(archiveCutting(id, { outcome: 'failed', failureReason: 'rot' }));
  expect(await exportRows()).toMatchObject([{ archived: 'true', outcome: 'failed' }]);
});

it('omits deleted events and deleted cuttings', async () => {
  const id = await addCuttingWithNote('Deleted event');
  await app.store.dispatch(deleteEvent(id, getAggregate(app, id).events[0]?.id ?? ''));
  await app.store.dispatch(deleteCutting(await addCuttingWithNote('Deleted cutting')));
  expect(await exportRows()).toEqual([]);
});

it('writes each event once when the history spans several writes', async () => {
  const cuttingId = await addCutting(app);
  const notes = Array.from({ length: 450 }, (_, index) => `Note ${index}`);
  await app.store.dispatch(
    commitCuttingAction(cuttingId, (_aggregate, context) => ({
      events: notes.map(note => createEvent({ cuttingId, type: 'note', note }, context)),
    })),
  );
  expect((await exportRows()).map(row => row.note)).toEqual(notes);
});

it('shares only the header and shows a notice when there are no events', async () => {
  expect(await exportText(app, 'events')).toBe(`\uFEFF${HEADER}\r\n`);
  expect(app.store.getState().feedback.notice).toMatchObject({
    tone: 'info',
    message: expect.stringContaining('only its column names'),
  });
});

it('shows nothing when the share sheet is cancelled', async () => {
  await addCuttingWithNote('Fine');
  app.services.sharer.result = 'cancelled';
  await app.store.dispatch(exportCsv('events'));
  expect(app.store.getState().feedback.notice).toBeNull();
});

it('shows an error and shares nothing when the file cannot be written', async () => {
  app.services.fileSystem.writeFaults.error = new Error('ENOSPC');
  await app.store.dispatch(exportCsv('events'));
  expect(app.store.getState().feedback.notice?.tone).toBe('error');
  expect(app.services.sharer.sharedFiles).toEqual([]);
});
