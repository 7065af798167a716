import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/tokens';

/** Returns a `contentContainerStyle` that clears the FAB, the snackbar and the home bar. */
export function useListPadding() {
  const { bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  return useMemo(
    () => ({
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      // The snackbar grows with the text size.
      paddingBottom: bottom + sizes.fab * Math.max(fontScale, 1) + 2 * spacing.lg,
    }),
    [bottom, fontScale],
  );
}
