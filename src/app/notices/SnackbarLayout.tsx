import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme/tokens';
import { Snackbar } from '../../shared/ui/Snackbar';
import { SnackbarAnchorContext } from '../../shared/ui/SnackbarAnchor';
import { undoLastAction } from '../../store/feedback/undoThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

interface SnackbarLayoutProps {
  /** The height of the home bar; 0 when the tab bar is below the screen. */
  bottomInset: number;
  children: ReactNode;
}

/** Adds the snackbar with Undo to a screen, above its `SnackbarAnchor` and the keyboard. */
export function SnackbarLayout({ bottomInset, children }: SnackbarLayoutProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const notice = useAppSelector(state => state.feedback.notice);
  const [anchorHeight, setAnchorHeight] = useState(0);
  const isShown = isFocused && notice?.tone === 'info';
  const undoAction = { label: t('undo'), onPress: () => void dispatch(undoLastAction()) };

  return (
    <>
      <SnackbarAnchorContext value={setAnchorHeight}>{children}</SnackbarAnchorContext>
      {/* Always mounted, because it ignores a keyboard that was open before it mounted. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={isShown}
        keyboardVerticalOffset={-bottomInset}
        style={styles.overlay}
      >
        {isShown && (
          <View
            style={[styles.snackbar, { marginBottom: bottomInset + anchorHeight + spacing.md }]}
          >
            <Snackbar
              message={notice.message}
              action={notice.undoableChanges ? undoAction : undefined}
            />
          </View>
        )}
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  snackbar: { marginHorizontal: spacing.lg, pointerEvents: 'box-none' },
});
