import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ErrorState } from '../../../shared/ui/ErrorState';
import { LoadingState } from '../../../shared/ui/LoadingState';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { LibraryScreenLayout } from '../../library/LibraryScreenLayout';
import { JobProgressView } from '../components/JobProgressView';
import { hasChanges } from '../components/RestoreChanges';
import { RestorePlanView } from '../components/RestorePlanView';
import { RestoreResultView } from '../components/RestoreResultView';
import { StopRestoreSheet } from '../components/StopRestoreSheet';
import { useRestore } from '../hooks/useRestore';

/** Failures that the same file can get past once the user has freed some space. */
const RETRYABLE_REASONS = ['no_space', 'interrupted', 'unknown'];

export function RestoreScreen() {
  const { t } = useTranslation(['backup', 'common']);
  const navigation = useNavigation();
  const { jobState, plan, result, chooseFile, startRestore } = useRestore();
  const title = t('rows.restore');
  const chooseAnotherButton = <Button label={t('restore.chooseAnother')} onPress={chooseFile} />;

  if (jobState.status === 'running') {
    return (
      <LibraryScreenLayout title={title}>
        {jobState.progress || plan ? (
          <ScreenScrollView>
            <EmptyState
              isInline
              illustration={<CuttingIllustration method="water" stage={4} />}
              title={t(plan ? 'restore.restoringTitle' : 'restore.checkingTitle')}
              message={t(plan ? 'restore.restoringMessage' : 'restore.checkingMessage')}
            />
            <Card>
              <JobProgressView progress={jobState.progress} />
            </Card>
          </ScreenScrollView>
        ) : (
          <LoadingState message={t('restore.opening')} />
        )}
        {plan && <StopRestoreSheet />}
      </LibraryScreenLayout>
    );
  }

  if (jobState.status === 'failed') {
    const { reason } = jobState;
    const footer = RETRYABLE_REASONS.includes(reason) ? (
      <Button
        icon="refresh"
        label={t('common:retry')}
        onPress={plan ? () => startRestore(plan) : chooseFile}
      />
    ) : (
      chooseAnotherButton
    );
    return (
      <LibraryScreenLayout title={title} footer={footer}>
        <ErrorState title={t(`error.${reason}.title`)} message={t(`error.${reason}.message`)} />
      </LibraryScreenLayout>
    );
  }

  if (!plan) {
    return (
      <LibraryScreenLayout
        title={title}
        footer={
          <Button icon="folder-open-outline" label={t('restore.choose')} onPress={chooseFile} />
        }
      >
        <EmptyState
          illustration={<CuttingIllustration method="water" stage={6} />}
          title={t('restore.introTitle')}
          message={t('restore.introMessage')}
        />
      </LibraryScreenLayout>
    );
  }

  if (result) {
    const showCuttings = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
    return (
      <LibraryScreenLayout
        title={title}
        footer={<Button label={t('restore.showCuttings')} onPress={showCuttings} />}
      >
        <RestoreResultView result={result} onRetry={() => startRestore(plan)} />
      </LibraryScreenLayout>
    );
  }

  const footer = hasChanges(plan.summary) ? (
    <Button icon="backup-restore" label={t('restore.confirm')} onPress={() => startRestore(plan)} />
  ) : (
    chooseAnotherButton
  );
  return (
    <LibraryScreenLayout title={title} footer={footer}>
      <RestorePlanView plan={plan} onChooseFile={chooseFile} />
    </LibraryScreenLayout>
  );
}
