import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { lightFormat } from 'date-fns/lightFormat';

/** `YYYY-MM-DD`. Two values compare chronologically with `<` and `>`. */
export type CalendarDate = string;
/** `HH:mm`. */
export type TimeOfDay = string;

export function toCalendarDate(instant: number | Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

export function toTimeOfDay(instant: number | Date): TimeOfDay {
  return lightFormat(instant, 'HH:mm');
}

/**
 * Returns the instant of `date` at `timeOfDay` in the current time zone. ECMAScript moves a time
 * that daylight saving skips forward, and takes the first occurrence of a repeated time.
 */
export function toInstant(date: CalendarDate, timeOfDay: TimeOfDay = '00:00'): number {
  return new Date(
    Number(date.slice(0, 4)),
    Number(date.slice(5, 7)) - 1,
    Number(date.slice(8, 10)),
    Number(timeOfDay.slice(0, 2)),
    Number(timeOfDay.slice(3, 5)),
  ).getTime();
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toInstant(date, '12:00'), dayCount));
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  // Date-only strings parse as UTC midnights, which are always whole days apart.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/** Returns the N of "Day N": 1 on `startDate`, and never below 1. */
export function getDayNumber(startDate: CalendarDate, date: CalendarDate): number {
  return Math.max(1, countDaysBetween(startDate, date) + 1);
}
