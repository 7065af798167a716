import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CuttingAggregate } from '../../../../domain/aggregate';
import { getDayCount } from '../../../../domain/cuttingActions';
import { getCoverPhoto } from '../../../../domain/photoTimeline';
import { getCuttingQualifier, joinLabels } from '../../../../i18n/labels';
import { useLayout } from '../../../../shared/hooks/useLayout';
import { createStyles } from '../../../../shared/theme/createStyles';
import { AppPressable } from '../../../../shared/ui/AppPressable';
import { AppText } from '../../../../shared/ui/AppText';
import { Chip } from '../../../../shared/ui/Chip';
import { selectToday } from '../../../../store/clock/clockSlice';
import { useAppSelector } from '../../../../store/hooks';
import { CuttingCover } from '../../../photos/components/CuttingCover';

export function Hero({ aggregate }: { aggregate: CuttingAggregate }) {
  const { t } = useTranslation(['cuttingDetail', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow, isTablet } = useLayout();
  const { cutting } = aggregate;
  const dayCount = getDayCount(cutting, useAppSelector(selectToday));
  const coverPhoto = getCoverPhoto(aggregate);
  const coverStyle = [
    coverPhoto ? styles.photo : styles.illustration,
    coverPhoto && isNarrow && styles.narrowPhoto,
    isTablet && styles.tabletCover,
  ];
  // The wide frame would crop a portrait photo to its middle, without the leaves or the roots.
  const isPortrait = Boolean(coverPhoto && coverPhoto.height > coverPhoto.width);
  const cover = <CuttingCover aggregate={aggregate} size="full" isUncropped={isPortrait} />;

  return (
    <View style={styles.hero}>
      {coverPhoto ? (
        <AppPressable
          aria-label={t('hero.openPhoto')}
          onPress={() =>
            navigation.navigate('PhotoViewer', { cuttingId: cutting.id, photoId: coverPhoto.id })
          }
          style={coverStyle}
        >
          {cover}
        </AppPressable>
      ) : (
        <View style={coverStyle}>{cover}</View>
      )}
      <View style={styles.panel}>
        <View>
          <View style={styles.titleRow}>
            <AppText variant="display">
              {cutting.archived
                ? t('common:dayCount', { count: dayCount })
                : t('common:dayNumber', { day: dayCount })}
            </AppText>
            <Chip size="medium" label={t(`common:stage.${cutting.stage}`)} />
          </View>
          <AppText variant="secondary" color="textSecondary">
            {joinLabels(t(`common:method.${cutting.method}`), getCuttingQualifier(cutting))}
          </AppText>
        </View>
        {(cutting.quantity > 1 || cutting.hasRootingHormone) && (
          <View style={styles.chips}>
            {cutting.quantity > 1 && (
              <Chip
                tint="primary"
                icon="layers-outline"
                label={t('hero.batch', { quantity: cutting.quantity })}
              />
            )}
            {cutting.hasRootingHormone && (
              <Chip tint="rootCheck" icon="flask-outline" label={t('hero.rootingHormone')} />
            )}
          </View>
        )}
        {cutting.notes ? <AppText style={styles.notes}>{cutting.notes}</AppText> : null}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  hero: { borderRadius: radii.panel, overflow: 'hidden' },
  illustration: { height: 176 },
  photo: { height: 240 },
  narrowPhoto: { height: 208 },
  tabletCover: { height: 320 },
  panel: {
    gap: spacing.sm,
    marginTop: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
    backgroundColor: colors.surface,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  notes: { fontSize: 14, lineHeight: 20 },
}));
