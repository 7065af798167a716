import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FREE_ACTIVE_LIMIT } from '../../../domain/product';
import { spacing } from '../../../shared/theme/tokens';
import { Divider } from '../../../shared/ui/Divider';
import { ListRow } from '../../../shared/ui/ListRow';
import { upgradeSheetOpened } from '../../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsUnlocked } from '../../../store/purchase/purchaseSelectors';
import { SettingsSection } from '../../settings/components/SettingsSection';
import { usePurchaseRequest } from '../hooks/usePurchaseRequest';
import { PurchaseBanner } from './PurchaseBanner';

export function PurchaseSection() {
  const { t } = useTranslation('purchase');
  const dispatch = useAppDispatch();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const { status, isBusy, startRestore } = usePurchaseRequest();
  const isResultOutdated = isUnlocked && status !== 'restore_failed';

  return (
    <SettingsSection title={t('settings.title')}>
      {isUnlocked ? (
        <ListRow
          icon="check-decagram"
          iconColor="accent"
          title={t('settings.unlocked')}
          subtitle={t('settings.unlockedDetail')}
        />
      ) : (
        <>
          <ListRow
            icon="sprout-outline"
            title={t('settings.free')}
            subtitle={t('settings.freeDetail', { limit: FREE_ACTIVE_LIMIT })}
          />
          <Divider />
          <ListRow
            hasChevron
            icon="lock-open-variant-outline"
            iconColor="primary"
            title={t('settings.unlock')}
            subtitle={t('benefit.onePayment')}
            onPress={() => dispatch(upgradeSheetOpened())}
          />
        </>
      )}
      <Divider />
      <ListRow
        icon="restore"
        title={t(isBusy ? 'restoring' : 'restore')}
        aria-busy={isBusy}
        isDisabled={isBusy}
        onPress={startRestore}
      />
      {!isResultOutdated && <PurchaseBanner status={status} style={styles.banner} />}
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
