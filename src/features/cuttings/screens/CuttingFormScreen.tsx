import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../../shared/navigation/routes';
import { ErrorState } from '../../../shared/ui/ErrorState';
import { Header } from '../../../shared/ui/Header';
import { Screen } from '../../../shared/ui/Screen';
import { useAppSelector } from '../../../store/hooks';
import { selectAggregate } from '../../../store/library/librarySelectors';
import { EditCuttingForm } from '../components/form/EditCuttingForm';
import { NewCuttingForm } from '../components/form/NewCuttingForm';

export function CuttingFormScreen({ navigation, route }: RootScreenProps<'CuttingForm'>) {
  const { t } = useTranslation('cuttingForm');
  const { cuttingId, sourceCuttingId = null } = route.params ?? {};
  const aggregate = useAppSelector(state =>
    cuttingId ? selectAggregate(state, cuttingId) : undefined,
  );

  if (!cuttingId) {
    return <NewCuttingForm sourceCuttingId={sourceCuttingId} />;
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
