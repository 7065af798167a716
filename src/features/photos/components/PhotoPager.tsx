import { useCallback, useEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { spacing } from '../../../shared/theme/tokens';
import { PhotoImage } from './PhotoImage';

/** How far a photo is dragged up or down, in points, before releasing it closes the viewer. */
const CLOSE_DISTANCE = 110;
/** Also the zoom of a double tap. A 2048 px photo has no more detail beyond it. */
const MAX_ZOOM_SCALE = 4;

interface PhotoPagerProps {
  entries: TimelineEntry[];
  selectedIndex: number;
  onSelectIndex: (index: number) => void;
  onTap: () => void;
  onDragClose: () => void;
}

/** Fills the window. Swipes between photos, zooms by pinch or double tap, and drags to close. */
export function PhotoPager({
  entries,
  selectedIndex,
  onSelectIndex,
  onTap,
  onDragClose,
}: PhotoPagerProps) {
  const galleryRef = useRef<GalleryRefType>(null);
  const shownIndex = useRef(selectedIndex);
  const pullDistance = useSharedValue(0);
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    if (selectedIndex !== shownIndex.current) {
      shownIndex.current = selectedIndex;
      galleryRef.current?.setIndex(selectedIndex);
    }
  }, [selectedIndex]);

  // The gallery's worklet captures this callback. Reanimated keeps the first one on the web, and on
  // a phone reports the index again for each new one, so its identity must not change.
  const latestOnSelectIndex = useRef(onSelectIndex);
  useEffect(() => {
    latestOnSelectIndex.current = onSelectIndex;
  });
  const handleIndexChange = useCallback((index: number) => {
    if (index !== shownIndex.current) {
      shownIndex.current = index;
      latestOnSelectIndex.current(index);
    }
  }, []);

  const handleVerticalPull = useCallback(
    ({ translateY, released }: VerticalPullOptions) => {
      'worklet';
      // After the release, this is called for each frame of the photo's way back.
      if (released && pullDistance.get() > CLOSE_DISTANCE) {
        scheduleOnRN(onDragClose);
      }
      pullDistance.set(released ? 0 : Math.abs(translateY));
    },
    [onDragClose, pullDistance],
  );

  const renderPhoto = useCallback(
    ({ photo }: TimelineEntry) => (
      <View style={fitContainer(photo.width / photo.height, { width, height })}>
        <PhotoImage photo={photo} size="full" />
      </View>
    ),
    [width, height],
  );

  return (
    <View testID="photo-pager" style={StyleSheet.absoluteFill}>
      <Gallery
        ref={galleryRef}
        data={entries}
        keyExtractor={entry => entry.photo.id}
        renderItem={renderPhoto}
        initialIndex={selectedIndex}
        gap={spacing.lg}
        windowSize={3}
        maxScale={MAX_ZOOM_SCALE}
        tapOnEdgeToItem={false}
        onIndexChange={handleIndexChange}
        onTap={onTap}
        onVerticalPull={handleVerticalPull}
      />
    </View>
  );
}
