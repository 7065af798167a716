import Papa from 'papaparse';
import { EVENT_COLUMN_NAMES, type ColumnMapping } from './fields';
import { ImportError } from './importError';
import { isDate } from './parseDate';
import { SPREADSHEET_FALSE_VALUES, toTermKey, type Vocabulary } from './vocabulary';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 16 * 1024;
/** Empty rows included. */
const SAMPLE_LINE_COUNT = 200;
const SAMPLE_ROW_COUNT = 20;
const SAMPLE_COLUMN_COUNT = 100;
/** One known word can be a title, such as "Plants". */
const MIN_HEADER_MATCH_COUNT = 2;

export interface SheetRow {
  /** As a spreadsheet numbers it: from 1, empty rows included. */
  rowNumber: number;
  cells: readonly string[];
}

export interface SheetLayout {
  delimiter: string;
  /** Null when the data starts with no header. */
  header: SheetRow | null;
}

/** Spreadsheets save an unticked checkbox as FALSE, even in rows that are otherwise empty. */
export function isEmptyRow(cells: readonly string[]): boolean {
  return cells.every(cell => cell.trim() === '' || SPREADSHEET_FALSE_VALUES.includes(cell));
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

/** Keeps bracketed text that names a field, as in "Date (rooted)", and drops any other. */
function toHeaderKey(cell: string, { fields }: Vocabulary): string {
  // "Plant #" holds a number, not the plant's name.
  const heading = cell.replace('#', 'number');
  const fullKey = toTermKey(heading);
  return fields.has(fullKey) ? fullKey : toTermKey(heading.replace(/[([（].*/s, ''));
}

function findMaxBy<Item>(items: readonly Item[], getScore: (item: Item) => number) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Of two columns for one field, the one with the more specific name wins. */
export function matchColumns(headerCells: readonly string[], vocabulary: Vocabulary) {
  const keys = headerCells.map(cell => toHeaderKey(cell, vocabulary));
  const mapping: ColumnMapping = {};
  for (const [key, field] of vocabulary.fields) {
    if (keys.includes(key)) {
      mapping[field] ??= keys.indexOf(key);
    }
  }
  return mapping;
}

/** Returns the row with the most known headings, or else the widest row above the first date. */
function scoreDelimiter(sample: string, delimiter: string, vocabulary: Vocabulary) {
  const rows = Papa.parse<string[]>(sample, {
    delimiter,
    newline: '\n',
    preview: SAMPLE_LINE_COUNT,
  })
    .data.map((cells, index) => ({
      rowNumber: index + 1,
      cells: cells.slice(0, SAMPLE_COLUMN_COUNT),
    }))
    .filter(row => countFilledCells(row.cells) > 1)
    .slice(0, SAMPLE_ROW_COUNT);
  const datedRows = rows.filter(row => row.cells.some(cell => isDate(cell, vocabulary)));

  const countMatches = (row: SheetRow) => Object.keys(matchColumns(row.cells, vocabulary)).length;
  // The header of a second table must not win, or the rows above it would be skipped as a title.
  const firstHeadingRow = rows.find(row => countMatches(row) >= MIN_HEADER_MATCH_COUNT);
  const firstDataRow = datedRows.find(row => row.rowNumber > (firstHeadingRow?.rowNumber ?? 0));
  const leadingRows = firstDataRow ? rows.slice(0, rows.indexOf(firstDataRow)) : rows;
  const bestRow = findMaxBy(leadingRows, countMatches);
  const matchCount = bestRow ? countMatches(bestRow) : 0;
  const header = firstHeadingRow
    ? bestRow
    : findMaxBy(leadingRows, row => countFilledCells(row.cells));
  return {
    delimiter,
    header: header ?? null,
    score: matchCount * SAMPLE_ROW_COUNT + datedRows.length + (header ? 1 : 0),
  };
}

/**
 * Chooses the delimiter that yields the most headings and dates. Papa Parse's own guess compares
 * the field counts of the first rows, which a title above the header defeats.
 */
export function detectLayout(text: string, vocabulary: Vocabulary): SheetLayout {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const candidates = DELIMITERS.filter(delimiter => sample.includes(delimiter)).map(delimiter =>
    scoreDelimiter(sample, delimiter, vocabulary),
  );
  const layout = findMaxBy(candidates, ({ score }) => score) ?? { delimiter: ',', header: null };
  const headerKeys = layout.header?.cells.map(toTermKey) ?? [];
  if (EVENT_COLUMN_NAMES.every(name => headerKeys.includes(toTermKey(name)))) {
    throw new ImportError('event_export', 'The file has one row per event, not per cutting');
  }
  return layout;
}
