import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { EMPTY_FILTER, filterCuttings, isFilterEmpty } from '../../../../domain/cuttingSearch';
import { Card } from '../../../../shared/ui/Card';
import { ListRow } from '../../../../shared/ui/ListRow';
import { useAppSelector } from '../../../../store/hooks';
import { selectArchivedAggregates } from '../../../../store/library/librarySelectors';
import type { TabParamList } from '../../../../shared/navigation/routes';

/** Opens the Archive with `query`. Renders nothing when no archived cutting matches it. */
export function ArchiveMatchesLink({ query }: { query: string }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation<NavigationProp<TabParamList>>();
  const aggregates = useAppSelector(selectArchivedAggregates);
  const matchCount = useMemo(() => {
    const filter = { ...EMPTY_FILTER, query };
    return isFilterEmpty(filter) ? 0 : filterCuttings(aggregates, filter).length;
  }, [aggregates, query]);

  if (matchCount === 0) {
    return null;
  }
  return (
    <Card isPadded={false}>
      <ListRow
        hasChevron
        icon="archive-search-outline"
        iconColor="primary"
        title={t('search.archiveMatches', { count: matchCount })}
        onPress={() => {
          Keyboard.dismiss();
          navigation.navigate('Archive', { query });
        }}
      />
    </Card>
  );
}
