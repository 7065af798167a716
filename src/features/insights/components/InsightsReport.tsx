import { useScrollToTop } from '@react-navigation/native';
import { memo, useDeferredValue, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Insights } from '../../../domain/insights/computeInsights';
import { hasResults } from '../../../domain/insights/statistics';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { useInsights } from '../hooks/useInsights';
import { ChartCard } from './ChartCard';
import { FailureChart } from './FailureChart';
import { HighlightCard } from './HighlightCard';
import { MonthChart } from './MonthChart';
import { PlantChart } from './PlantChart';
import { StatisticsRow } from './StatisticsRow';
import { SummaryTiles } from './SummaryTiles';

const Charts = memo(function Charts({ insights }: { insights: Insights }) {
  const { t } = useTranslation(['insights', 'common']);
  return (
    <>
      {hasResults(insights.overall) && (
        <>
          <ChartCard title={t('byMethod')}>
            {insights.methods.map(statistics => (
              <StatisticsRow
                key={statistics.method}
                name={t(`common:method.${statistics.method}`)}
                statistics={statistics}
              />
            ))}
          </ChartCard>
          <PlantChart plants={insights.plants} />
          <ChartCard title={t('byHormone')}>
            <StatisticsRow name={t('withHormone')} statistics={insights.withHormone} />
            <StatisticsRow name={t('withoutHormone')} statistics={insights.withoutHormone} />
          </ChartCard>
        </>
      )}
      <MonthChart months={insights.months} />
      {insights.failures.length > 0 && <FailureChart failures={insights.failures} />}
    </>
  );
});

export function InsightsReport() {
  const insights = useInsights();
  // The charts render in an interruptible pass, so they do not delay the tab's first frame.
  const chartInsights = useDeferredValue<Insights | null>(insights, null);
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <SummaryTiles statistics={insights.overall} />
      <HighlightCard insights={insights} />
      {chartInsights && <Charts insights={chartInsights} />}
    </ScreenScrollView>
  );
}
