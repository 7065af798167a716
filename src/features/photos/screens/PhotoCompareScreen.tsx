import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { PhotoComparison } from '../components/PhotoComparison';
import { PhotoSeriesScreen } from '../components/PhotoSeriesScreen';

export function PhotoCompareScreen({ route }: RootScreenProps<'PhotoCompare'>) {
  const { t } = useTranslation('photos');
  return (
    <PhotoSeriesScreen
      cuttingId={route.params.cuttingId}
      title={t('compare.title')}
      Content={PhotoComparison}
    />
  );
}
