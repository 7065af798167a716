import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAggregate } from '../../../store/library/librarySelectors';
import { applyLaunchAction } from '../../../store/notifications/notificationActions';
import { notificationTapHandled } from '../../../store/notifications/notificationsSlice';
import type { RootState } from '../../../store/types';

function selectTappedCuttingId(state: RootState): string | undefined {
  const cuttingId = state.notifications.unhandledTap?.cuttingId;
  return cuttingId ? selectAggregate(state, cuttingId)?.id : undefined;
}

/** Opens the cutting of a tapped notification, or Tasks for a summary or a deleted cutting. */
export function useNotificationNavigation(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const tap = useAppSelector(state => state.notifications.unhandledTap);
  const cuttingId = useAppSelector(selectTappedCuttingId);

  useEffect(() => void dispatch(applyLaunchAction()), [dispatch]);

  useEffect(() => {
    if (!tap) {
      return;
    }
    dispatch(notificationTapHandled());
    if (cuttingId) {
      navigation.navigate('CuttingDetail', { cuttingId });
    } else {
      navigation.navigate('Tabs', { screen: 'Tasks' }, { pop: true });
    }
  }, [cuttingId, dispatch, navigation, tap]);
}
