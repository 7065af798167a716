import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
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
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { SheetContent } from './SheetContext';
import { SheetBackground } from './SheetBackground';

interface SheetFrameProps {
  entryKey: number;
  content: SheetContent;
  isTopmost: boolean;
  isClosing: boolean;
  onExited: (entryKey: number) => void;
}

/** Draws one entry of `SheetProvider`. Features use `Sheet`. */
export function SheetFrame({ entryKey, content, isTopmost, isClosing, onExited }: SheetFrameProps) {
  const { title, onClose, isTitleHidden = false, isPadded = true, children } = content;
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeCloseCount, setSwipeCloseCount] = useState(0);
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
      style={[styles.overlay, isClosing && styles.closing]}
    >
      <Animated.View aria-hidden style={[styles.overlay, styles.scrim, scrimStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.overlay} />
      </Animated.View>
      {/* Shrinking the container keeps any TextInput above the keyboard on both platforms. */}
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={styles.container}>
          <BottomSheet
            ref={sheetRef}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            animatedIndex={animatedIndex}
            animationConfigs={timingConfig}
            topInset={insets.top + spacing.md}
            enablePanDownToClose
            handleComponent={null}
            backgroundComponent={SheetBackground}
            onClose={handleSheetClosed}
            style={styles.sheet}
          >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              <View style={styles.handle} />
              <View style={[styles.header, isTitleHidden && styles.floatingHeader]}>
                {!isTitleHidden && (
                  <AppText role="heading" variant="titleSmall" style={styles.title}>
                    {title}
                  </AppText>
                )}
                <IconButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
              </View>
              <View
                style={[isPadded && styles.padded, { paddingBottom: insets.bottom + spacing.lg }]}
              >
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  overlay: { position: 'absolute', inset: 0 },
  closing: { pointerEvents: 'none' },
  scrim: { backgroundColor: colors.scrim },
  keyboardArea: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  container: { flex: 1, width: '100%', maxWidth: sizes.sheetMaxWidth, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    overflow: 'hidden',
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  floatingHeader: { position: 'absolute', top: spacing.xs, right: 0, zIndex: 1 },
  title: { flex: 1, paddingVertical: spacing.sm + 1 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
