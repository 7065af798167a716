import { useState, type ReactNode } from 'react';

import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

interface FormSheetProps {
  title: string;
  onClose: () => void;
  children: (onDirtyChange: (isDirty: boolean) => void) => ReactNode;
}

/** A sheet that is open while mounted, and asks before it discards a changed form. */
export function FormSheet({ title, onClose, children }: FormSheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Sheet
        isOpen
        isPadded={false}
        title={title}
        onClose={isDirty ? () => setIsConfirming(true) : onClose}
      >
        {children(setIsDirty)}
      </Sheet>
      <DiscardSheet
        isOpen={isConfirming}
        onDiscard={onClose}
        onKeepEditing={() => setIsConfirming(false)}
      />
    </>
  );
}
