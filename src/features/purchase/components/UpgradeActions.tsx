import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { usePrice } from '../hooks/usePrice';
import { usePurchaseRequest } from '../hooks/usePurchaseRequest';
import { PurchaseBanner } from './PurchaseBanner';

export function UpgradeActions() {
  const { t } = useTranslation(['purchase', 'common']);
  const { price, reloadPrice } = usePrice();
  const { status, isBusy, startPurchase, startRestore } = usePurchaseRequest();

  return (
    <>
      <PurchaseBanner status={status} />
      {price.status === 'failed' && status !== 'restore_failed' && (
        <Banner tone="error" message={t('priceFailed')} />
      )}
      {price.status === 'loaded' ? (
        <Button
          label={status === 'buying' ? t('buying') : t('buy', { price: price.text })}
          isLoading={status === 'buying'}
          isDisabled={isBusy}
          onPress={startPurchase}
        />
      ) : (
        <Button
          label={t(price.status === 'loading' ? 'priceLoading' : 'common:retry')}
          isLoading={price.status === 'loading'}
          onPress={reloadPrice}
        />
      )}
      <Button
        variant="text"
        label={t(status === 'restoring' ? 'restoring' : 'restore')}
        isLoading={status === 'restoring'}
        isDisabled={isBusy}
        onPress={startRestore}
      />
    </>
  );
}
