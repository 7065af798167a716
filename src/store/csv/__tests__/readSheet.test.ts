import { launchApp } from '../../../../dev/testing/launchApp';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from '../../../domain/csv/importError';
import { pickSheet, readSheet } from '../readSheet';
import { parseCuttings, parseRows, readText } from './csvTestSupport';

const CLEAN_FILE =
  'Plant,Start date,Method,Quantity\nGrünlilie,2026-03-25,water,3\nFicus,2026-01-05,air_layer,1\n';

it('reads a clean file', async () => {
  expect(await parseCuttings(CLEAN_FILE)).toMatchObject([
    {
      details: { parentPlant: 'Grünlilie', startDate: '2026-03-25', method: 'water', quantity: 3 },
    },
    { details: { parentPlant: 'Ficus', startDate: '2026-01-05', method: 'air_layer' } },
  ]);
});

it.each([
  ['semicolons', CLEAN_FILE.replaceAll(',', ';')],
  ['tabs', CLEAN_FILE.replaceAll(',', '\t')],
  ['a byte-order mark', `\uFEFF${CLEAN_FILE}`],
  ['CR line endings', CLEAN_FILE.replaceAll('\n', '\r')],
  ['mixed line endings', CLEAN_FILE.replace('\n', '\r\n')],
  ['no final line ending', CLEAN_FILE.trim()],
  ['decomposed accents', CLEAN_FILE.normalize('NFD')],
  ['spaces around cells', CLEAN_FILE.replaceAll(',', ' ,\u00a0')],
  ['empty rows', CLEAN_FILE.replaceAll('\n', '\n\n,,,\n')],
  ['rows of unticked checkboxes', `${CLEAN_FILE},,,FALSE\n`],
  ['rows of unticked German checkboxes', `${CLEAN_FILE},,,FALSCH\n`],
  ['empty trailing columns', CLEAN_FILE.replaceAll('\n', ',,,\n')],
  ['a dated title', `Updated,2026-06-01\n${CLEAN_FILE}`],
  ['a title with commas', `Cuttings, 2026, all\n\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['a separator hint', `sep=;\n${CLEAN_FILE.replaceAll(',', ';')}`],
  ['quantities in scientific notation', CLEAN_FILE.replace(',3', ',3.00E+00')],
  ['decimal quantities', CLEAN_FILE.replace(',3', ',3.0')],
  [
    'other headings and spellings',
    'QTY,Medium,DATE  TAKEN (d/m),plant_name\nx3,In Water,25/3/26,Grünlilie\n,AIR LAYERING,5/1/26,Ficus',
  ],
])('reads a file with %s as it does the clean file', async (_description, text) => {
  expect(await parseCuttings(text)).toEqual(await parseCuttings(CLEAN_FILE));
});

it('numbers rows as a spreadsheet does', async () => {
  const rows = await parseRows(
    'Title\n\nPlant,Date,Notes\nA,2026-01-05,"two\nlines"\n\nB,2026-01-05,',
  );
  expect(rows.map(row => row.rowNumber)).toEqual([4, 6]);
});

it('keeps multi-byte text and quoted line breaks intact across chunk boundaries', async () => {
  const notes = Array.from({ length: 3_000 }, (_, index) => `绿萝🌱 "${index}",\nline`);
  const lines = notes.map(note => `A,2026-01-05,"${note.replaceAll('"', '""')}"`);
  const { rows } = await readText(['Plant,Date,Notes', ...lines].join('\r\n'));
  expect(rows.map(row => [row.rowNumber, row.cells[2]])).toEqual(
    notes.map((note, index) => [index + 2, note]),
  );
});

it('prefers the more specific of two headings for a field', async () => {
  const { mapping } = await readText('Name,Date,Plant,Start date\nA,2026-01-05,B,2026-01-06');
  expect(mapping).toEqual({ parentPlant: 2, startDate: 3 });
});

it('does not take a column of plant numbers for the plant', async () => {
  const { mapping } = await readText('Plant #,Name,Date,# of cuttings\n1,A,2026-01-05,2');
  expect(mapping).toEqual({ parentPlant: 1, startDate: 2, quantity: 3 });
});

it('distinguishes headings by their bracketed text', async () => {
  const { mapping } = await readText('Plant,Date (rooted),Date (started)\nA,,2026-01-05');
  expect(mapping).toEqual({ parentPlant: 0, firstRootsDate: 1, startDate: 2 });
});

it('keeps the rows above a second table that has more headings', async () => {
  const rows = await parseRows('Plant,Date,\nA,2026-01-05,\n\nPlant,Date,Notes\nB,2026-01-06,');
  expect(rows.map(row => row.rowNumber)).toEqual([2, 4, 5]);
});

it('finds a header whose words are unknown', async () => {
  const sheet = await readText('Stekjes\nWat;Wanneer\nPothos;5 Jan 2026');
  expect(sheet).toMatchObject({ header: { cells: ['Wat', 'Wanneer'] }, rows: [{ rowNumber: 3 }] });
});

it('keeps the first row of a file with no header', async () => {
  const sheet = await readText('Pothos,2026-01-05\nFicus,2026-01-06');
  expect(sheet).toMatchObject({ header: null, rows: [{ rowNumber: 1 }, { rowNumber: 2 }] });
});

it.each([
  ['UTF-16', Buffer.from(`\uFEFF${CLEAN_FILE}`, 'utf16le')],
  ['UTF-16 with no byte-order mark', Buffer.from('Plant,Date', 'utf16le')],
  ['Windows-1252', Buffer.from(CLEAN_FILE, 'latin1')],
  ['workbook', Buffer.from('PK\x03\x04\x14\x00', 'latin1')],
])('refuses a %s file', async (_description, bytes) => {
  await expect(readSheet(bytes)).rejects.toMatchObject({ reason: 'not_utf8' });
});

it.each(['', 'Plant,Start date\n,\n'])('refuses the file %j, which has no rows', async text => {
  await expect(readText(text)).rejects.toMatchObject({ reason: 'empty' });
});

it('names the row of a quote that would hide the rows after it', async () => {
  await expect(readText(CLEAN_FILE.replace('Grün', '"Grün'))).rejects.toMatchObject({
    reason: 'unclosed_quote',
    rowNumber: 2,
  });
});

it('refuses more rows than the limit', async () => {
  const text = `Plant,Date\n${'A,2026-01-05\n'.repeat(MAX_ROW_COUNT + 1)}`;
  await expect(readText(text)).rejects.toMatchObject({ reason: 'too_many_rows' });
});

it('refuses a file over 10 MB without reading it', async () => {
  const { services, store } = await launchApp();
  services.documentPicker.document = { name: 'a.csv', content: new Uint8Array(MAX_FILE_BYTES + 1) };
  services.fileSystem.readFaults.error = new Error('Unexpected read');
  await expect(store.dispatch(pickSheet())).rejects.toMatchObject({ reason: 'too_large' });
});

it('deletes its copy of the picked file', async () => {
  const { services, store } = await launchApp();
  services.documentPicker.document = { name: 'a.csv', content: CLEAN_FILE };
  await store.dispatch(pickSheet());
  expect(services.fileSystem.listFiles()).toEqual([]);
});
