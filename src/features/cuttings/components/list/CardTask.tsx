import { View } from 'react-native';
import { createStyles } from '../../../../shared/theme/createStyles';
import { useTheme } from '../../../../shared/theme/useTheme';
import { AppText } from '../../../../shared/ui/AppText';
import type { TaskSummary } from '../../hooks/useCuttingSummary';
import { IconLabel } from './IconLabel';

export const CARD_TASK_MARGIN = 6;

interface CardTaskProps {
  task: TaskSummary;
  /** Reserves space for the Done button, which is a sibling of the card's own button. */
  hasDoneButton: boolean;
}

/** The next task, at the bottom of a card, tinted by its type. */
export function CardTask({ task: { icon, tint, title, dueLabel }, hasDoneButton }: CardTaskProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  return (
    <View
      style={[styles.task, hasDoneButton && styles.besideButton, { backgroundColor: tints[tint] }]}
    >
      {dueLabel !== null && (
        <AppText variant="secondary" numberOfLines={2}>
          {title}
        </AppText>
      )}
      <IconLabel icon={icon} color={tint} label={dueLabel ?? title} />
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  task: {
    minHeight: sizes.touchTarget + 2 * spacing.xs,
    justifyContent: 'center',
    margin: CARD_TASK_MARGIN,
    marginTop: spacing.sm,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.sm,
    borderRadius: radii.card - CARD_TASK_MARGIN,
  },
  besideButton: { paddingRight: sizes.touchTarget + spacing.xs },
}));
