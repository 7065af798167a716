import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
  retryLabel?: string;
  isInline?: boolean;
}

export function ErrorState({ title, message, onRetry, retryLabel, isInline }: ErrorStateProps) {
  const { t } = useTranslation(['ui', 'common']);
  useAnnouncement(message);
  return (
    <EmptyState
      illustration={<Icon name="leaf-off" color="danger" size={isInline ? 48 : 80} />}
      title={title ?? t('errorTitle')}
      message={message}
      action={
        onRetry && { label: retryLabel ?? t('common:retry'), icon: 'refresh', onPress: onRetry }
      }
      isInline={isInline}
    />
  );
}
