// The real sheet opens and closes on native layout events, which Jest lacks, and the library's own
// mock shows a closed modal's content. These components complete that mock.
import type { BottomSheetModalProps } from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import {
  Fragment,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  type ReactNode,
  type Ref,
} from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetView = View;
export const BottomSheetHandle = View;

export function BottomSheetBackdrop() {
  return null;
}

export function BottomSheetFooter({ children }: { children: ReactNode }) {
  return children;
}

export function BottomSheetModal({ ref, ...props }: BottomSheetModalProps & { ref?: Ref<object> }) {
  const [status, setStatus] = useState<'initial' | 'presented' | 'dismissed'>('initial');
  const position = useSharedValue(0);

  useImperativeHandle(ref, () => {
    const dismiss = () => setStatus(current => (current === 'presented' ? 'dismissed' : current));
    return { present: () => setStatus('presented'), dismiss, close: dismiss, forceClose: dismiss };
  }, []);

  const reportStatus = useEffectEvent(() => {
    if (status !== 'initial') {
      props.onChange?.(status === 'presented' ? 0 : -1, 0, 0);
    }
    if (status === 'dismissed') {
      props.onDismiss?.();
    }
  });
  useEffect(() => reportStatus(), [status]);

  if (status !== 'presented') {
    return null;
  }
  const {
    children: Content,
    containerComponent: Container = Fragment,
    backdropComponent: Backdrop,
    handleComponent: Handle,
    footerComponent: Footer,
  } = props;
  // As in the app, the content renders at the provider and sees only the contexts above it.
  return (
    <Portal>
      <Container>
        {Backdrop && <Backdrop animatedIndex={position} animatedPosition={position} />}
        {Handle && <Handle animatedIndex={position} animatedPosition={position} />}
        {typeof Content === 'function' ? <Content /> : Content}
        {Footer && <Footer animatedFooterPosition={position} />}
      </Container>
    </Portal>
  );
}
