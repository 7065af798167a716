import type { CalendarDate, TimeOfDay } from '../domain/calendar';
import type { LocaleSettings } from '../services/Device';
import { getLanguageSubtag } from './languages';

const DATE_STYLES = {
  dayMonth: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  localeTag: string;
  formatDate(date: CalendarDate, style: DateStyle): string;
  /** Formats day and month, and adds the year when it differs from that of `today`. */
  formatShortDate(date: CalendarDate, today: CalendarDate): string;
  formatTime(timeOfDay: TimeOfDay): string;
}

const formatCache = new Map<string, Intl.DateTimeFormat>();

/**
 * Constructing a format is slow, so each is cached. A format keeps the time zone it was created in,
 * so all of them use UTC and receive wall-clock values.
 */
function getFormat(localeTag: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = localeTag + JSON.stringify(options);
  const format =
    formatCache.get(cacheKey) ??
    new Intl.DateTimeFormat(localeTag, { ...options, timeZone: 'UTC' });
  formatCache.set(cacheKey, format);
  return format;
}

/** Uses the phone's regional variant of `language` when it has one. */
export function createFormatters(language: string, settings: LocaleSettings): Formatters {
  const localeTag =
    settings.languageTags.find(tag => getLanguageSubtag(tag) === language) ?? language;
  const timeOptions: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: settings.uses24HourClock ? 'h23' : 'h12',
  };

  function formatDate(date: CalendarDate, style: DateStyle): string {
    return getFormat(localeTag, DATE_STYLES[style]).format(Date.parse(date));
  }

  return {
    localeTag,
    formatDate,
    formatShortDate: (date, today) =>
      formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear'),
    formatTime: timeOfDay =>
      getFormat(localeTag, timeOptions).format(Date.parse(`2000-01-01T${timeOfDay}:00Z`)),
  };
}
