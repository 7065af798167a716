import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { SwipeDeleteButton } from './SwipeDeleteButton';

export type DeleteActionProps = Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeToDeleteProps {
  /** The row closes when this changes, which happens when a list recycles it. */
  itemId: string;
  onDelete: () => void;
  /** Renders an opaque row. Spread the props on its focusable element, for screen readers. */
  children: (deleteActionProps: DeleteActionProps) => ReactNode;
}

export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const renderedItemId = useRef(itemId);

  useLayoutEffect(() => {
    if (renderedItemId.current !== itemId) {
      renderedItemId.current = itemId;
      swipeableRef.current?.reset();
    }
  }, [itemId]);

  const handleDeletePress = () => {
    swipeableRef.current?.close();
    onDelete();
  };

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      // A rightward drag belongs to the iOS back swipe.
      dragOffsetFromLeftEdge={40}
      renderRightActions={progress => (
        <SwipeDeleteButton progress={progress} onPress={handleDeletePress} />
      )}
    >
      {children({
        accessibilityActions: [{ name: 'delete', label: t('delete') }],
        onAccessibilityAction: event => {
          if (event.nativeEvent.actionName === 'delete') {
            onDelete();
          }
        },
      })}
    </ReanimatedSwipeable>
  );
}
