import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import type { SheetContent } from './SheetContext';

/** The scrolling content of a `SheetFrame`: its handle, title, close button and children. */
export function SheetBody({
  title,
  onClose,
  isTitleHidden = false,
  isPadded = true,
  children,
}: SheetContent) {
  const { t } = useTranslation('ui');
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusProps = useScrollToFocusedInput(scrollViewRef, contentRef);

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" {...focusProps}>
      <View ref={contentRef}>
        <View style={styles.handle} />
        <View style={[styles.header, isTitleHidden && styles.floatingHeader]}>
          {!isTitleHidden && (
            <AppText role="heading" variant="titleSmall" style={styles.title}>
              {title}
            </AppText>
          )}
          <IconButton variant="plain" icon="close" label={t('close')} onPress={onClose} />
        </View>
        <View style={[isPadded && styles.padded, { paddingBottom: bottom + spacing.lg }]}>
          {children}
        </View>
      </View>
    </BottomSheetScrollView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  floatingHeader: { position: 'absolute', top: spacing.xs, right: 0, zIndex: 1 },
  title: { flex: 1, paddingVertical: spacing.sm + 1 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg },
}));
