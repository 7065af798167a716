import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { createStyles } from '../theme/createStyles';
import { timingConfig } from '../theme/timingConfig';
import { motion, spacing } from '../theme/tokens';
import { SheetBackground } from './SheetBackground';
import { SheetBody } from './SheetBody';
import type { SheetContent } from './SheetContext';

interface SheetFrameProps {
  entryKey: number;
  content: SheetContent;
  isTopmost: boolean;
  isClosing: boolean;
  overlay: ReactNode;
  onExited: (entryKey: number) => void;
}

/** Draws one entry of `SheetProvider`. Features use `Sheet`. */
export function SheetFrame({
  entryKey,
  content,
  isTopmost,
  isClosing,
  overlay,
  onExited,
}: SheetFrameProps) {
  const { title, onClose } = content;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCloseCount, setSwipeCloseCount] = useState(0);
  const [containerHeight, setContainerHeight] = useState<number>();
  // BottomSheet does not move to position 0 when its container shrinks, so a sheet as tall as the
  // container would stay behind the keyboard. The margin keeps its position above 0.
  const maxHeight = containerHeight && containerHeight - insets.top - spacing.md;
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], Extrapolation.CLAMP),
  }));

  useAnnouncement(title);
  useHardwareBack(isTopmost, onClose);

  useEffect(() => {
    if (!isClosing) {
      // The owner kept the sheet open after a swipe, for example to ask about unsaved text.
      if (swipeCloseCount > 0) {
        sheetRef.current?.expand();
      }
      return;
    }
    sheetRef.current?.forceClose();
    // BottomSheet emits no close event before its first layout, so a timer removes the entry.
    const timer = setTimeout(() => onExited(entryKey), motion.durationMs);
    return () => clearTimeout(timer);
  }, [isClosing, swipeCloseCount, entryKey, onExited]);

  const handleSheetClosed = () => {
    if (!isClosing) {
      onClose();
      setSwipeCloseCount(count => count + 1);
    }
  };

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-modal={isTopmost}
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[styles.fill, isClosing && styles.closing]}
    >
      <Animated.View aria-hidden style={[styles.fill, styles.scrim, scrimStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
      </Animated.View>
      {/* BottomSheet's own keyboard handling works only with its own text input. */}
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View
          onLayout={event => setContainerHeight(event.nativeEvent.layout.height)}
          style={styles.container}
        >
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={timingConfig}
            topInset={insets.top}
            maxDynamicContentSize={maxHeight}
            enablePanDownToClose
            handleComponent={null}
            backgroundComponent={SheetBackground}
            onClose={handleSheetClosed}
            style={styles.sheet}
          >
            <SheetBody {...content} />
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  fill: { position: 'absolute', inset: 0 },
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  keyboardArea: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  container: { flex: 1, width: '100%', maxWidth: sizes.sheetMaxWidth, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    overflow: 'hidden',
  },
}));
