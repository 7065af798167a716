import { useTranslation } from 'react-i18next';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../../domain/csv/importError';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ErrorState } from '../../../shared/ui/ErrorState';
import { LoadingState } from '../../../shared/ui/LoadingState';
import { ProgressStatus } from '../../../shared/ui/ProgressStatus';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { LibraryScreenLayout } from '../../library/LibraryScreenLayout';
import { ImportPreview } from '../components/ImportPreview';
import { ImportResult } from '../components/ImportResult';
import { useImport } from '../hooks/useImport';
import { useSheetPreview } from '../hooks/useSheetPreview';

export function ImportScreen() {
  const { t } = useTranslation(['csv', 'common']);
  const { step, sheet, chooseFile, startImport, showPreview } = useImport();
  const preview = useSheetPreview(sheet);
  const title = t('import.title');
  const onChooseFile = () => void chooseFile();

  if (step.name === 'fileError') {
    const { reason, rowNumber } = step.error;
    const values = { rowNumber, megabytes: MAX_FILE_MEGABYTES, maxRowCount: MAX_ROW_COUNT };
    return (
      <LibraryScreenLayout
        title={title}
        footer={<Button label={t('import.chooseAnother')} onPress={onChooseFile} />}
      >
        <ErrorState
          title={t(`fileError.${reason}.title`)}
          message={t(`fileError.${reason}.message`, values)}
        />
      </LibraryScreenLayout>
    );
  }
  if (step.name === 'importing') {
    return (
      <LibraryScreenLayout title={title}>
        <ScreenScrollView>
          <EmptyState
            isInline
            illustration={<CuttingIllustration method="sphagnum" stage={5} />}
            title={t('import.runningTitle')}
            message={t('import.runningMessage')}
          />
          <Card>
            <ProgressStatus
              label={t('import.running')}
              percent={step.percent}
              hint={t('import.keepOpen')}
            />
          </Card>
        </ScreenScrollView>
      </LibraryScreenLayout>
    );
  }
  if (step.name === 'saveError') {
    return (
      <LibraryScreenLayout
        title={title}
        footer={<Button icon="refresh" label={t('common:retry')} onPress={step.retry} />}
      >
        <ErrorState title={t('saveError.title')} message={t('saveError.message')} />
      </LibraryScreenLayout>
    );
  }
  if (step.name === 'done') {
    return <ImportResult {...step} onReview={showPreview} />;
  }
  if (step.name === 'choosing' && !sheet) {
    return (
      <LibraryScreenLayout
        title={title}
        footer={
          <Button icon="folder-open-outline" label={t('import.choose')} onPress={onChooseFile} />
        }
      >
        <EmptyState
          illustration={<CuttingIllustration method="sphagnum" stage={5} />}
          title={t('import.introTitle')}
          message={t('import.introMessage')}
        />
      </LibraryScreenLayout>
    );
  }
  if (step.name === 'reading' || !sheet || !preview.parsedSheet) {
    return (
      <LibraryScreenLayout title={title}>
        <LoadingState message={t('import.reading')} />
      </LibraryScreenLayout>
    );
  }
  return (
    <ImportPreview
      {...preview}
      sheet={sheet}
      parsedSheet={preview.parsedSheet}
      onChooseFile={onChooseFile}
      onImport={(rows, options) => void startImport(rows, options)}
    />
  );
}
