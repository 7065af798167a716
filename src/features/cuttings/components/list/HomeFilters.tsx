import { createSelector } from '@reduxjs/toolkit';
import { useTranslation } from 'react-i18next';
import { listLocations } from '../../../../domain/cuttingSearch';
import { METHODS, STAGES } from '../../../../domain/records';
import { ChipRow } from '../../../../shared/ui/ChipRow';
import { useAppSelector } from '../../../../store/hooks';
import { selectActiveAggregates } from '../../../../store/library/librarySelectors';
import type { CuttingSearch } from '../../hooks/useCuttingSearch';
import { FilterMenu } from './FilterMenu';

const selectActiveLocations = createSelector([selectActiveAggregates], listLocations);

export function HomeFilters({ search: { filter, updateFilter } }: { search: CuttingSearch }) {
  const { t } = useTranslation(['home', 'common']);
  const locations = useAppSelector(selectActiveLocations);

  return (
    <ChipRow>
      <FilterMenu
        title={t('filter.method')}
        anyLabel={t('filter.anyMethod')}
        values={METHODS}
        value={filter.method}
        getLabel={method => t(`common:method.${method}`)}
        onChange={method => updateFilter({ method })}
      />
      <FilterMenu
        title={t('filter.stage')}
        anyLabel={t('filter.anyStage')}
        values={STAGES}
        value={filter.stage}
        getLabel={stage => t(`common:stage.${stage}`)}
        onChange={stage => updateFilter({ stage })}
      />
      {(locations.length > 0 || filter.location !== null) && (
        <FilterMenu
          title={t('filter.location')}
          anyLabel={t('filter.anyLocation')}
          values={locations}
          value={filter.location}
          getLabel={location => location}
          onChange={location => updateFilter({ location })}
        />
      )}
    </ChipRow>
  );
}
