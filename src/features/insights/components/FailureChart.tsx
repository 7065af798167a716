import { useTranslation } from 'react-i18next';
import type { FailureCount } from '../../../domain/insights/computeInsights';
import { ChartCard } from './ChartCard';
import { RateRow } from './RateRow';

export function FailureChart({ failures }: { failures: readonly FailureCount[] }) {
  const { t } = useTranslation(['insights', 'common']);
  const totalCount = failures.reduce((sum, { count }) => sum + count, 0);

  return (
    <ChartCard title={t('failures.title')}>
      {failures.map(({ reason, count }) => (
        <RateRow
          key={reason ?? 'none'}
          name={reason ? t(`common:failureReason.${reason}`) : t('failures.noReason')}
          count={count}
          totalCount={totalCount}
          countText={t('fraction', { part: count, total: totalCount })}
          color="danger"
        />
      ))}
    </ChartCard>
  );
}
