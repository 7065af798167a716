import Papa from 'papaparse';
import { EVENT_COLUMN_NAMES, type ColumnMapping } from './fields';
import { ImportError } from './importError';
import { isDate } from './parseDate';
import { toTermKey, type Vocabulary } from './vocabulary';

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
  return cells.every(cell => cell === 'FALSE' || cell.trim() === '');
}

function countFilledCells(cells: readonly string[]): number {
  return cells.filter(cell => cell.trim() !== '').length;
}

/** Ignores a remark in brackets, as in "Started (dd/mm/yyyy)". */
function toHeaderKey(cell: string): string {
  return toTermKey(cell.replace(/[([].*/s, ''));
}

function findBest<Item>(items: readonly Item[], getScore: (item: Item) => number) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

/** Of two columns for one field, the one with the more specific name wins. */
export function matchColumns(headerCells: readonly string[], { fields }: Vocabulary) {
  const keys = headerCells.map(toHeaderKey);
  const mapping: ColumnMapping = {};
  for (const [key, field] of fields) {
    if (keys.includes(key)) {
      mapping[field] ??= keys.indexOf(key);
    }
  }
  return mapping;
}

/** Returns the row with the most known headings, or else the widest row above the first date. */
function sampleLayout(sample: string, delimiter: string, vocabulary: Vocabulary) {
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
  const bestRow = findBest(rows, countMatches);
  const matchCount = bestRow ? countMatches(bestRow) : 0;
  const leadingRows = datedRows[0] ? rows.slice(0, rows.indexOf(datedRows[0])) : rows;
  const header =
    matchCount >= MIN_HEADER_MATCH_COUNT
      ? bestRow
      : findBest(leadingRows, row => countFilledCells(row.cells));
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
    sampleLayout(sample, delimiter, vocabulary),
  );
  const layout = findBest(candidates, ({ score }) => score) ?? { delimiter: ',', header: null };
  const headerKeys = layout.header?.cells.map(toHeaderKey) ?? [];
  if (EVENT_COLUMN_NAMES.every(name => headerKeys.includes(toTermKey(name)))) {
    throw new ImportError('event_export', 'The file has one row per event, not per cutting');
  }
  return layout;
}
