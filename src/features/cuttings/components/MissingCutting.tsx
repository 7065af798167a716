import { useTranslation } from 'react-i18next';

import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { LibraryGate } from '../../library/LibraryGate';

/** A cutting counts as deleted only once the archived cuttings have loaded too. */
export function MissingCutting({ onBack }: { onBack: () => void }) {
  const { t } = useTranslation('cuttingDetail');
  return (
    <Screen header={<Header title={t('missing.header')} onBack={onBack} />}>
      <LibraryGate>
        <EmptyState
          illustration={<CuttingIllustration method="water" stage={1} />}
          title={t('missing.title')}
          message={t('missing.message')}
          action={{ label: t('missing.action'), onPress: onBack }}
        />
      </LibraryGate>
    </Screen>
  );
}
