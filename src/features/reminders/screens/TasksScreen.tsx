import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectTasks } from '../../../store/reminders/reminderSelectors';
import { NotificationBanner } from '../components/NotificationBanner';
import { PauseBanner } from '../components/PauseBanner';
import { MonthCalendar } from '../components/MonthCalendar';
import { TaskFilterChips } from '../components/TaskFilterChips';
import { TaskList } from '../components/TaskList';
import { TasksEmptyState } from '../components/TasksEmptyState';
import { TasksHeader } from '../components/TasksHeader';
import { usePinnedTasks } from '../hooks/usePinnedTasks';
import { EMPTY_TASK_FILTER, filterTasks, isFilterActive } from '../taskFilter';
import { buildDayItems, buildViewItems, type TaskView } from '../taskListItems';

const EMPTY_REASON_BY_VIEW = {
  all: 'filtered',
  overdue: 'overdue',
  today: 'today',
  upcoming: 'upcoming',
  calendar: 'day',
} as const;

export function TasksScreen() {
  const { t } = useTranslation('reminders');
  const today = useAppSelector(selectToday);
  const allTasks = useAppSelector(selectTasks);
  const [view, setView] = useState<TaskView | 'calendar'>('all');
  const [filter, setFilter] = useState(EMPTY_TASK_FILTER);
  const [pickedDate, setPickedDate] = useState(today);
  const selectedDate = pickedDate < today ? today : pickedDate;
  const viewKey = JSON.stringify([view, filter]);

  const filteredTasks = useMemo(() => filterTasks(allTasks, filter), [allTasks, filter]);
  const { tasks, completedIds, pinTasks } = usePinnedTasks(filteredTasks, viewKey + selectedDate);
  const items = useMemo(
    () =>
      view === 'calendar'
        ? buildDayItems(tasks, completedIds, selectedDate, today)
        : buildViewItems(tasks, completedIds, view, today),
    [completedIds, selectedDate, tasks, today, view],
  );
  const clearFilter = () => setFilter(EMPTY_TASK_FILTER);

  if (allTasks.length === 0) {
    return (
      <Screen header={<Header title={t('title')} />}>
        <TasksEmptyState reason="noTasks" onClearFilter={clearFilter} />
      </Screen>
    );
  }

  const listHeader = (
    <>
      <NotificationBanner />
      <PauseBanner />
      <TaskFilterChips tasks={allTasks} filter={filter} onChange={setFilter} />
      {view === 'calendar' && (
        <MonthCalendar
          tasks={filteredTasks}
          today={today}
          selectedDate={selectedDate}
          onSelectDate={setPickedDate}
        />
      )}
    </>
  );
  const emptyReason = isFilterActive(filter) ? 'filtered' : EMPTY_REASON_BY_VIEW[view];

  return (
    <Screen header={<TasksHeader view={view} onViewChange={setView} />}>
      <TaskList
        items={items}
        today={today}
        viewKey={viewKey}
        header={listHeader}
        emptyState={<TasksEmptyState reason={emptyReason} onClearFilter={clearFilter} />}
        onDonePress={pinTasks}
      />
    </Screen>
  );
}
