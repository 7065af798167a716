import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { METHODS, type Method } from '../../../../domain/records';
import { ROOT_NUBS_STAGE } from '../../../../domain/stages';
import { useLayout, type Layout } from '../../../../shared/hooks/useLayout';
import { CuttingIllustration } from '../../../../shared/illustration/CuttingIllustration';
import { createStyles } from '../../../../shared/theme/createStyles';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { AppText } from '../../../../shared/ui/AppText';
import { Icon } from '../../../../shared/ui/Icon';

interface MethodPickerProps {
  value: Method;
  onChange: (method: Method) => void;
}

function getColumnCount({ isTablet, isNarrow, isLargeText, fontScale }: Layout): number {
  if (isTablet) {
    return fontScale > 1 ? 4 : METHODS.length;
  }
  if (isLargeText) {
    return 2;
  }
  return isNarrow || fontScale > 1 ? 3 : 4;
}

export const MethodPicker = memo(function MethodPicker({ value, onChange }: MethodPickerProps) {
  const { t } = useTranslation(['common', 'cuttingForm']);
  const styles = useStyles();
  const width = `${Math.floor(10_000 / getColumnCount(useLayout())) / 100}%` as const;

  return (
    <View role="radiogroup" aria-label={t('cuttingForm:method')} style={styles.grid}>
      {METHODS.map(method => (
        <AppPressable
          key={method}
          role="radio"
          aria-label={t(`method.${method}`)}
          aria-checked={method === value}
          onPress={() => onChange(method)}
          style={[styles.cell, { width }]}
        >
          <View style={styles.tile}>
            <View style={styles.illustration}>
              <CuttingIllustration method={method} stage={ROOT_NUBS_STAGE} />
            </View>
            <View style={styles.caption}>
              <AppText variant="captionStrong" align="center">
                {t(`method.${method}`)}
              </AppText>
            </View>
          </View>
          {method === value && (
            <View style={styles.selection}>
              <View style={styles.checkmark}>
                <Icon name="check-bold" color="onPrimary" size={12} />
              </View>
            </View>
          )}
        </AppPressable>
      ))}
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    flexGrow: 1,
    borderRadius: radii.control,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  illustration: { height: 72 },
  caption: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: 6 },
  selection: {
    position: 'absolute',
    inset: 1,
    alignItems: 'flex-end',
    padding: spacing.xs,
    borderRadius: radii.control + 3,
    borderWidth: 3,
    borderColor: colors.primary,
  },
  checkmark: { padding: 3, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
