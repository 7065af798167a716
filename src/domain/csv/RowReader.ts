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

/** Accepts "3", "x3", "3x" and "3.0". Three decimal zeros could be a thousands group. */
const QUANTITY_PATTERN = /^[x×+]?(\d+)(?:[.,]0{1,2})?[x×]?$/i;
/** No valid date, number or term is longer, so longer cells skip normalization. */
const MAX_VALUE_LENGTH = 200;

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
    return cell === '' || this.findTerm(field, this.options.vocabulary.blanks) !== undefined;
  }

  findTerm<Value>(field: MatchableField, terms: TermMap<Value>): Value | undefined {
    const cell = this.getCell(field).slice(0, MAX_VALUE_LENGTH);
    // Some tools write whole numbers as "4.0".
    return terms.get(toTermKey(cell.replace(/^(\d)[.,]0+$/, '$1')));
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
    const text = this.getCell('quantity').normalize('NFKC').replace(/\s/g, '');
    const quantity = Number(QUANTITY_PATTERN.exec(text)?.[1]);
    return quantity >= 1 && quantity <= LIMITS.quantity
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
