import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CuttingIllustration } from '../../../../shared/illustration/CuttingIllustration';
import { spacing } from '../../../../shared/theme/tokens';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { useAppSelector } from '../../../../store/hooks';
import { selectArchivedAggregates } from '../../../../store/library/librarySelectors';
import { useStartCutting } from '../../hooks/useStartCutting';
import { HomeBanners } from './HomeBanners';

export function HomeEmptyState() {
  const { t } = useTranslation('home');
  const startCutting = useStartCutting();
  const variant = useAppSelector(state =>
    selectArchivedAggregates(state).length > 0 ? 'allArchived' : 'empty',
  );
  return (
    <EmptyState
      header={
        <View style={styles.banners}>
          <HomeBanners />
        </View>
      }
      illustration={<CuttingIllustration method="water" stage={6} />}
      title={t(`${variant}.title`)}
      message={t(`${variant}.message`)}
      action={{ icon: 'plus', label: t(`${variant}.action`), onPress: () => startCutting() }}
    />
  );
}

const styles = StyleSheet.create({
  banners: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
