import { View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';

interface CardProps extends ViewProps {
  /** Pass false around rows, which have their own padding. */
  isPadded?: boolean;
}

export function Card({ isPadded = true, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg },
}));
