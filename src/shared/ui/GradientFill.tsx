import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

interface GradientFillProps {
  startColor: string;
  endColor: string;
  /** The fraction of the gradient's length at which `endColor` is reached. */
  endOffset?: number;
  shape?: 'horizontal' | 'radial';
}

/** Fills its parent. A parent with rounded corners needs `overflow: 'hidden'`. */
export const GradientFill = memo(function GradientFill({
  startColor,
  endColor,
  endOffset = 1,
  shape = 'horizontal',
}: GradientFillProps) {
  const gradientId = useId();
  const stops = [
    <Stop key="start" offset={0} stopColor={startColor} />,
    <Stop key="end" offset={endOffset} stopColor={endColor} />,
  ];
  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {shape === 'radial' ? (
            <RadialGradient id={gradientId} cx="50%" cy="38%" r="62%" fx="50%" fy="38%">
              {stops}
            </RadialGradient>
          ) : (
            <LinearGradient id={gradientId}>{stops}</LinearGradient>
          )}
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
