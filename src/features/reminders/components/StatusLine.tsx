import type { ReactNode } from 'react';
import { useLayout } from '../../../shared/hooks/useLayout';

/** `label`, then a status. Where both do not fit, the status takes its own line and is not split. */
export function StatusLine({ label, children }: { label: string; children: ReactNode }) {
  const { isNarrow, isLargeText } = useLayout();
  return (
    <>
      {label}
      {isNarrow || isLargeText ? '\n' : ' · '}
      {children}
    </>
  );
}
