import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../shared/ui/ErrorState';
import { LoadingState } from '../../shared/ui/LoadingState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { loadLibrary } from '../../store/library/loadLibrary';

/** Renders `children` once the whole library is loaded, and the load's status until then. */
export function LibraryGate({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('app');
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(state => state.library.loadStatus);

  switch (loadStatus) {
    case 'loaded':
      return children;
    case 'loading':
      return <LoadingState />;
    case 'failed':
      return (
        <ErrorState
          title={t('loadFailed.title')}
          message={t('loadFailed.message')}
          onRetry={() => void dispatch(loadLibrary())}
        />
      );
    case 'unsupported_format':
      return <ErrorState title={t('newerFormat.title')} message={t('newerFormat.message')} />;
  }
}
