import { useRoute, type RouteProp } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sortByLatestEnd } from '../../../domain/cuttingOrder';
import { EMPTY_FILTER, filterCuttings } from '../../../domain/cuttingSearch';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { SearchField } from '../../../shared/ui/SearchField';
import { useAppSelector } from '../../../store/hooks';
import { selectArchivedAggregates } from '../../../store/library/librarySelectors';
import { CuttingList } from '../../cuttings/components/list/CuttingList';
import { NoResults } from '../../cuttings/components/list/NoResults';
import { SearchToggle } from '../../cuttings/components/list/SearchToggle';
import { useCuttingSearch } from '../../cuttings/hooks/useCuttingSearch';
import { useRowColumnCount } from '../../cuttings/hooks/useRowColumnCount';
import { LibraryGate } from '../../library/LibraryGate';
import type { TabParamList } from '../../../shared/navigation/routes';
import { ArchiveRow } from '../components/ArchiveRow';
import { OutcomeFilter } from '../components/OutcomeFilter';

export function ArchiveScreen() {
  const { t } = useTranslation(['archive', 'home']);
  const { params } = useRoute<RouteProp<TabParamList, 'Archive'>>();
  const columnCount = useRowColumnCount();
  const aggregates = useAppSelector(selectArchivedAggregates);
  const isLoaded = useAppSelector(state => state.library.loadStatus === 'loaded');
  const search = useCuttingSearch();
  const { filter } = search;

  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params && params !== appliedParams) {
    setAppliedParams(params);
    search.openSearch();
    search.updateFilter({ ...EMPTY_FILTER, query: params.query });
  }

  const sortedAggregates = useMemo(() => sortByLatestEnd(aggregates), [aggregates]);
  const cuttingIds = useMemo(
    () => filterCuttings(sortedAggregates, filter).map(({ id }) => id),
    [sortedAggregates, filter],
  );
  const hasList = isLoaded && aggregates.length > 0;

  const header = (
    <Header
      isWide
      title={t('title')}
      subtitle={hasList ? t('cuttingCount', { count: cuttingIds.length }) : null}
      trailing={hasList && <SearchToggle search={search} />}
    >
      {hasList && search.isOpen && (
        <SearchField
          autoFocus={filter.query === ''}
          placeholder={t('home:search.placeholder')}
          value={filter.query}
          onChangeText={query => search.updateFilter({ query })}
        />
      )}
      {hasList && (
        <OutcomeFilter
          value={filter.outcome}
          onChange={outcome => search.updateFilter({ outcome })}
        />
      )}
    </Header>
  );

  return (
    <Screen isWide isKeyboardAvoiding={search.isOpen} header={header}>
      <LibraryGate>
        {hasList ? (
          <CuttingList
            cuttingIds={cuttingIds}
            Item={ArchiveRow}
            columnCount={columnCount}
            filter={filter}
            emptyState={<NoResults search={search} />}
          />
        ) : (
          <EmptyState
            illustration={<CuttingIllustration method="soil" stage={8} seed="pilea" />}
            title={t('empty.title')}
            message={t('empty.message')}
          />
        )}
      </LibraryGate>
    </Screen>
  );
}
