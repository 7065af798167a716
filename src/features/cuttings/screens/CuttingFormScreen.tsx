import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { ErrorState } from '../../../shared/ui/ErrorState';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { useAppSelector } from '../../../store/hooks';
import { selectAggregate } from '../../../store/library/librarySelectors';
import { EditCuttingForm } from '../components/form/EditCuttingForm';
import { NewCuttingForm } from '../components/form/NewCuttingForm';
import { useRestoredDraft } from '../hooks/useRestoredDraft';

export function CuttingFormScreen({ navigation, route }: RootScreenProps<'CuttingForm'>) {
  const { t } = useTranslation('cuttingForm');
  const { cuttingId, sourceCuttingId = null, isDraftRestored = false } = route.params ?? {};
  const draft = useRestoredDraft(isDraftRestored);
  const aggregate = useAppSelector(state =>
    cuttingId ? selectAggregate(state, cuttingId) : undefined,
  );

  if (!cuttingId) {
    return (
      <NewCuttingForm sourceCuttingId={draft?.sourceCuttingId ?? sourceCuttingId} draft={draft} />
    );
  }
  if (aggregate) {
    return <EditCuttingForm aggregate={aggregate} />;
  }
  return (
    <Screen header={<Header title={t('editTitle')} onClose={() => navigation.goBack()} />}>
      <ErrorState title={t('missing.title')} message={t('missing.message')} />
    </Screen>
  );
}
