import { useTranslation } from 'react-i18next';
import { useLayout } from '../../../../shared/hooks/useLayout';
import { sizes, spacing } from '../../../../shared/theme/tokens';
import { Fab } from '../../../../shared/ui/Fab';
import { useAppSelector } from '../../../../store/hooks';
import { useStartCutting } from '../../hooks/useStartCutting';

/** Clears a snackbar of two lines at the default text size. */
const SNACKBAR_OFFSET = sizes.button + spacing.lg;

export function AddCuttingFab() {
  const { t } = useTranslation('home');
  const { fontScale } = useLayout();
  const startCutting = useStartCutting();
  const isSnackbarShown = useAppSelector(state => state.feedback.notice?.tone === 'info');
  return (
    <Fab
      label={t('addCutting')}
      bottomOffset={isSnackbarShown ? SNACKBAR_OFFSET * Math.max(fontScale, 1) : 0}
      onPress={() => startCutting()}
    />
  );
}
