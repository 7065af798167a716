import { useNavigation } from '@react-navigation/native';
import { upgradeSheetOpened } from '../../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectRemainingActiveSlots } from '../../../store/purchase/purchaseSelectors';

/** Returns a function that opens the New Cutting form, or the Upgrade sheet at the free limit. */
export function useStartCutting(): (sourceCuttingId?: string) => void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isLimitReached = useAppSelector(state => selectRemainingActiveSlots(state) === 0);

  return sourceCuttingId => {
    if (isLimitReached) {
      dispatch(upgradeSheetOpened());
    } else {
      navigation.navigate('CuttingForm', { sourceCuttingId });
    }
  };
}
