import { addDays } from 'date-fns/addDays';
import type { Clock } from '../../src/services/Clock';
import { ListenerSet } from './ListenerSet';

/** A clock that moves only when it is told to. */
export class FakeClock implements Clock {
  private readonly changeListeners = new ListenerSet();

  constructor(private now: number) {}

  getNow() {
    return this.now;
  }

  subscribeToChanges(listener: () => void) {
    return this.changeListeners.add(listener);
  }

  setNow(now: number): void {
    this.now = now;
    this.changeListeners.emit();
  }

  advanceDays(dayCount: number): void {
    this.setNow(addDays(this.now, dayCount).getTime());
  }
}
