import type { ReminderKind } from '../../domain/records';
import { getLocationKey, groupTasks, type Task } from '../../domain/tasks';

/** A null field matches every task. */
export interface TaskFilter {
  /** A result of `getLocationKey`. */
  locationKey: string | null;
  kind: ReminderKind | null;
}

export const EMPTY_TASK_FILTER: TaskFilter = { locationKey: null, kind: null };

export function isFilterActive({ locationKey, kind }: TaskFilter): boolean {
  return locationKey !== null || kind !== null;
}

export function filterTasks(tasks: readonly Task[], { locationKey, kind }: TaskFilter): Task[] {
  return tasks.filter(
    task =>
      (kind === null || task.reminder.kind === kind) &&
      (locationKey === null || getLocationKey(task) === locationKey),
  );
}

/** Returns each distinct location in alphabetical order, and then `name: null` if a task has none. */
export function listLocations(tasks: readonly Task[]): { key: string; name: string | null }[] {
  return [...groupTasks(tasks, getLocationKey)]
    .map(([key, group]) => ({ key, name: group[0]?.cutting.location ?? null }))
    .sort(
      (first, second) =>
        Number(first.key === '') - Number(second.key === '') || first.key.localeCompare(second.key),
    );
}
