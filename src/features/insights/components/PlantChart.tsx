import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlantStatistics } from '../../../domain/insights/computeInsights';
import { Button } from '../../../shared/ui/Button';
import { ChartCard } from './ChartCard';
import { StatisticsRow } from './StatisticsRow';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

export function PlantChart({ plants }: { plants: readonly PlantStatistics[] }) {
  const { t } = useTranslation('insights');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hasMoreRows = plants.length > rowCount;

  return (
    <ChartCard title={t('byPlant')}>
      {plants.slice(0, rowCount).map(plant => (
        <StatisticsRow key={plant.key} name={plant.name} statistics={plant} />
      ))}
      {plants.length > INITIAL_ROW_COUNT && (
        <Button
          isCompact
          variant="secondary"
          label={t(hasMoreRows ? 'showMorePlants' : 'showFewerPlants')}
          onPress={() => setRowCount(hasMoreRows ? rowCount + PAGE_SIZE : INITIAL_ROW_COUNT)}
        />
      )}
    </ChartCard>
  );
}
