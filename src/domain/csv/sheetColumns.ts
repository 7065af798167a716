import type { SheetRow } from './detectLayout';

const MAX_COLUMN_COUNT = 100;
const SAMPLE_ROW_COUNT = 200;

export interface SheetColumn {
  index: number;
  /** Empty when the column has no heading. */
  heading: string;
  /** Its first value, or empty. */
  example: string;
}

/** Returns the columns that have a heading, or a value near the top. */
export function listColumns(header: SheetRow | null, rows: readonly SheetRow[]): SheetColumn[] {
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const columnCount = header?.cells.length ?? Math.max(...sampleRows.map(row => row.cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_COLUMN_COUNT) }, (_, index) => ({
    index,
    heading: header?.cells[index]?.trim() ?? '',
    example: sampleRows.find(row => row.cells[index]?.trim())?.cells[index]?.trim() ?? '',
  })).filter(({ heading, example }) => heading !== '' || example !== '');
}
