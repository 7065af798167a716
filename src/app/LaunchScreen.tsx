import { useTranslation } from 'react-i18next';
import { ErrorState } from '../shared/ui/ErrorState';
import { LoadingState } from '../shared/ui/LoadingState';
import { Screen } from '../shared/ui/Screen';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { loadLibrary } from '../store/library/loadLibrary';

function LaunchStatus() {
  const { t } = useTranslation('app');
  const dispatch = useAppDispatch();
  const loadStatus = useAppSelector(state => state.library.loadStatus);

  switch (loadStatus) {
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
    default:
      return <LoadingState />;
  }
}

/** Shown until the active cuttings are loaded. */
export function LaunchScreen() {
  return (
    <Screen>
      <LaunchStatus />
    </Screen>
  );
}
