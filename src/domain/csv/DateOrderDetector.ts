import type { CalendarDate } from '../calendar';
import { DATE_ORDERS, getDateReadings, type DateOrder, type DateReadings } from './parseDate';
import type { Vocabulary } from './vocabulary';

/** Makes 05/03/26 evidence for the year 2026 rather than 2005. */
const RECENT_YEAR_COUNT = 10;

/** A cell that means different dates, with its reading in each order that the file may use. */
export interface AmbiguousDate extends DateReadings {
  text: string;
}

function countDistinctDates(readings: DateReadings, orders: readonly DateOrder[]): number {
  return new Set(orders.flatMap(order => readings[order] ?? [])).size;
}

/** Finds out from a file's dates whether it writes the day, the month or the year first. */
export class DateOrderDetector {
  private ordersOfEveryDate: readonly DateOrder[] = DATE_ORDERS;
  private readonly ordersOfAnyDate = new Set<DateOrder>();
  private readonly ambiguousDates: AmbiguousDate[] = [];

  constructor(
    private readonly vocabulary: Vocabulary,
    private readonly today: CalendarDate,
  ) {}

  addDate(text: string): void {
    const readings = getDateReadings(text, this.vocabulary);
    if (DATE_ORDERS.every(order => readings[order] === readings.dayFirst)) {
      return;
    }
    const orders = this.getPlausibleOrders(readings);
    this.ordersOfEveryDate = this.ordersOfEveryDate.filter(order => orders.includes(order));
    orders.forEach(order => this.ordersOfAnyDate.add(order));
    if (countDistinctDates(readings, DATE_ORDERS) > 1) {
      this.ambiguousDates.push({ text: text.trim(), ...readings });
    }
  }

  /** Returns an example to ask about when the dates fit several orders, or no single one. */
  getAmbiguousDate(): AmbiguousDate | null {
    const orders = this.getCandidateOrders();
    if (orders.length === 1) {
      return null;
    }
    const example = this.ambiguousDates.find(date => countDistinctDates(date, orders) > 1);
    return example
      ? { text: example.text, ...Object.fromEntries(orders.map(order => [order, example[order]])) }
      : null;
  }

  /** Meaningful only when `getAmbiguousDate` returns null. */
  getOrder(): DateOrder {
    return this.getCandidateOrders()[0] ?? 'dayFirst';
  }

  private getCandidateOrders(): readonly DateOrder[] {
    return this.ordersOfEveryDate.length > 0 ? this.ordersOfEveryDate : [...this.ordersOfAnyDate];
  }

  /** Returns the orders that give a recent year, or else all that give a valid date. */
  private getPlausibleOrders(readings: DateReadings): DateOrder[] {
    const validOrders = DATE_ORDERS.filter(order => readings[order]);
    const recentOrders = validOrders.filter(order => {
      const yearsAgo = Number(this.today.slice(0, 4)) - Number(readings[order]?.slice(0, 4));
      return yearsAgo >= 0 && yearsAgo <= RECENT_YEAR_COUNT;
    });
    return recentOrders.length > 0 ? recentOrders : validOrders;
  }
}
