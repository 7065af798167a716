import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../../shared/theme/tokens';

/** Pads fields and buttons in an unpadded `Sheet`, to line them up with its rows. */
export function SheetSection({ children }: { children: ReactNode }) {
  return <View style={styles.section}>{children}</View>;
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
