import type { Unsubscribe } from '../services/Unsubscribe';
import type { AppThunk, RootState } from './types';

/** Calls `listener` now, and again each time the result of `select` changes. */
export function watchSelector<Value>(
  select: (state: RootState) => Value,
  listener: (value: Value) => void,
): AppThunk<Unsubscribe> {
  return (_dispatch, getState, { subscribe }) => {
    let currentValue = select(getState());
    const unsubscribe = subscribe(() => {
      const nextValue = select(getState());
      if (nextValue !== currentValue) {
        currentValue = nextValue;
        listener(nextValue);
      }
    });
    listener(currentValue);
    return unsubscribe;
  };
}
