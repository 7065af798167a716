import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import type { Method, Stage } from '../../domain/records';
import { BACKGROUND_PATH, CANVAS_SIZE, TABLE_SHAPE } from './backdrop';
import { getCuttingShapes } from './cuttingShapes';
import { getPlantStyle } from './plantStyles';

interface CuttingIllustrationProps {
  method: Method;
  stage: Stage;
  /** A cutting id or plant name. Selects the background and the leaves. */
  seed?: string;
}

/** A decorative drawing that fills its parent, which must have a size. */
export const CuttingIllustration = memo(function CuttingIllustration({
  method,
  stage,
  seed,
}: CuttingIllustrationProps) {
  const gradientId = useId();
  const plantStyle = getPlantStyle(seed);

  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
        <Defs>
          <LinearGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            x1={0}
            y1={0}
            x2={0}
            y2={CANVAS_SIZE}
          >
            <Stop offset={0} stopColor={plantStyle.backgroundTop} />
            <Stop offset={1} stopColor={plantStyle.backgroundBottom} />
          </LinearGradient>
        </Defs>
        <Path d={BACKGROUND_PATH} fill={`url(#${gradientId})`} />
        <Path {...TABLE_SHAPE} />
        {getCuttingShapes(method, stage, plantStyle).map((shape, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { width: '100%', height: '100%', overflow: 'hidden', pointerEvents: 'none' },
});
