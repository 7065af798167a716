import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface FieldErrorProps {
  message: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/** The inline error under a field; renders nothing without a `message`. */
export function FieldError({ message, style }: FieldErrorProps) {
  const styles = useStyles();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.row, style]}>
      <Icon name="alert-circle" color="danger" size={16} />
      <AppText role="alert" variant="secondary" color="danger" style={styles.message}>
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
}));
