import { useNavigation } from '@react-navigation/native';

import type { RootScreenProps } from '../../../shared/navigation/routes';

/**
 * Returns a function that opens another cutting from Detail. It returns to a Detail that is already
 * in the stack, so that following links in both directions does not lengthen the way back.
 */
export function useOpenRelative(): (cuttingId: string) => void {
  const navigation = useNavigation<RootScreenProps<'CuttingDetail'>['navigation']>();

  return cuttingId => {
    // The second tap of a double tap arrives during the transition.
    if (!navigation.isFocused()) {
      return;
    }
    const { routes, index: currentIndex } = navigation.getState();
    const targetIndex = routes.findIndex(
      ({ name, params }) =>
        name === 'CuttingDetail' &&
        params &&
        'cuttingId' in params &&
        params.cuttingId === cuttingId,
    );
    if (targetIndex === -1) {
      navigation.push('CuttingDetail', { cuttingId });
    } else {
      navigation.pop(currentIndex - targetIndex);
    }
  };
}
