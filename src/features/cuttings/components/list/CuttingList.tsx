import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CuttingFilter } from '../../../../domain/cuttingSearch';
import { useListPadding } from '../../../../shared/hooks/useListPadding';
import { spacing } from '../../../../shared/theme/tokens';

/** Half of the gap between two items. */
const CELL_PADDING = spacing.md / 2;

interface CuttingListProps {
  cuttingIds: readonly string[];
  /** Memoized, and selects its own cutting, so that a change re-renders one item. */
  Item: ComponentType<{ cuttingId: string }>;
  columnCount: number;
  /** The list scrolls to the top when it changes. */
  filter: CuttingFilter;
  header?: ReactElement;
  footer?: ReactElement;
  emptyState: ReactElement;
}

const getKey = (cuttingId: string) => cuttingId;

/** The virtualized list of Home and the Archive. A press on its tab scrolls it to the top. */
export function CuttingList({
  cuttingIds,
  Item,
  columnCount,
  filter,
  header,
  footer,
  emptyState,
}: CuttingListProps) {
  const listRef = useRef<FlashListRef<string>>(null);
  const padding = useListPadding();

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const renderItem = useCallback(
    ({ item }: ListRenderItemInfo<string>) => (
      <View style={styles.cell}>
        <Item cuttingId={item} />
      </View>
    ),
    [Item],
  );

  return (
    <FlashList
      ref={listRef}
      data={cuttingIds}
      numColumns={columnCount}
      keyExtractor={getKey}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.section}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.section}
      ListEmptyComponent={emptyState}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingTop: padding.paddingTop,
        paddingHorizontal: padding.paddingHorizontal - CELL_PADDING,
        paddingBottom: padding.paddingBottom,
      }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: 2 * CELL_PADDING },
  section: { paddingHorizontal: CELL_PADDING },
});
