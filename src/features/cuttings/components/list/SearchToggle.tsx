import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../../shared/ui/IconButton';
import type { CuttingSearch } from '../../hooks/useCuttingSearch';

export function SearchToggle({ search }: { search: CuttingSearch }) {
  const { t } = useTranslation(['home', 'ui']);
  return search.isOpen ? (
    <IconButton icon="close" label={t('search.close')} onPress={search.closeSearch} />
  ) : (
    <IconButton icon="magnify" label={t('ui:search')} onPress={search.openSearch} />
  );
}
