import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'react-redux';
import type { Task } from '../../../domain/tasks';
import { selectIsCompletedToday } from '../../../store/reminders/reminderSelectors';
import type { RootState } from '../../../store/types';
import { applyPinnedDates, type PinnedDates } from '../taskListItems';

const NO_PINNED_DATES: PinnedDates = new Map();

/**
 * Keeps completed tasks at their index until the screen loses focus or `viewKey` changes. Moving them
 * after a timeout could put another task under the user's next tap.
 */
export function usePinnedTasks(tasks: readonly Task[], viewKey: string) {
  const store = useStore<RootState>();
  const [pinnedDates, setPinnedDates] = useState(NO_PINNED_DATES);
  const [pinnedViewKey, setPinnedViewKey] = useState(viewKey);
  if (pinnedViewKey !== viewKey) {
    setPinnedViewKey(viewKey);
    setPinnedDates(NO_PINNED_DATES);
  }
  useFocusEffect(useCallback(() => () => setPinnedDates(NO_PINNED_DATES), []));

  const pinTasks = useCallback((pressedTasks: readonly Task[]) => {
    const entries = pressedTasks.map(task => [task.reminder.id, task.dueDate] as const);
    setPinnedDates(current => new Map([...current, ...entries]));
  }, []);

  // `tasks` is a new array after any change to an active cutting, its events included.
  const pinnedTasks = useMemo(
    () =>
      applyPinnedDates(tasks, pinnedDates, reminder =>
        selectIsCompletedToday(store.getState(), reminder),
      ),
    [pinnedDates, store, tasks],
  );
  return { ...pinnedTasks, pinTasks };
}
