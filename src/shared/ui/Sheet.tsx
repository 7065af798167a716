import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { SheetContext, type SheetContent } from './SheetContext';

interface SheetProps extends SheetContent {
  isOpen: boolean;
}

/**
 * The frame of every modal. It stays open until `isOpen` is false or it is unmounted.
 *
 * `children` mount on each opening and render under `SheetProvider`, not under the caller:
 * - Context provided below the provider (a screen's `useNavigation` and `useRoute`,
 *   `FormProvider`) is unavailable. Call those hooks outside and pass the results as props.
 * - Props arrive one commit late, which makes a controlled input's cursor jump. Keep the state of
 *   inputs (`useForm`, `useState`) in a component inside the sheet.
 */
export function Sheet({ isOpen, ...content }: SheetProps) {
  const id = useId();
  const host = useContext(SheetContext);
  if (!host) {
    throw new Error('Sheet must be rendered inside SheetProvider.');
  }

  useLayoutEffect(() => {
    if (!isOpen) {
      return;
    }
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      host.hideSheet(id);
    };
  }, [host, id, isOpen]);

  useLayoutEffect(() => {
    if (isOpen) {
      host.showSheet(id, content);
    }
  });

  return null;
}
