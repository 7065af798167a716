import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { PhotoSeriesScreen } from '../components/PhotoSeriesScreen';
import { TimeLapsePlayer } from '../components/TimeLapsePlayer';

export function TimeLapseScreen({ route }: RootScreenProps<'TimeLapse'>) {
  const { t } = useTranslation('photos');
  return (
    <PhotoSeriesScreen
      cuttingId={route.params.cuttingId}
      title={t('timeLapse.title')}
      Content={TimeLapsePlayer}
    />
  );
}
