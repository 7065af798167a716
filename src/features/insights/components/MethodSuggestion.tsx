import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { findBestMethod } from '../../../domain/insights/advice';
import { computeMethodStatistics } from '../../../domain/insights/statistics';
import type { Method } from '../../../domain/records';
import { useLayout } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { Button } from '../../../shared/ui/Button';
import { Icon } from '../../../shared/ui/Icon';
import { usePlantGroup } from '../hooks/usePlantGroup';

interface MethodSuggestionProps {
  plantName: string;
  selectedMethod: Method;
  onSelect: (method: Method) => void;
}

/** Names the method that has worked best for `plantName`. Renders nothing without enough history. */
export function MethodSuggestion({ plantName, selectedMethod, onSelect }: MethodSuggestionProps) {
  const { t } = useTranslation(['insights', 'common']);
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const plant = usePlantGroup(plantName);
  const bestMethod = useMemo(
    () => plant && findBestMethod(computeMethodStatistics(plant.aggregates)),
    [plant],
  );
  if (!plant || !bestMethod) {
    return null;
  }

  const { method, rootedCount, finishedCount } = bestMethod;
  const isSelected = method === selectedMethod;
  return (
    <View style={[styles.row, isLargeText && styles.stacked]}>
      <Icon name={isSelected ? 'check-circle' : 'lightbulb-on-outline'} color="accent" />
      <View accessible style={styles.texts}>
        <AppText variant="label">
          {t('suggestion.title', { plant: plant.name, withMethod: t(`withMethod.${method}`) })}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('row.rooted', { part: rootedCount, total: finishedCount })}
        </AppText>
      </View>
      {!isSelected && (
        <Button
          isCompact
          label={t('suggestion.action')}
          accessibilityLabel={t('suggestion.actionLabel', { method: t(`common:method.${method}`) })}
          onPress={() => onSelect(method)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  row: {
    minHeight: sizes.touchTarget + 2 * spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', paddingVertical: spacing.md },
  texts: { flexGrow: 1, flexShrink: 1 },
}));
