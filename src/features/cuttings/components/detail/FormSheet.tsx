import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../../shared/ui/ConfirmSheet';
import { Sheet } from '../../../../shared/ui/Sheet';

interface FormSheetProps {
  title: string;
  onClose: () => void;
  children: (onDirtyChange: (isDirty: boolean) => void) => ReactNode;
}

/** A sheet that is open while mounted, and asks before it discards a changed form. */
export function FormSheet({ title, onClose, children }: FormSheetProps) {
  const { t } = useTranslation('cuttingDetail');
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
      <ConfirmSheet
        isOpen={isConfirming}
        isDanger
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
