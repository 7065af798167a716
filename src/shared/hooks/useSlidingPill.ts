import { useState } from 'react';
import type { LayoutChangeEvent, LayoutRectangle } from 'react-native';

/** Tracks the frames of sibling items, and returns the frame that `SlidingPill` moves to. */
export function useSlidingPill(selectedKey: string) {
  const [framesByKey, setFramesByKey] = useState<Record<string, LayoutRectangle>>({});
  const createLayoutHandler = (key: string) => (event: LayoutChangeEvent) => {
    const { x, y, width, height } = event.nativeEvent.layout;
    // A hidden screen reports empty frames; the last visible frame stays valid.
    if (width > 0) {
      setFramesByKey(frames => ({ ...frames, [key]: { x, y, width, height } }));
    }
  };
  return { selectedFrame: framesByKey[selectedKey], createLayoutHandler };
}
