import { useTranslation } from 'react-i18next';
import { EMPTY_FILTER } from '../../../../domain/cuttingSearch';
import { useAnnouncement } from '../../../../shared/hooks/useAnnouncement';
import { EmptyState } from '../../../../shared/ui/EmptyState';
import { Icon } from '../../../../shared/ui/Icon';
import type { CuttingSearch } from '../../hooks/useCuttingSearch';

export function NoResults({ search }: { search: CuttingSearch }) {
  const { t } = useTranslation('home');
  useAnnouncement(t('noResults.title'));
  return (
    <EmptyState
      isInline
      illustration={<Icon name="magnify" color="accent" size={48} />}
      title={t('noResults.title')}
      message={t('noResults.message')}
      action={{ label: t('noResults.action'), onPress: () => search.updateFilter(EMPTY_FILTER) }}
    />
  );
}
