import { useEffect, useRef, useState } from 'react';
import {
  FlatList,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { PhotoCard, type PhotoCardActions } from './PhotoCard';

/** Equals the list's padding, so that a neighboring card starts at the list's edge. */
const CARD_GAP = spacing.lg;
/** Leaves the edge of the next card visible. */
const TRAILING_INSET = CARD_GAP + spacing.lg;

interface PhotoCarouselProps extends PhotoCardActions {
  entries: readonly TimelineEntry[];
  coverPhotoId: string | null;
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
}

export function PhotoCarousel({
  entries,
  coverPhotoId,
  selectedIndex,
  onSelectIndex,
  ...cardActions
}: PhotoCarouselProps) {
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const scrolledIndex = useRef(selectedIndex);
  const [contentWidth, setContentWidth] = useState(0);
  const { width: windowWidth } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const listWidth = Math.min(windowWidth - insets.left - insets.right, sizes.contentMaxWidth);
  // A list narrower than the window would cut the next card off in mid-screen.
  const isNextCardVisible = entries.length > 1 && listWidth < sizes.contentMaxWidth;
  const trailingInset = isNextCardVisible ? TRAILING_INSET : spacing.lg;
  const cardWidth = listWidth - spacing.lg - trailingInset;
  const pageWidth = cardWidth + CARD_GAP;

  // A list cannot scroll to a new photo until its content has grown.
  const scrolledContentWidth = useRef(contentWidth);
  useEffect(() => {
    if (selectedIndex !== scrolledIndex.current || contentWidth !== scrolledContentWidth.current) {
      scrolledIndex.current = selectedIndex;
      scrolledContentWidth.current = contentWidth;
      listRef.current?.scrollToOffset({ offset: selectedIndex * pageWidth, animated: false });
    }
  }, [selectedIndex, pageWidth, contentWidth]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize } = nativeEvent;
    const index = Math.round(contentOffset.x / pageWidth);
    // Until the content has grown for a new photo, a scroll to it stops short.
    const isContentCurrent = contentSize.width >= (entries.length - 0.5) * pageWidth;
    if (isContentCurrent && index !== scrolledIndex.current && entries[index]) {
      scrolledIndex.current = index;
      onSelectIndex(index);
    }
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={entries}
      keyExtractor={entry => entry.photo.id}
      renderItem={({ item }) => (
        <View style={[styles.page, { width: pageWidth }]}>
          <PhotoCard
            entry={item}
            width={cardWidth}
            isCover={item.photo.id === coverPhotoId}
            {...cardActions}
          />
        </View>
      )}
      getItemLayout={(_, index) => ({ index, length: pageWidth, offset: index * pageWidth })}
      // Each card decodes a full-size photo, so few are mounted.
      initialNumToRender={3}
      windowSize={3}
      snapToInterval={pageWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={setContentWidth}
      contentContainerStyle={{ paddingLeft: spacing.lg, paddingRight: trailingInset - CARD_GAP }}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  page: { flexDirection: 'row' },
});
