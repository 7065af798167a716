import type { RootScreenProps } from '../../../shared/navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectAggregate } from '../../../store/library/librarySelectors';
import { MissingCutting } from '../components/MissingCutting';
import { EditCuttingForm } from '../components/form/EditCuttingForm';
import { NewCuttingForm } from '../components/form/NewCuttingForm';
import { useRestoredDraft } from '../hooks/useRestoredDraft';

export function CuttingFormScreen({ navigation, route }: RootScreenProps<'CuttingForm'>) {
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
  return aggregate ? (
    <EditCuttingForm aggregate={aggregate} />
  ) : (
    <MissingCutting onBack={navigation.goBack} />
  );
}
