import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CalendarDate } from '../../../domain/calendar';
import type { Task } from '../../../domain/tasks';
import { useListPadding } from '../../../shared/hooks/useListPadding';
import { spacing } from '../../../shared/theme/tokens';
import type { TaskListItem } from '../taskListItems';
import { TaskActionSheet } from './TaskActionSheet';
import { TaskRow } from './TaskRow';
import { TaskSectionHeader } from './TaskSectionHeader';

interface TaskListProps {
  items: readonly TaskListItem[];
  today: CalendarDate;
  /** The list scrolls to the top when this changes. */
  viewKey: string;
  header: ReactElement;
  emptyState: ReactElement;
  onDonePress: (tasks: readonly Task[]) => void;
}

export function TaskList({
  items,
  today,
  viewKey,
  header,
  emptyState,
  onDonePress,
}: TaskListProps) {
  const listPadding = useListPadding();
  const listRef = useRef<FlashListRef<TaskListItem>>(null);
  const [menuTask, setMenuTask] = useState<Task | null>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop({ animated: false }), [viewKey]);

  function renderItem({ item }: { item: TaskListItem }) {
    return item.type === 'header' ? (
      <TaskSectionHeader item={item} today={today} onDonePress={onDonePress} />
    ) : (
      <View style={styles.row}>
        <TaskRow
          {...item.task}
          status={item.status}
          today={today}
          onPress={setMenuTask}
          onDonePress={onDonePress}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyState}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listPadding}
      />
      {menuTask && <TaskActionSheet task={menuTask} onClose={() => setMenuTask(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  row: { paddingBottom: spacing.sm },
});
