import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/useTheme';
import { GradientFill } from './GradientFill';
import { SnackbarAnchor } from './SnackbarAnchor';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the home bar, and above the keyboard with `isKeyboardAvoiding`. */
  footer?: ReactNode;
  isKeyboardAvoiding?: boolean;
  /** Raises the maximum content width on tablets, for grids. */
  isWide?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isKeyboardAvoiding = false,
  isWide = false,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const { colors, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const footerInset = footer ? insets.bottom : 0;

  return (
    <View style={styles.screen}>
      <GradientFill
        shape="radial"
        startColor={colors.backgroundGradientCenter}
        endColor={colors.background}
      />
      {/* Edge-to-edge Android does not resize the window, so both platforms need padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isKeyboardAvoiding}
        keyboardVerticalOffset={-footerInset}
        style={styles.fill}
      >
        {header ?? <View style={{ height: insets.top }} />}
        <View style={[styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]}>
          <View style={[styles.fill, styles.column, isWide && styles.wideColumn]}>{children}</View>
          {footer ? (
            <SnackbarAnchor
              style={[styles.column, styles.footer, { marginBottom: footerInset + spacing.md }]}
            >
              {footer}
            </SnackbarAnchor>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: sizes.contentMaxWidth, alignSelf: 'center' },
  wideColumn: { maxWidth: sizes.wideContentMaxWidth },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
}));
