import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import type { ColorToken } from '../theme/palettes';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface ListRowProps extends Pick<
  AppPressableProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-busy'
> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  value?: string;
  valueColor?: ColorToken;
  /** Non-interactive content, such as an icon or a chip. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDanger?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  /** Defaults to the title and the value; the subtitle is the hint. */
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor = 'textSecondary',
  value,
  valueColor = 'textSecondary',
  trailing,
  hasChevron = false,
  isDanger = false,
  isDisabled = false,
  onPress,
  accessibilityLabel = value ? `${title}, ${value}` : title,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={isDanger ? 'danger' : iconColor} />}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="bodyStrong" color={isDanger ? 'danger' : 'text'} style={styles.text}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText color={valueColor} style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && (
        <View style={Boolean(value && subtitle) && styles.titleLineChevron}>
          <Icon name="chevron-right" color="textSecondary" />
        </View>
      )}
    </>
  );

  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </AppPressable>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  titleLineChevron: { alignSelf: 'flex-start' },
  text: { flexShrink: 1 },
}));
