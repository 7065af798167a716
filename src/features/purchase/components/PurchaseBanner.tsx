import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { Banner } from '../../../shared/ui/Banner';
import type { PurchaseStatus } from '../hooks/usePurchaseRequest';

/** The results that leave the app locked. A success is reported by a notice instead. */
const BANNER_TONES = {
  pending: 'warning',
  cancelled: 'info',
  nothing_to_restore: 'info',
  purchase_failed: 'error',
  restore_failed: 'error',
  save_failed: 'error',
} as const satisfies Partial<Record<PurchaseStatus, string>>;

function hasBanner(status: PurchaseStatus): status is keyof typeof BANNER_TONES {
  return status in BANNER_TONES;
}

interface PurchaseBannerProps {
  status: PurchaseStatus;
  style?: StyleProp<ViewStyle>;
}

export function PurchaseBanner({ status, style }: PurchaseBannerProps) {
  const { t } = useTranslation('purchase');
  const banner = hasBanner(status)
    ? { tone: BANNER_TONES[status], message: t(`result.${status}`) }
    : null;
  // `Banner` announces errors itself.
  useAnnouncement(banner?.tone === 'error' ? null : banner?.message);

  return (
    banner && (
      <View style={style}>
        <Banner {...banner} icon={status === 'pending' ? 'clock-outline' : undefined} />
      </View>
    )
  );
}
