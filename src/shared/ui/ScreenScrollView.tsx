import type { Ref } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useListPadding } from '../hooks/useListPadding';
import { spacing } from '../theme/tokens';

interface ScreenScrollViewProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling body of a `Screen`, with the standard padding and gaps between its children. */
export function ScreenScrollView({ contentContainerStyle, ...props }: ScreenScrollViewProps) {
  const listPadding = useListPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[listPadding, { gap: spacing.md }, contentContainerStyle]}
      {...props}
    />
  );
}
