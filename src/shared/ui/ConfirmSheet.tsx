import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDanger?: boolean;
  isLoading?: boolean;
  /** Does not close the sheet, so that the caller can keep it open on failure. */
  onConfirm: () => void;
  onClose: () => void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDanger = false,
  isLoading = false,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <AppText color="textSecondary">{message}</AppText>
      {children}
      <Button
        variant={isDanger ? 'danger' : 'primary'}
        label={confirmLabel}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={sheetProps.onClose} />
    </Sheet>
  );
}
