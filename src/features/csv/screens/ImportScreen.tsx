import { useTranslation } from 'react-i18next';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '../../../domain/csv/importError';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ErrorState } from '../../../shared/ui/ErrorState';
import { LoadingState } from '../../../shared/ui/LoadingState';
import { ImportLayout } from '../components/ImportLayout';
import { ImportPreview } from '../components/ImportPreview';
import { ImportProgress } from '../components/ImportProgress';
import { ImportResult } from '../components/ImportResult';
import { useImport } from '../hooks/useImport';
import { useSheetPreview } from '../hooks/useSheetPreview';

export function ImportScreen() {
  const { t } = useTranslation(['csv', 'common']);
  const { step, sheet, chooseFile, startImport, showPreview } = useImport();
  const preview = useSheetPreview(sheet);
  const onChooseFile = () => void chooseFile();

  if (step.name === 'fileError') {
    const { reason, rowNumber } = step.error;
    const values = { rowNumber, megabytes: MAX_FILE_MEGABYTES, maxRowCount: MAX_ROW_COUNT };
    return (
      <ImportLayout footer={<Button label={t('import.chooseAnother')} onPress={onChooseFile} />}>
        <ErrorState
          title={t(`fileError.${reason}.title`)}
          message={t(`fileError.${reason}.message`, values)}
        />
      </ImportLayout>
    );
  }
  if (step.name === 'importing') {
    return <ImportProgress percent={step.percent} />;
  }
  if (step.name === 'saveError') {
    return (
      <ImportLayout>
        <ErrorState
          title={t('saveError.title')}
          message={t('saveError.message')}
          onRetry={step.retry}
        />
      </ImportLayout>
    );
  }
  if (step.name === 'done') {
    return <ImportResult {...step} onReview={showPreview} />;
  }
  if (step.name === 'choosing' && !sheet) {
    return (
      <ImportLayout
        footer={
          <Button icon="folder-open-outline" label={t('import.choose')} onPress={onChooseFile} />
        }
      >
        <EmptyState
          illustration={<CuttingIllustration method="sphagnum" stage={5} />}
          title={t('import.introTitle')}
          message={t('import.introMessage')}
        />
      </ImportLayout>
    );
  }
  if (step.name === 'reading' || !sheet || !preview.parsedSheet) {
    return (
      <ImportLayout>
        <LoadingState message={t('import.reading')} />
      </ImportLayout>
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
