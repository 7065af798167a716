import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ImportOptions } from '../../../domain/csv/importActions';
import type { ParsedRow } from '../../../domain/csv/parseRow';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { ScreenScrollView } from '../../../shared/ui/ScreenScrollView';
import { LibraryScreenLayout } from '../../library/LibraryScreenLayout';
import { useImportPlan } from '../hooks/useImportPlan';

interface ImportResultProps {
  addedCount: number;
  rows: readonly ParsedRow[];
  options: ImportOptions;
  onReview: () => void;
}

export function ImportResult({ addedCount, rows, options, onReview }: ImportResultProps) {
  const { t } = useTranslation('csv');
  const navigation = useNavigation();
  const { invalid, locked } = useImportPlan(rows, options.restoresDeleted);
  const title = t('import.doneTitle', { count: addedCount });
  const reviewAction = { label: t('import.reviewRows'), onPress: onReview };
  const showCuttings = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  useAnnouncement(title);

  return (
    <LibraryScreenLayout
      title={t('import.title')}
      footer={<Button label={t('import.showCuttings')} onPress={showCuttings} />}
    >
      <ScreenScrollView>
        <EmptyState
          isInline
          illustration={<CuttingIllustration method="soil" stage={8} />}
          title={title}
          message={t('import.doneMessage')}
        />
        {invalid.length > 0 && (
          <Banner
            tone="warning"
            message={t('import.invalidLeft', { count: invalid.length })}
            action={reviewAction}
          />
        )}
        {locked.length > 0 && (
          <Banner
            icon="lock-outline"
            message={t('import.lockedLeft', { count: locked.length })}
            action={reviewAction}
          />
        )}
      </ScreenScrollView>
    </LibraryScreenLayout>
  );
}
