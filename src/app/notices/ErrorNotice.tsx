import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../shared/theme/tokens';
import { Snackbar } from '../../shared/ui/Snackbar';
import { noticeDismissed } from '../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Errors appear at the top, where no sheet or keyboard hides them. */
export function ErrorNotice() {
  const { t } = useTranslation('app');
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const notice = useAppSelector(state => state.feedback.notice);

  if (notice?.tone !== 'error') {
    return null;
  }
  return (
    <View style={[styles.container, { top: top + spacing.sm }]}>
      <Snackbar
        tone="error"
        message={notice.message}
        action={{ label: t('dismiss'), onPress: () => dispatch(noticeDismissed()) }}
      />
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
