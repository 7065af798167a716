import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FREE_ACTIVE_LIMIT } from '../../../domain/product';
import { useLayout } from '../../../shared/hooks/useLayout';
import { sizes } from '../../../shared/theme/tokens';
import { AppPressable } from '../../../shared/ui/AppPressable';
import { Chip } from '../../../shared/ui/Chip';
import { upgradeSheetOpened } from '../../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectActiveCount } from '../../../store/library/librarySelectors';
import { selectIsUnlocked } from '../../../store/purchase/purchaseSelectors';

// Keeps the counter on the header's title row.
const MAX_FONT_SCALE = 1.3;

/** "n/5 active", which opens the Upgrade sheet. Renders nothing once unlocked. */
export function ActiveCounter() {
  const { t } = useTranslation('purchase');
  const dispatch = useAppDispatch();
  const { isLargeText, isNarrow } = useLayout();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const activeCount = useAppSelector(selectActiveCount);
  if (isUnlocked) {
    return null;
  }
  return (
    <AppPressable
      accessibilityHint={t('counterHint')}
      onPress={() => dispatch(upgradeSheetOpened())}
      style={styles.button}
    >
      <Chip
        label={t('counter', { activeCount, limit: FREE_ACTIVE_LIMIT })}
        tint={activeCount < FREE_ACTIVE_LIMIT ? 'accent' : 'warning'}
        size={isNarrow || isLargeText ? 'small' : 'medium'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
