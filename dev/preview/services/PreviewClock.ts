import { addDays } from 'date-fns/addDays';
import type { Clock } from '../../../src/services/Clock';
import { ListenerSet } from '../../fakes/ListenerSet';
import { readSystemSetting, writeSystemSetting } from './persistence';

/** Runs at normal speed, at an offset from the computer's clock. */
export class PreviewClock implements Clock {
  private offsetMs = readSystemSetting('clockOffsetMs', 0);
  private readonly changeListeners = new ListenerSet();

  getNow() {
    return Date.now() + this.offsetMs;
  }

  subscribeToChanges(listener: () => void) {
    return this.changeListeners.add(listener);
  }

  setNow(now: number): void {
    this.offsetMs = now - Date.now();
    writeSystemSetting('clockOffsetMs', this.offsetMs);
    this.changeListeners.emit();
  }

  advanceDays(dayCount: number): void {
    this.setNow(addDays(this.getNow(), dayCount).getTime());
  }
}
