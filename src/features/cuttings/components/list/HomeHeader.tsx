import { useTranslation } from 'react-i18next';
import { Header } from '../../../../shared/ui/Header';
import { IconButton } from '../../../../shared/ui/IconButton';
import { SearchField } from '../../../../shared/ui/SearchField';
import { selectPreferences, updatePreferences } from '../../../../store/documents/documentThunks';
import { useAppDispatch, useAppSelector } from '../../../../store/hooks';
import { ActiveCounter } from '../../../purchase/components/ActiveCounter';
import type { CuttingSearch } from '../../hooks/useCuttingSearch';
import { HomeFilters } from './HomeFilters';
import { SearchToggle } from './SearchToggle';

interface HomeHeaderProps {
  search: CuttingSearch;
  /** False while the empty state is shown. */
  hasList: boolean;
}

function LayoutToggle() {
  const { t } = useTranslation('home');
  const dispatch = useAppDispatch();
  const isGrid = useAppSelector(state => selectPreferences(state).homeLayout === 'grid');
  return (
    <IconButton
      icon={isGrid ? 'view-agenda-outline' : 'view-grid-outline'}
      label={t(isGrid ? 'showList' : 'showGrid')}
      onPress={() => void dispatch(updatePreferences({ homeLayout: isGrid ? 'list' : 'grid' }))}
    />
  );
}

export function HomeHeader({ search, hasList }: HomeHeaderProps) {
  const { t } = useTranslation('home');
  return (
    <Header
      isWide
      title={t('title')}
      trailing={
        <>
          <ActiveCounter />
          {hasList && <LayoutToggle />}
          {hasList && <SearchToggle search={search} />}
        </>
      }
    >
      {search.isOpen && (
        <>
          <SearchField
            autoFocus
            placeholder={t('search.placeholder')}
            value={search.filter.query}
            onChangeText={query => search.updateFilter({ query })}
          />
          <HomeFilters search={search} />
        </>
      )}
    </Header>
  );
}
