import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme/createStyles';

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto more lines instead of scrolling; use it inside a `Sheet`. */
  isWrapping?: boolean;
}

/** Expects a parent with the standard 16-point side padding, and scrolls under that padding. */
export function ChipRow({ children, isWrapping = false }: ChipRowProps) {
  const styles = useStyles();
  if (isWrapping) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
