import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../shared/ui/ErrorState';
import { Screen } from '../shared/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation('app');
  return (
    <Screen>
      <ErrorState
        message={t('crash.message')}
        retryLabel={t('crash.action')}
        onRetry={() => resetErrorBoundary()}
      />
    </Screen>
  );
}
