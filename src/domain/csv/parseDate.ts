import { isExists } from 'date-fns/isExists';
import { addCalendarDays, type CalendarDate } from '../calendar';
import { normalizeText } from '../text';
import type { Vocabulary } from './vocabulary';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The date that a text means in each order in which it is valid. */
export type DateReadings = Partial<Record<DateOrder, CalendarDate>>;

const MAX_TEXT_LENGTH = 60;
/** Records store instants from 1970 on. */
const MIN_YEAR = 1971;
/** A spreadsheet's serial number counts days from this date. */
const SERIAL_EPOCH = '1899-12-30';

/** Year 1 of the Japanese Reiwa era is 2019. */
const REIWA_EPOCH_YEAR = 2018;

/** As in 2026年1月5日(月) and 2026年1月5日 月曜日. */
const JAPANESE_WEEKDAY_PATTERN = /\(.\)|.曜日/;
const REIWA_YEAR_PATTERN = /^(?:r|令和) ?(\d{1,2})/;
/** Matches from the hour of 13:05, 13h05, 13時5分 or 午後1:05 on. */
const TIME_PATTERN = /(?:t|\s|午[前後])\d{1,2}[:h時]\d.*$/;
/** In "12-14 May" and "May 12-14", 14 is not a year. */
const DAY_RANGE_PATTERN = /^\d+\.? ?[-–] ?\d+\D+$|^\D+ \d+ ?[-–] ?\d+$/;
const COMPACT_DATE_PATTERN = /^(\d{4})(\d{2})(\d{2})$/;
const SERIAL_PATTERN = /^([3-6]\d{4})(?:[.,]\d+)?$/;
const TOKEN_PATTERN = /\d+|[^\d\s.,/'’\-‐–年月日]+/g;
/** Ordinal suffixes and prepositions, as in "1st of May 2026 at" and "1 maja 2026 r. o". */
const FILLER_WORDS = ['st', 'nd', 'rd', 'th', 'of', 'at', 'um', 'de', 'del', 'er', 'a', 'o', 'r'];

/** A two-digit year is in this century. */
function createDate(yearText = '', monthText = '', dayText = ''): CalendarDate | undefined {
  const fullYearText = yearText.length === 2 ? `20${yearText}` : yearText;
  const year = Number(fullYearText);
  const isValid =
    fullYearText.length === 4 &&
    monthText.length <= 2 &&
    dayText.length <= 2 &&
    year >= MIN_YEAR &&
    isExists(year, Number(monthText) - 1, Number(dayText));
  return isValid ? `${year}-${monthText.padStart(2, '0')}-${dayText.padStart(2, '0')}` : undefined;
}

function toOnlyReading(date: CalendarDate | undefined): DateReadings {
  return { dayFirst: date, monthFirst: date, yearFirst: date };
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
    return {};
  }
  const dateText = normalizeText(text)
    .replace(JAPANESE_WEEKDAY_PATTERN, '')
    .replace(REIWA_YEAR_PATTERN, (_match, eraYear) => `${REIWA_EPOCH_YEAR + Number(eraYear)}`)
    .replace(TIME_PATTERN, '')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3');
  const serial = SERIAL_PATTERN.exec(dateText)?.[1];
  if (serial) {
    return toOnlyReading(addCalendarDays(SERIAL_EPOCH, Number(serial)));
  }

  const tokens = (dateText.match(TOKEN_PATTERN) ?? []).filter(word => !FILLER_WORDS.includes(word));
  const hasWeekday = tokens.length === 4 && weekdays.has(tokens[0] ?? '');
  const parts = hasWeekday ? tokens.slice(1) : tokens;
  if (parts.length !== 3 || DAY_RANGE_PATTERN.test(dateText)) {
    return {};
  }

  const [first = '', second, third] = parts.filter(isNumber);
  const isYearFirst = first.length === 4 || dateText.includes('年');
  const monthName = parts.find(part => !isNumber(part));
  if (monthName !== undefined) {
    const month = months.get(monthName)?.toString();
    return toOnlyReading(
      isYearFirst ? createDate(first, month, second) : createDate(second, month, first),
    );
  }
  return isYearFirst
    ? toOnlyReading(createDate(first, second, third))
    : {
        dayFirst: createDate(third, second, first),
        monthFirst: createDate(third, first, second),
        yearFirst: createDate(first, second, third),
      };
}

/** Returns the reading in `order`, or else the text's only reading. */
export function resolveDate(readings: DateReadings, order: DateOrder): CalendarDate | null {
  const [firstDate = null, ...otherDates] = Object.values(readings).filter(Boolean);
  return readings[order] ?? (otherDates.every(date => date === firstDate) ? firstDate : null);
}

export function isDate(text: string, vocabulary: Vocabulary): boolean {
  return Object.values(getDateReadings(text, vocabulary)).some(Boolean);
}
