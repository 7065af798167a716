import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Photo } from '../../../domain/records';
import { createStyles } from '../../../shared/theme/createStyles';
import { Icon } from '../../../shared/ui/Icon';
import { PhotoImage } from './PhotoImage';

const INITIAL_PERCENT = 50;
const ACCESSIBILITY_STEP_PERCENT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** Horizontal movement in points that starts a drag, so that vertical movement still scrolls. */
const DRAG_THRESHOLD = 4;

/** Fills its parent with `before` left of a draggable divider and `after` right of it. */
export function ComparisonSlider({ before, after }: { before: Photo; after: Photo }) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const width = useSharedValue(0);
  const percent = useSharedValue(INITIAL_PERCENT);
  // The value that screen readers announce, updated when the divider comes to rest.
  const [restingPercent, setRestingPercent] = useState(INITIAL_PERCENT);

  function moveDivider({ x }: { x: number }): void {
    'worklet';
    percent.set(clamp((x / width.get()) * 100, 0, 100));
  }

  const drag = Gesture.Pan()
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(moveDivider)
    .onEnd(event => {
      moveDivider(event);
      scheduleOnRN(setRestingPercent, Math.round(percent.get()));
    });

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextPercent = clamp(restingPercent + direction * ACCESSIBILITY_STEP_PERCENT, 0, 100);
    percent.set(nextPercent);
    setRestingPercent(nextPercent);
  }

  // The clip moves right and its photo moves back by as much, so a drag causes no layout.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (width.get() * percent.get()) / 100 }],
  }));
  const clippedPhotoStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (-width.get() * percent.get()) / 100 }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={t('compare.divider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={restingPercent}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={event => width.set(event.nativeEvent.layout.width)}
        style={styles.layer}
      >
        <PhotoImage photo={before} size="full" />
        <Animated.View style={[styles.layer, styles.clip, clipStyle]}>
          <Animated.View style={[styles.layer, clippedPhotoStyle]}>
            <PhotoImage photo={after} size="full" />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[styles.layer, clipStyle]}>
          <View style={styles.divider}>
            <View style={styles.handle}>
              <Icon name="unfold-more-vertical" color="photoLabel" size={26} />
            </View>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  layer: { position: 'absolute', inset: 0 },
  clip: { overflow: 'hidden' },
  divider: {
    width: 2,
    height: '100%',
    marginLeft: -1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.onPhotoLabel,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.onPhotoLabel,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
