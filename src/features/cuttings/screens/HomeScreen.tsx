import { useMemo } from 'react';
import { filterCuttings } from '../../../domain/cuttingSearch';
import { useLayout } from '../../../shared/hooks/useLayout';
import { Screen } from '../../../shared/ui/Screen';
import { selectPreferences } from '../../../store/documents/documentThunks';
import { useAppSelector } from '../../../store/hooks';
import { selectActiveAggregates } from '../../../store/library/librarySelectors';
import { AddCuttingFab } from '../components/list/AddCuttingFab';
import { ArchiveMatchesLink } from '../components/list/ArchiveMatchesLink';
import { CuttingCard } from '../components/list/CuttingCard';
import { CuttingList } from '../components/list/CuttingList';
import { CuttingRow } from '../components/list/CuttingRow';
import { HomeBanners } from '../components/list/HomeBanners';
import { HomeEmptyState } from '../components/list/HomeEmptyState';
import { HomeHeader } from '../components/list/HomeHeader';
import { NoResults } from '../components/list/NoResults';
import { useCuttingSearch } from '../hooks/useCuttingSearch';
import { useHomeOrder } from '../hooks/useHomeOrder';
import { useRowColumnCount } from '../hooks/useRowColumnCount';

export function HomeScreen() {
  const { columnCount } = useLayout();
  const rowColumnCount = useRowColumnCount();
  const layout = useAppSelector(state => selectPreferences(state).homeLayout);
  const aggregates = useAppSelector(selectActiveAggregates);
  const search = useCuttingSearch();
  const { filter } = search;
  const orderedIds = useHomeOrder(aggregates);
  const cuttingIds = useMemo(() => {
    const matchingIds = new Set(filterCuttings(aggregates, filter).map(({ id }) => id));
    return orderedIds.filter(id => matchingIds.has(id));
  }, [aggregates, filter, orderedIds]);
  const hasList = aggregates.length > 0 || search.isOpen;

  return (
    <Screen
      isWide
      isKeyboardAvoiding={search.isOpen}
      header={<HomeHeader search={search} hasList={hasList} />}
    >
      {hasList ? (
        <CuttingList
          key={layout}
          cuttingIds={cuttingIds}
          Item={layout === 'grid' ? CuttingCard : CuttingRow}
          columnCount={layout === 'grid' ? columnCount : rowColumnCount}
          filter={filter}
          header={search.isOpen ? undefined : <HomeBanners />}
          footer={<ArchiveMatchesLink query={filter.query} />}
          emptyState={<NoResults search={search} />}
        />
      ) : (
        <HomeEmptyState />
      )}
      {/* Above the keyboard, the button would cover the few results in view. */}
      {hasList && !search.isOpen && <AddCuttingFab />}
    </Screen>
  );
}
