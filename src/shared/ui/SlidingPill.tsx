import { StyleSheet, type LayoutRectangle, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { timingConfig } from '../theme/timingConfig';

interface SlidingPillProps {
  frame: LayoutRectangle;
  style: StyleProp<ViewStyle>;
}

/** The selection indicator of `Segments` and `TabBar`; animates to `frame` on the UI thread. */
export function SlidingPill({ frame: { x, y, width, height }, style }: SlidingPillProps) {
  const frameStyle = useAnimatedStyle(() => ({
    width: withTiming(width, timingConfig),
    transform: [
      { translateX: withTiming(x, timingConfig) },
      { translateY: withTiming(y, timingConfig) },
    ],
  }));
  return <Animated.View style={[styles.pill, { height }, style, frameStyle]} />;
}

const styles = StyleSheet.create({ pill: { position: 'absolute', top: 0, left: 0 } });
