import { View } from 'react-native';
import { useLayout } from '../../../../shared/hooks/useLayout';
import { createStyles } from '../../../../shared/theme/createStyles';
import { useTheme } from '../../../../shared/theme/useTheme';
import { AppText } from '../../../../shared/ui/AppText';
import type { TaskSummary } from '../../hooks/useCuttingSummary';
import { IconLabel } from './IconLabel';

export const CARD_TASK_MARGIN = 6;

/** The next task, at the bottom of a card. */
export function CardTask({ task }: { task: TaskSummary }) {
  const { icon, tint, title, dueLabel, dueReminder } = task;
  const styles = useStyles();
  const { isNarrow } = useLayout();
  const { colors, tints, isDark } = useTheme();
  // Red and yellow tints turn brown on the dark theme's green surface.
  const backgroundColor = isDark ? colors.surfaceRaised : tints[tint];
  // Beside Done, a narrow card has no room for the icon. Overdue always keeps it.
  const hasIcon = !isNarrow || !dueReminder || tint === 'danger';
  return (
    <View style={[styles.task, dueReminder && styles.besideButton, { backgroundColor }]}>
      {dueLabel !== null && (
        <AppText variant="secondary" numberOfLines={2}>
          {title}
        </AppText>
      )}
      <IconLabel icon={hasIcon ? icon : undefined} color={tint} label={dueLabel ?? title} />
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
  // Reserves space for the Done button, which is a sibling of the card's own button.
  besideButton: { paddingRight: sizes.touchTarget + spacing.xs },
}));
