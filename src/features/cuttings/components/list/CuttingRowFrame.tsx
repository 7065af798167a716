import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { CuttingAggregate } from '../../../../domain/aggregate';
import { useLayout } from '../../../../shared/hooks/useLayout';
import { createStyles } from '../../../../shared/theme/createStyles';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { AppText } from '../../../../shared/ui/AppText';
import { Card } from '../../../../shared/ui/Card';
import { CuttingCover } from '../../../photos/components/CuttingCover';

interface CuttingRowFrameProps {
  aggregate: CuttingAggregate;
  name: string;
  /** Hidden when empty. */
  qualifier: string;
  accessibilityLabel: string;
  onPress: () => void;
  /** A sibling of the pressable area, so it may be a button. */
  trailing: ReactNode;
  /** The lines below the name. */
  children: ReactNode;
}

/** The row of Home's compact list and of the Archive. */
export function CuttingRowFrame({
  aggregate,
  name,
  qualifier,
  accessibilityLabel,
  onPress,
  trailing,
  children,
}: CuttingRowFrameProps) {
  const styles = useStyles();
  const { isNarrow, isLargeText } = useLayout();
  return (
    <Card isPadded={false} style={styles.row}>
      <AppPressable aria-label={accessibilityLabel} onPress={onPress} style={styles.button}>
        <View style={[styles.cover, (isNarrow || isLargeText) && styles.smallCover]}>
          <CuttingCover aggregate={aggregate} />
        </View>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          {qualifier !== '' && (
            <AppText variant="caption" color="textSecondary" numberOfLines={isLargeText ? 2 : 1}>
              {qualifier}
            </AppText>
          )}
          {children}
        </View>
      </AppPressable>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </Card>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  row: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  cover: { width: 76, height: 76, borderRadius: radii.control, overflow: 'hidden' },
  smallCover: { width: 56, height: 56 },
  texts: { flex: 1, gap: 2 },
  trailing: { paddingRight: spacing.md },
}));
