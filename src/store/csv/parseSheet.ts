import type { CalendarDate } from '../../domain/calendar';
import { DateOrderDetector, type AmbiguousDate } from '../../domain/csv/DateOrderDetector';
import { DATE_FIELDS, hasRequiredFields, type ColumnMapping } from '../../domain/csv/fields';
import type { DateOrder } from '../../domain/csv/parseDate';
import { createRowParser, type ParsedRow } from '../../domain/csv/parseRow';
import { getVocabulary } from './getVocabulary';
import type { Sheet } from './readSheet';
import { forEachInSlices } from '../timeSlices';

export interface ParseChoices {
  mapping: ColumnMapping;
  /** The user's answer, which counts only when the file is ambiguous. */
  dateOrder: DateOrder | null;
}

export interface ParsedSheet {
  /** Set when the file does not show the order of day, month and year. */
  ambiguousDate: AmbiguousDate | null;
  /** Null until the required columns are matched and any ambiguity is answered. */
  rows: readonly ParsedRow[] | null;
}

export async function parseSheet(
  sheet: Sheet,
  { mapping, dateOrder: chosenOrder }: ParseChoices,
  today: CalendarDate,
  signal?: AbortSignal,
): Promise<ParsedSheet> {
  if (!hasRequiredFields(mapping)) {
    return { ambiguousDate: null, rows: null };
  }
  const vocabulary = getVocabulary();
  const detector = new DateOrderDetector(vocabulary, today);
  const dateIndexes = DATE_FIELDS.flatMap(field => mapping[field] ?? []);
  await forEachInSlices(
    sheet.rows,
    ({ cells }) => dateIndexes.forEach(index => detector.addDate(cells[index] ?? '')),
    signal,
  );
  const ambiguousDate = detector.getAmbiguousDate();
  const dateOrder = ambiguousDate ? chosenOrder : detector.getOrder();
  // An answer given for other columns may not be among this question's options.
  if (!dateOrder || (ambiguousDate && !ambiguousDate[dateOrder])) {
    return { ambiguousDate, rows: null };
  }

  const parseRow = createRowParser(sheet.header, { mapping, dateOrder, today, vocabulary });
  const rows: ParsedRow[] = [];
  await forEachInSlices(sheet.rows, row => void rows.push(parseRow(row)), signal);
  return { ambiguousDate, rows };
}
