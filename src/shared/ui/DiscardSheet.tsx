import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  title?: string;
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** Asks before unsaved input is lost. */
export function DiscardSheet({ isOpen, title, onDiscard, onKeepEditing }: DiscardSheetProps) {
  const { t } = useTranslation('ui');
  return (
    <ConfirmSheet
      isDanger
      isOpen={isOpen}
      title={title ?? t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onKeepEditing}
    />
  );
}
