import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSlidingPill } from '../hooks/useSlidingPill';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { Icon, type IconName } from './Icon';
import { SlidingPill } from './SlidingPill';

const MAX_BADGE_COUNT = 99;

export interface TabBarItem<Key extends string = string> {
  key: Key;
  label: string;
  icon: IconName;
  activeIcon: IconName;
  badgeCount?: number;
}

interface TabBarProps<Key extends string> {
  items: readonly TabBarItem<Key>[];
  activeKey: Key;
  onSelect: (key: Key) => void;
}

export function TabBar<Key extends string>({ items, activeKey, onSelect }: TabBarProps<Key>) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const { selectedFrame, createLayoutHandler } = useSlidingPill(activeKey);

  return (
    <View style={styles.backing}>
      <View style={[styles.bar, { paddingBottom: Math.max(bottom, spacing.sm) }]}>
        <GradientFill startColor={colors.surface} endColor={colors.surfaceRaised} />
        <View role="tablist" style={styles.tabs}>
          {selectedFrame && <SlidingPill frame={selectedFrame} style={styles.pill} />}
          {items.map(({ key, label, icon, activeIcon, badgeCount = 0 }) => {
            const isActive = key === activeKey;
            const color = isActive ? 'text' : 'textSecondary';
            return (
              <AppPressable
                key={key}
                role="tab"
                aria-label={label}
                aria-selected={isActive}
                aria-valuetext={badgeCount > 0 ? t('dueCount', { total: badgeCount }) : undefined}
                accessibilityShowsLargeContentViewer
                accessibilityLargeContentTitle={label}
                onPress={() => onSelect(key)}
                onLayout={createLayoutHandler(key)}
                style={styles.tab}
              >
                <View>
                  <Icon name={isActive ? activeIcon : icon} color={color} size={24} />
                  {badgeCount > 0 && (
                    <View aria-hidden style={styles.badge}>
                      <AppText variant="captionStrong" color="onDanger" allowFontScaling={false}>
                        {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
                      </AppText>
                    </View>
                  )}
                </View>
                <AppText
                  variant="captionStrong"
                  color={color}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.15}
                >
                  {label}
                </AppText>
              </AppPressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  backing: { backgroundColor: colors.background },
  bar: {
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.sheetMaxWidth, alignSelf: 'center' },
  pill: { borderRadius: radii.card, backgroundColor: colors.control },
  // A tab's width follows its label, so that a long label takes room from the short ones.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '15%',
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.lg - 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
  },
}));
