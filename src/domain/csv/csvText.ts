import Papa from 'papaparse';

export type CsvValue = string | number | boolean | null;

/** Without it, Excel reads a CSV file in the system's legacy code page. */
export const BYTE_ORDER_MARK = '\uFEFF';

const LINE_ENDING = '\r\n';

/**
 * Papa Parse's default pattern misses multi-line text. This one also matches text that already
 * starts with the escape character, which makes the escape reversible.
 */
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Returns RFC 4180 lines, in which text that would run as a formula starts with an apostrophe. */
export function formatCsvRows(rows: CsvValue[][]): string {
  return (
    Papa.unparse(rows, { newline: LINE_ENDING, escapeFormulae: FORMULA_PATTERN }) + LINE_ENDING
  );
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
