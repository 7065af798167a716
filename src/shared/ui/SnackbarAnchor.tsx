import { createContext, useContext, useEffect } from 'react';
import { View, type ViewProps } from 'react-native';

/** Receives the height of the screen's `SnackbarAnchor`, and 0 when that unmounts. */
export const SnackbarAnchorContext = createContext<(height: number) => void>(() => {});

/** Wraps the buttons at the bottom of a screen. The snackbar appears above them. */
export function SnackbarAnchor(props: Omit<ViewProps, 'onLayout'>) {
  const setHeight = useContext(SnackbarAnchorContext);
  useEffect(() => () => setHeight(0), [setHeight]);
  return <View onLayout={event => setHeight(event.nativeEvent.layout.height)} {...props} />;
}
