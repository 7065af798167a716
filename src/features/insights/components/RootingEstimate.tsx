import { useTranslation } from 'react-i18next';
import type { CuttingAggregate } from '../../../domain/aggregate';
import { getDayCount } from '../../../domain/cuttingActions';
import { estimateRootingTime, isAwaitingRoots } from '../../../domain/insights/advice';
import type { Cutting } from '../../../domain/records';
import { Banner } from '../../../shared/ui/Banner';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { usePlantGroup } from '../hooks/usePlantGroup';

function EstimateBanner({ cutting }: { cutting: Cutting }) {
  const { t } = useTranslation('insights');
  const today = useAppSelector(selectToday);
  const plant = usePlantGroup(cutting.parentPlant);
  const estimate = plant && estimateRootingTime(plant, cutting.method);
  if (!estimate) {
    return null;
  }

  const { method, dayCount, sampleSize: count } = estimate;
  const sample = method
    ? t('estimate.methodSample', { count, withMethod: t(`withMethod.${method}`) })
    : t('estimate.sample', { count });
  return (
    <Banner
      icon="timer-sand"
      title={t('estimate.title', { plant: cutting.parentPlant, day: dayCount })}
      message={getDayCount(cutting, today) > dayCount ? `${sample}\n${t('estimate.slow')}` : sample}
    />
  );
}

/** Says when this plant usually roots. Renders nothing once it has, or without enough history. */
export function RootingEstimate({ aggregate }: { aggregate: CuttingAggregate }) {
  return isAwaitingRoots(aggregate) ? <EstimateBanner cutting={aggregate.cutting} /> : null;
}
