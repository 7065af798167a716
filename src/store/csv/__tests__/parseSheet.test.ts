import { parseCuttings, parseRows, parseText } from './csvTestSupport';

function createDateFile(...dates: string[]): string {
  return ['Plant;Start date', ...dates.map(date => `Pothos;${date}`)].join('\n');
}

/** Parses one Pothos row, started on 2026-03-01 unless `cells` says otherwise. */
async function parseRow(cells: Record<string, string>) {
  const row = { plant: 'Pothos', started: '2026-03-01', ...cells };
  const [parsedRow] = await parseRows(
    [Object.keys(row), Object.values(row)].map(line => line.join(';')).join('\n'),
  );
  return parsedRow;
}

describe('dates', () => {
  it.each([
    '2026/3/25',
    '20260325',
    '2026-03-25T23:30:00+01:00',
    '25.03.2026',
    '25. 3. 2026',
    '3/25/26',
    '3/25/2026 1:05 PM',
    '25-Mar-26',
    'March 25th, 2026',
    'Wednesday, 25 MARCH 2026',
    '25. März 2026',
    '25 de marzo de 2026',
    'mercredi 25 mars 2026',
    '25 marca 2026 r.',
    '2026年3月25日(水)',
    '2026年3月25日水曜日',
    '26年3月25日',
    '２０２６年３月２５日 午後1:05',
    '2026/3/25 13時05分',
    '令和8年3月25日',
    'R8.3.25',
    '25. Mrz 26',
    'Mittwoch, 25. März 2026 um 13:05',
    '25 mars 2026 à 13h05',
    'mer. 25-mars-26',
    '25 III 2026',
    'środa, 25 marca 2026 13:05:00',
    '46106',
    '46106,5451',
  ])('reads %s', async started => {
    expect((await parseRow({ started }))?.cutting?.details.startDate).toBe('2026-03-25');
  });

  it.each([
    '31/02/2026',
    'March 25',
    'March 2026',
    '2026',
    'spring',
    '1926-03-25',
    '1 Foo 2026',
    '12-14 May',
    'May 12–14',
  ])('reports %s as invalid', async started => {
    expect((await parseRow({ started }))?.problems).toMatchObject([{ code: 'invalid_date' }]);
  });

  it('asks for the order when no date shows it', async () => {
    expect(await parseText(createDateFile('03/04/2026'))).toEqual({
      ambiguousDate: { text: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
      rows: null,
    });
  });

  it('asks for the order when the file uses both', async () => {
    const { rows } = await parseText(createDateFile('03/04/2026', '25/03/2026', '03/25/2026'));
    expect(rows).toBeNull();
  });

  it('asks whether a two-digit year is first or last when no date shows it', async () => {
    expect((await parseText(createDateFile('26/03/25'))).ambiguousDate).toEqual({
      text: '26/03/25',
      dayFirst: '2025-03-26',
      yearFirst: '2026-03-25',
    });
  });

  it.each([
    ['26/03/25', '26/04/02'],
    ['26-03-25', '25-12-31'],
    ['25.03.26', '02.04.26'],
    ['25. 3. 26', '31. 12. 25'],
  ])('takes the position of the year in %s from %s', async (date, otherDate) => {
    const [cutting] = await parseCuttings(createDateFile(date, otherDate));
    expect(cutting?.details.startDate).toBe('2026-03-25');
  });

  it('does not ask when day and month are equal', async () => {
    expect((await parseText(createDateFile('04/04/2026'))).ambiguousDate).toBeNull();
  });

  it('takes the order from another date in the file', async () => {
    const [cutting] = await parseCuttings(createDateFile('03/04/2026', '03/25/2026'));
    expect(cutting?.details.startDate).toBe('2026-03-04');
  });

  it('asks again when the chosen order does not fit the dates', async () => {
    expect((await parseText(createDateFile('03/04/2026'), 'yearFirst')).rows).toBeNull();
  });

  it('uses the order that the user chose', async () => {
    const [row] = await parseRows(createDateFile('03/04/2026'), 'dayFirst');
    expect(row?.cutting?.details.startDate).toBe('2026-04-03');
  });
});

describe('progress', () => {
  it.each<[Record<string, string>, object]>([
    [{ status: 'Dead' }, { outcome: 'failed', stage: 1 }],
    [{ status: 'potted up' }, { outcome: 'potted', stage: 8 }],
    [{ status: 'Roots forming' }, { outcome: null, stage: 5 }],
    [{ stage: 'Potted' }, { outcome: null, stage: 8 }],
    [{ stage: '6.0' }, { outcome: null, stage: 6 }],
    [{ outcome: 'none' }, { outcome: null }],
    [{ archived: 'YES' }, { outcome: 'none' }],
    [{ ended: '2026-04-01' }, { outcome: 'none' }],
    [{ 'first roots': '2026-03-10' }, { stage: 4 }],
    [{ 'first roots': 'n/a' }, { stage: 1, firstRootsDate: null }],
    [{ stage: 'Potted', ended: '2026-04-01' }, { outcome: 'potted' }],
    [{ stage: '8', archived: 'true', outcome: 'none' }, { outcome: 'none' }],
    [{ archived: 'WAHR' }, { outcome: 'none' }],
    [{ archived: 'FAŁSZ' }, { outcome: null }],
    [{ 'failure reason': 'None' }, { outcome: null, failureReason: null }],
    [{ 'cause of death': 'the cat' }, { outcome: 'failed', failureReason: 'other' }],
  ])('reads %j as %j', async (cells, expected) => {
    expect((await parseRow(cells))?.cutting).toMatchObject(expected);
  });
});

describe('bad rows', () => {
  it.each<[string, string, Record<string, string>]>([
    ['missing', 'parentPlant', { plant: ' ' }],
    ['missing', 'startDate', { started: '' }],
    ['too_long', 'parentPlant', { plant: 'a'.repeat(61) }],
    ['too_long', 'notes', { notes: 'a'.repeat(501) }],
    ['future_date', 'startDate', { started: '2026-06-16' }],
    ['before_start', 'endDate', { ended: '2026-02-28' }],
    ['unknown_value', 'method', { method: 'aeroponics' }],
    ['unknown_value', 'stage', { stage: '9' }],
    ['unknown_value', 'stage', { stage: '-3' }],
    ['invalid_quantity', 'quantity', { quantity: '0' }],
    ['invalid_quantity', 'quantity', { quantity: '2.5' }],
    ['invalid_quantity', 'quantity', { quantity: '1.000' }],
    ['contradiction', 'outcome', { status: 'Active', ended: '2026-04-01' }],
    ['contradiction', 'archived', { archived: 'no', outcome: 'failed' }],
  ])('reports %s in %s (case %#)', async (code, field, cells) => {
    expect(await parseRow(cells)).toMatchObject({ cutting: null, problems: [{ code, field }] });
  });

  it('reports every problem of a row', async () => {
    expect((await parseRow({ plant: '', method: 'glue' }))?.problems).toHaveLength(2);
  });

  it('reports a row that an unquoted comma has split', async () => {
    const [row] = await parseRows('Plant,Date,Notes\nPothos,2026-03-01,one, two');
    expect(row?.problems).toEqual([{ code: 'extra_cells' }]);
  });

  it('reports a repeated cutting_id', async () => {
    const line = '7b1e4c0a-52d3-4f6e-8a19-3c5d7e9f1a2b,Pothos,2026-03-01\n';
    const rows = await parseRows(`cutting_id,plant,date\n${line}${line}`);
    expect(rows.map(row => row.problems)).toEqual([[], [{ code: 'duplicate_id' }]]);
  });
});

it('derives the id that earlier releases derived for the same row', async () => {
  expect((await parseRow({}))?.cutting?.id).toBe('95ec6ea6-5134-5495-87c0-a6c270ce8011');
});
