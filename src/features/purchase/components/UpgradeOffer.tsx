import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { FREE_ACTIVE_LIMIT } from '../../../domain/product';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveCount } from '../../../store/library/librarySelectors';

const BENEFITS = ['unlimited', 'onePayment', 'noAds'] as const;

/** Below this window height, in points at the default text size, the artwork would hide Buy. */
const MIN_HEIGHT_FOR_ARTWORK = 660;

function getMessageKey(activeCount: number) {
  if (activeCount === FREE_ACTIVE_LIMIT) {
    return 'atLimit';
  }
  return activeCount < FREE_ACTIVE_LIMIT ? 'belowLimit' : 'overLimit';
}

export function UpgradeOffer() {
  const { t } = useTranslation('purchase');
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const activeCount = useAppSelector(selectActiveCount);

  return (
    <View style={styles.offer}>
      {height / fontScale >= MIN_HEIGHT_FOR_ARTWORK && (
        <View style={styles.artwork}>
          <View style={styles.tile}>
            <CuttingIllustration method="leca" stage={6} seed="tradescantia" />
          </View>
          <View style={[styles.tile, styles.centerTile]}>
            <CuttingIllustration method="water" stage={6} />
          </View>
          <View style={styles.tile}>
            <CuttingIllustration method="soil" stage={8} seed="pilea" />
          </View>
        </View>
      )}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {t('title')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {t(getMessageKey(activeCount), { activeCount, limit: FREE_ACTIVE_LIMIT })}
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map(benefit => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check" color="accent" />
            <AppText style={styles.benefitText}>{t(`benefit.${benefit}`)}</AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  offer: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  artwork: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  tile: { width: 80, height: 80, borderRadius: radii.card, overflow: 'hidden' },
  centerTile: { width: 112, height: 112, borderRadius: radii.panel },
  // Clears the sheet's close button when there is no artwork.
  title: { paddingHorizontal: spacing.xl + spacing.sm },
  benefits: { maxWidth: '100%', gap: spacing.sm, paddingVertical: spacing.sm },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  benefitText: { flexShrink: 1 },
}));
