import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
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

export function InsightsReport() {
  const { t } = useTranslation(['insights', 'common']);
  const insights = useInsights();
  const scrollViewRef = useRef<ScrollView>(null);
  useScrollToTop(scrollViewRef);

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <SummaryTiles statistics={insights.overall} />
      <HighlightCard insights={insights} />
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
    </ScreenScrollView>
  );
}
