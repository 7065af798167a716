import type { CalendarDate } from '../calendar';
import { idSchema, LIMITS } from '../records';
import { unescapeFormula } from './csvText';
import type { ColumnMapping, DateField, Field, MatchableField } from './fields';
import { getDateReadings, resolveDate, type DateOrder } from './parseDate';
import { toTermKey, type TermMap, type Vocabulary } from './vocabulary';

export type CellProblemCode =
  | 'missing'
  | 'too_long'
  | 'invalid_date'
  | 'future_date'
  | 'before_start'
  | 'invalid_quantity'
  | 'unknown_value'
  | 'contradiction';

export interface CellProblem {
  code: CellProblemCode;
  field: MatchableField;
  value: string;
  limit?: number;
}

export interface ReadOptions {
  mapping: ColumnMapping;
  dateOrder: DateOrder;
  today: CalendarDate;
  vocabulary: Vocabulary;
}

const NUMBER_PATTERN = /^[+-]?\d+(?:[.,]\d+)?(?:e[+-]?\d+)?$/i;
/** "1.000" is one or a thousand, depending on the locale. */
const THOUSANDS_GROUP_PATTERN = /[.,]\d{3}$/;
/** No valid number or term is longer, so the rest of a cell is not normalized. */
const MAX_VALUE_LENGTH = 200;

/** Reads "3", "3.0", "3,0" and "3E+00". Returns NaN for other text. */
function parseNumber(text: string): number {
  return NUMBER_PATTERN.test(text) && !THOUSANDS_GROUP_PATTERN.test(text)
    ? Number(text.replace(',', '.'))
    : NaN;
}

/** Reads one row's cells. Each method returns null for an empty or bad cell, and records why. */
export class RowReader {
  readonly problems: CellProblem[] = [];

  constructor(
    private readonly cells: readonly string[],
    private readonly options: ReadOptions,
  ) {}

  getCell(field: Field): string {
    const columnIndex = this.options.mapping[field];
    const cell = columnIndex === undefined ? '' : (this.cells[columnIndex] ?? '');
    return unescapeFormula(cell.trim()).trim();
  }

  reportProblem(code: CellProblemCode, field: MatchableField, limit?: number): null {
    this.problems.push({ code, field, value: this.getCell(field), limit });
    return null;
  }

  /** A placeholder such as "-" or "n/a" is blank. */
  isBlank(field: MatchableField): boolean {
    const cell = this.getCell(field);
    return cell === '' || this.findTerm(field, this.options.vocabulary.blankTerms) !== undefined;
  }

  findTerm<Value>(field: MatchableField, terms: TermMap<Value>): Value | undefined {
    const cell = this.getCell(field).slice(0, MAX_VALUE_LENGTH);
    // A term key drops punctuation, which would turn -3 into 3.
    return terms.get(NUMBER_PATTERN.test(cell) ? String(parseNumber(cell)) : toTermKey(cell));
  }

  readId(field: Field): string | null {
    const id = this.getCell(field).toLowerCase();
    return id !== '' && idSchema.safeParse(id).success ? id : null;
  }

  readName(field: MatchableField): string | null {
    const name = this.getCell(field).replace(/\s+/g, ' ');
    return this.checkLength(name, field, LIMITS.nameLength);
  }

  readNote(field: MatchableField): string | null {
    return this.checkLength(this.getCell(field), field, LIMITS.noteLength);
  }

  readTerm<Value>(field: MatchableField, terms: TermMap<Value>): Value | null {
    if (this.isBlank(field)) {
      return null;
    }
    return this.findTerm(field, terms) ?? this.reportProblem('unknown_value', field);
  }

  readQuantity(): number | null {
    if (this.isBlank('quantity')) {
      return null;
    }
    const text = this.getCell('quantity')
      .normalize('NFKC')
      .replace(/^[x×]|[x×]$/i, '');
    const quantity = parseNumber(text.trim());
    return Number.isInteger(quantity) && quantity >= 1 && quantity <= LIMITS.quantity
      ? quantity
      : this.reportProblem('invalid_quantity', 'quantity', LIMITS.quantity);
  }

  readDate(field: DateField, startDate: CalendarDate | null = null): CalendarDate | null {
    if (this.isBlank(field)) {
      return null;
    }
    const { dateOrder, today, vocabulary } = this.options;
    const date = resolveDate(getDateReadings(this.getCell(field), vocabulary), dateOrder);
    if (date === null) {
      return this.reportProblem('invalid_date', field);
    }
    if (date > today) {
      return this.reportProblem('future_date', field);
    }
    return startDate && date < startDate ? this.reportProblem('before_start', field) : date;
  }

  private checkLength(text: string, field: MatchableField, limit: number): string | null {
    const composedText = text.normalize('NFC');
    return composedText.length > limit
      ? this.reportProblem('too_long', field, limit)
      : composedText || null;
  }
}
