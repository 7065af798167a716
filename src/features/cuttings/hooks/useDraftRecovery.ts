import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { selectDraft } from '../../../store/documents/draftThunks';
import { useAppSelector } from '../../../store/hooks';

/** Reopens New cutting when the app was killed while that form had the camera open. */
export function useDraftRecovery(): void {
  const navigation = useNavigation();
  const hasDraft = useAppSelector(state => selectDraft(state) !== null);
  // A draft that is stored after launch belongs to a form that is still open.
  const [hadDraftAtLaunch] = useState(hasDraft);

  useEffect(() => {
    if (hadDraftAtLaunch) {
      navigation.navigate('CuttingForm', { isDraftRestored: true });
    }
  }, [hadDraftAtLaunch, navigation]);
}
