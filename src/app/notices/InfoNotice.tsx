import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../shared/theme/tokens';
import { Snackbar } from '../../shared/ui/Snackbar';
import { undoLastAction } from '../../store/feedback/undoThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The snackbar with Undo, at the bottom of the focused screen. */
export function InfoNotice({ bottomInset }: { bottomInset: number }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const notice = useAppSelector(state => state.feedback.notice);

  if (!isFocused || notice?.tone !== 'info') {
    return null;
  }
  const undoAction = { label: t('undo'), onPress: () => void dispatch(undoLastAction()) };
  return (
    <View style={[styles.container, { bottom: bottomInset + spacing.md }]}>
      <Snackbar message={notice.message} action={notice.undoableChanges ? undoAction : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    pointerEvents: 'box-none',
  },
});
