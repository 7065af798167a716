import { useTranslation } from 'react-i18next';
import type { Statistics } from '../../../domain/insights/statistics';
import { RateRow } from './RateRow';

/** The success rate and the median days to first roots of one method, plant or treatment. */
export function StatisticsRow({ name, statistics }: { name: string; statistics: Statistics }) {
  const { t } = useTranslation('insights');
  const { rootedCount, finishedCount, medianRootingDays, timedCount } = statistics;

  function describeRootingTime(): string | undefined {
    if (medianRootingDays !== null) {
      return t('row.median', { count: medianRootingDays, sampleSize: timedCount });
    }
    return timedCount > 0 ? t('row.timed', { count: timedCount }) : undefined;
  }

  return (
    <RateRow
      name={name}
      count={rootedCount}
      totalCount={finishedCount}
      countText={
        finishedCount > 0
          ? t('row.rooted', { part: rootedCount, total: finishedCount })
          : t('row.noneFinished')
      }
      detail={describeRootingTime()}
    />
  );
}
