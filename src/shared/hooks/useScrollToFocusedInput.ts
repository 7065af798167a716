import { useEffect, useRef, type RefObject } from 'react';
import type { FocusEvent, LayoutChangeEvent, ScrollView, View } from 'react-native';

/** A sheet resizes over several frames, and ignores scrolling until it has stopped. */
const RESIZE_DEBOUNCE_MS = 100;

/** Keeps the input's label in view. */
const TOP_MARGIN = 64;

/**
 * Returns props for a scroll view. When the keyboard shrinks it, it scrolls to the focused input,
 * which iOS does not do by itself. `contentRef` wraps all of the scroll view's children.
 */
export function useScrollToFocusedInput(
  scrollViewRef: RefObject<Pick<ScrollView, 'scrollTo'> | null>,
  contentRef: RefObject<View | null>,
) {
  const focusedInputRef = useRef<FocusEvent['target'] | null>(null);
  const heightRef = useRef(0);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function scrollToFocusedInput(): void {
    if (contentRef.current) {
      focusedInputRef.current?.measureLayout(contentRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, y - TOP_MARGIN) }),
      );
    }
  }

  return {
    // Focus events bubble from the inputs.
    onFocus(event: FocusEvent): void {
      focusedInputRef.current = event.target;
    },
    onBlur(event: FocusEvent): void {
      if (focusedInputRef.current === event.target) {
        focusedInputRef.current = null;
      }
    },
    onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
      if (layout.height < heightRef.current) {
        clearTimeout(timerRef.current);
        timerRef.current = setTimeout(scrollToFocusedInput, RESIZE_DEBOUNCE_MS);
      }
      heightRef.current = layout.height;
    },
  };
}
