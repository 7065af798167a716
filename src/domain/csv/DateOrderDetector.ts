import type { CalendarDate } from '../calendar';
import { getDateReadings, type DateOrder } from './parseDate';
import type { Vocabulary } from './vocabulary';

/** A cell that means two different dates. */
export interface AmbiguousDate extends Record<DateOrder, CalendarDate> {
  text: string;
}

/** Finds out from a file's dates whether it writes the day or the month first. */
export class DateOrderDetector {
  private readonly provenOrders = new Set<DateOrder>();
  private firstAmbiguousDate: AmbiguousDate | null = null;

  constructor(private readonly vocabulary: Vocabulary) {}

  addDate(text: string): void {
    const { dayFirst, monthFirst } = getDateReadings(text, this.vocabulary);
    if (dayFirst === monthFirst) {
      return;
    }
    if (dayFirst && monthFirst) {
      this.firstAmbiguousDate ??= { text: text.trim(), dayFirst, monthFirst };
    } else {
      this.provenOrders.add(dayFirst ? 'dayFirst' : 'monthFirst');
    }
  }

  /** Returns an example to ask about when the dates prove neither order, or both. */
  getAmbiguousDate(): AmbiguousDate | null {
    return this.provenOrders.size === 1 ? null : this.firstAmbiguousDate;
  }

  /** Meaningful only when `getAmbiguousDate` returns null. */
  getOrder(): DateOrder {
    return this.provenOrders.has('monthFirst') ? 'monthFirst' : 'dayFirst';
  }
}
