import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useLayoutEffect } from 'react';

const SCREEN_OPTIONS: NativeStackNavigationOptions = { fullScreenGestureEnabled: false };

/** From iOS 26 a rightward drag anywhere goes back, which competes with a pager or a slider. */
export function useEdgeOnlyBackSwipe(): void {
  const navigation = useNavigation();
  useLayoutEffect(() => navigation.setOptions(SCREEN_OPTIONS), [navigation]);
}
