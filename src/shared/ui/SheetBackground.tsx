import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { View } from 'react-native';

import { useTheme } from '../theme/useTheme';

/** Replaces the library's background, which screen readers announce in English as a slider. */
export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const { colors } = useTheme();
  return <View style={[style, { backgroundColor: colors.surface }]} />;
}
