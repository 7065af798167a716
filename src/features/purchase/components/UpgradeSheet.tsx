import { useTranslation } from 'react-i18next';
import { Sheet } from '../../../shared/ui/Sheet';
import { upgradeSheetClosed } from '../../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { UpgradeActions } from './UpgradeActions';
import { UpgradeOffer } from './UpgradeOffer';

/** `watchPurchases` closes it when the app unlocks. */
export function UpgradeSheet() {
  const { t } = useTranslation('purchase');
  const dispatch = useAppDispatch();
  const isOpen = useAppSelector(state => state.feedback.isUpgradeSheetOpen);
  return (
    <Sheet
      isOpen={isOpen}
      isTitleHidden
      title={t('title')}
      onClose={() => dispatch(upgradeSheetClosed())}
    >
      <UpgradeOffer />
      <UpgradeActions />
    </Sheet>
  );
}
