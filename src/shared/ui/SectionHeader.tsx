import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { AppText } from './AppText';
import { Button, type ButtonAction } from './Button';

interface SectionHeaderProps {
  title: string;
  trailingText?: string;
  action?: ButtonAction;
}

export function SectionHeader({ title, trailingText, action }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {trailingText !== undefined && (
        <AppText variant="secondary" color="textSecondary">
          {trailingText}
        </AppText>
      )}
      {action && <Button variant="text" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  title: { flexShrink: 1 },
  action: { paddingHorizontal: 0 },
}));
