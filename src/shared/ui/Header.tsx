import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { AppText } from './AppText';
import { GradientFill } from './GradientFill';
import { IconButton } from './IconButton';

// The header does not scroll, so its text grows less than the content's.
const MAX_FONT_SCALE = 1.4;

interface HeaderProps {
  title: string;
  subtitle?: string | null;
  onBack?: () => void;
  onClose?: () => void;
  trailing?: ReactNode;
  /** Shown below the title, for example `Segments` or `SearchField`. */
  children?: ReactNode;
  /** Matches the `isWide` of the `Screen`. */
  isWide?: boolean;
}

export function Header({
  title,
  subtitle,
  onBack,
  onClose,
  trailing,
  children,
  isWide = false,
}: HeaderProps) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const hasNavigationButton = Boolean(onBack ?? onClose);

  return (
    <View style={[styles.header, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <GradientFill startColor={colors.surface} endColor={colors.surfaceRaised} />
      <View style={[styles.content, isWide && styles.wideContent]}>
        <View style={[styles.titleRow, !hasNavigationButton && styles.wrappingRow]}>
          {onBack && <IconButton icon="chevron-left" label={t('back')} onPress={onBack} />}
          {onClose && <IconButton icon="close" label={t('close')} onPress={onClose} />}
          <View style={styles.titles}>
            <AppText
              role="heading"
              variant={hasNavigationButton ? 'titleSmall' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {title}
            </AppText>
            {subtitle ? (
              <AppText
                variant="secondary"
                color="textSecondary"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {subtitle}
              </AppText>
            ) : null}
          </View>
          {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  header: {
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  wideContent: { maxWidth: sizes.wideContentMaxWidth },
  titleRow: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  wrappingRow: { flexWrap: 'wrap' },
  titles: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: 'auto' },
}));
