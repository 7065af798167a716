import { isExists } from 'date-fns/isExists';
import { addCalendarDays, type CalendarDate } from '../calendar';
import { normalizeText } from '../text';
import type { Vocabulary } from './vocabulary';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means in each order: null where it is not a valid date in that order. */
export type DateReadings = Record<DateOrder, CalendarDate | null>;

const NO_DATE: DateReadings = { dayFirst: null, monthFirst: null };
const MAX_TEXT_LENGTH = 60;
/** Records store instants from 1970 on. */
const MIN_YEAR = 1971;
/** A spreadsheet's serial number counts days from this date. */
const SERIAL_EPOCH = '1899-12-30';

/** As in the Japanese 2026年1月5日(月). */
const BRACKETED_WEEKDAY_PATTERN = /\(.\)/;
const TIME_PATTERN = /(?:t|\s)\d{1,2}:\d{2}.*$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,]\d+)?$/;
const TOKEN_PATTERN = /\d+|[^\d\s.,/'’\-‐–年月日]+/g;
const FILLER_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'at', 'de', 'er', 'r'];

/** A two-digit year is in this century. */
function createDate(yearText = '', monthText = '', dayText = ''): CalendarDate | null {
  const fullYearText = yearText.length === 2 ? `20${yearText}` : yearText;
  const year = Number(fullYearText);
  const isValid =
    fullYearText.length === 4 &&
    monthText.length <= 2 &&
    dayText.length <= 2 &&
    year >= MIN_YEAR &&
    isExists(year, Number(monthText) - 1, Number(dayText));
  return isValid ? `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}` : null;
}

function toOnlyReading(date: CalendarDate | null): DateReadings {
  return { dayFirst: date, monthFirst: date };
}

function isNumber(token: string): boolean {
  return /^\d/.test(token);
}

/**
 * Reads a date in any common spelling, ignoring a weekday and a time. Trying a list of formats with
 * date-fns would be far slower, and would bundle its locales.
 */
export function getDateReadings(text: string, { months, weekdays }: Vocabulary): DateReadings {
  if (text.length > MAX_TEXT_LENGTH) {
    return NO_DATE;
  }
  const dateText = normalizeText(text)
    .replace(BRACKETED_WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  const serial = SERIAL_PATTERN.exec(dateText)?.[1];
  if (serial) {
    return toOnlyReading(addCalendarDays(SERIAL_EPOCH, Number(serial)));
  }

  const tokens = (dateText.match(TOKEN_PATTERN) ?? []).filter(word => !FILLER_WORDS.includes(word));
  const hasWeekday = tokens.length === 4 && weekdays.has(tokens[0] ?? '');
  const parts = hasWeekday ? tokens.slice(1) : tokens;
  if (parts.length !== 3) {
    return NO_DATE;
  }

  const [first = '', second, third] = parts.filter(isNumber);
  const isYearFirst = first.length === 4;
  const monthName = parts.find(part => !isNumber(part));
  if (monthName !== undefined) {
    const month = months.get(monthName)?.toString();
    return toOnlyReading(
      isYearFirst ? createDate(first, month, second) : createDate(second, month, first),
    );
  }
  return isYearFirst
    ? toOnlyReading(createDate(first, second, third))
    : { dayFirst: createDate(third, second, first), monthFirst: createDate(third, first, second) };
}

/** `order` decides only where both readings are valid. */
export function resolveDate(readings: DateReadings, order: DateOrder): CalendarDate | null {
  return readings[order] ?? readings.dayFirst ?? readings.monthFirst;
}

export function isDate(text: string, vocabulary: Vocabulary): boolean {
  return resolveDate(getDateReadings(text, vocabulary), 'dayFirst') !== null;
}
