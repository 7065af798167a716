import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { createStyles } from '../../../shared/theme/createStyles';
import { spacing } from '../../../shared/theme/tokens';
import { AppPressable } from '../../../shared/ui/AppPressable';
import { AppText } from '../../../shared/ui/AppText';
import { usePhotoCaption } from '../hooks/usePhotoCaption';
import { PhotoImage } from './PhotoImage';

/** Includes the selection ring. */
const THUMBNAIL_SIZE = 72;
const RING_WIDTH = 2;

interface ThumbnailProps {
  entry: TimelineEntry;
  isSelected: boolean;
  onPress: () => void;
}

function Thumbnail({ entry, isSelected, onPress }: ThumbnailProps) {
  const { t } = useTranslation(['photos', 'common']);
  const styles = useStyles();
  const caption = usePhotoCaption(entry);
  return (
    <AppPressable
      role="radio"
      aria-label={t('showPhoto', { caption })}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.thumbnail}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={styles.photo}>
          <PhotoImage photo={entry.photo} size="thumbnail" />
        </View>
      </View>
      <AppText
        variant={isSelected ? 'captionStrong' : 'caption'}
        color={isSelected ? 'text' : 'textSecondary'}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {t('common:dayNumber', { day: entry.dayNumber })}
      </AppText>
    </AppPressable>
  );
}

interface ThumbnailStripProps {
  entries: readonly TimelineEntry[];
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
}

export function ThumbnailStrip({ entries, selectedIndex, onSelectIndex }: ThumbnailStripProps) {
  const styles = useStyles();
  const listRef = useRef<FlatList<TimelineEntry>>(null);
  const isMotionReduced = useReducedMotion();
  const [listWidth, setListWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);

  // Centering needs both widths, and a scroll that starts without them ends at a wrong offset.
  useEffect(() => {
    if (listWidth > 0 && contentWidth > 0) {
      listRef.current?.scrollToIndex({
        index: selectedIndex,
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }, [selectedIndex, listWidth, contentWidth, isMotionReduced]);

  return (
    <FlatList
      ref={listRef}
      role="radiogroup"
      horizontal
      data={entries}
      extraData={selectedIndex}
      keyExtractor={entry => entry.photo.id}
      renderItem={({ item, index }) => (
        <Thumbnail
          entry={item}
          isSelected={index === selectedIndex}
          onPress={() => onSelectIndex(index)}
        />
      )}
      getItemLayout={(_, index) => ({
        index,
        length: THUMBNAIL_SIZE,
        offset: spacing.md + index * THUMBNAIL_SIZE,
      })}
      windowSize={5}
      showsHorizontalScrollIndicator={false}
      onLayout={event => setListWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
      contentContainerStyle={styles.content}
      style={styles.list}
    />
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: spacing.md },
  thumbnail: { width: THUMBNAIL_SIZE },
  ring: {
    height: THUMBNAIL_SIZE,
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: 'transparent',
    borderRadius: radii.control + 2 * RING_WIDTH,
  },
  selectedRing: { borderColor: colors.primary },
  photo: { flex: 1, borderRadius: radii.control, overflow: 'hidden' },
}));
