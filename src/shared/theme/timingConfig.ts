import { Easing, ReduceMotion } from 'react-native-reanimated';

import { motion } from './tokens';

/** The `withTiming` configuration of every transition; instant under reduced motion. */
export const timingConfig = {
  duration: motion.durationMs,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};
