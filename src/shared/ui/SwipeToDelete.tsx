import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createStyles } from '../theme/createStyles';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';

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
  const styles = useStyles();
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
  const renderDeleteButton = () => (
    <View aria-hidden style={styles.actions}>
      <AppPressable tabIndex={-1} onPress={handleDeletePress} style={styles.deleteButton}>
        <Icon name="trash-can-outline" color="onDanger" />
        <AppText variant="captionStrong" color="onDanger">
          {t('delete')}
        </AppText>
      </AppPressable>
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      // A rightward drag belongs to the iOS back swipe.
      dragOffsetFromLeftEdge={40}
      renderRightActions={renderDeleteButton}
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

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  actions: { paddingLeft: spacing.sm },
  deleteButton: {
    flex: 1,
    minWidth: 80,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
