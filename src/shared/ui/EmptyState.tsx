import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

const MIN_ILLUSTRATION_SIZE = 112;
const MAX_ILLUSTRATION_SIZE = 240;
const ILLUSTRATION_WINDOW_FRACTION = 0.27;

interface EmptyStateProps {
  /** Fills a circle, for example a `CuttingIllustration`. */
  illustration: ReactNode;
  title: string;
  message: string;
  action?: ButtonAction;
  /** A smaller version that does not scroll, for use inside a list or a scroll view. */
  isInline?: boolean;
  /** Scrolls with the content, above it. Ignored with `isInline`. */
  header?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  isInline,
  header,
}: EmptyStateProps) {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  // Large text takes the illustration's room, so that the button stays on screen.
  const scaledSize = (height * ILLUSTRATION_WINDOW_FRACTION) / fontScale;
  const fullSize = Math.max(MIN_ILLUSTRATION_SIZE, Math.min(MAX_ILLUSTRATION_SIZE, scaledSize));
  const size = Math.round(isInline ? fullSize * 0.6 : fullSize);

  const content = (
    <View style={styles.content}>
      <View aria-hidden style={[styles.illustration, { width: size, height: size }]}>
        {illustration}
      </View>
      <AppText role="heading" variant={isInline ? 'titleSmall' : 'title'} align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );

  if (isInline) {
    return content;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrollContent}>
      {header}
      <View style={styles.centered}>{content}</View>
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  scrollContent: { flexGrow: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
  content: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.surfaceRaised,
  },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
}));
