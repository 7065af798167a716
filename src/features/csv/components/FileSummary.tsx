import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ImportPlan, RowStatus } from '../../../domain/csv/importActions';
import { useFormatters } from '../../../shared/format/useFormatters';
import { useLayout } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { IconButton } from '../../../shared/ui/IconButton';
import type { PickedSheet } from '../../../store/csv/readSheet';

/** The counts add up to the file's rows. The rarer statuses appear only when a row has them. */
function listCountedStatuses(plan: ImportPlan): RowStatus[] {
  const rareStatuses = (['locked', 'deleted'] as const).filter(status => plan[status].length > 0);
  return ['new', 'existing', 'invalid', ...rareStatuses];
}

interface FileSummaryProps {
  sheet: PickedSheet;
  /** Null while the preview waits for an answer. */
  plan: ImportPlan | null;
  onChooseFile: () => void;
}

export function FileSummary({
  sheet: { fileName, header, rows },
  plan,
  onChooseFile,
}: FileSummaryProps) {
  const { t } = useTranslation('csv');
  const styles = useStyles();
  const { localeTag } = useFormatters();
  const { isLargeText, isNarrow } = useLayout();
  const count = rows.length;
  return (
    <Card style={styles.card}>
      <View style={styles.fileLine}>
        <View style={styles.fileTexts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {header && header.rowNumber > 1
              ? t('preview.rowCountBelowHeader', { count, rowNumber: header.rowNumber })
              : t('preview.rowCount', { count })}
          </AppText>
        </View>
        <IconButton
          icon="folder-open-outline"
          label={t('import.chooseAnother')}
          onPress={onChooseFile}
        />
      </View>
      {plan && (
        <View style={styles.counts}>
          {listCountedStatuses(plan).map(status => (
            <View
              key={status}
              accessible
              style={[styles.count, (isLargeText || isNarrow) && styles.halfWidthCount]}
            >
              <AppText
                variant="title"
                color={status === 'invalid' && plan.invalid.length > 0 ? 'danger' : 'text'}
              >
                {plan[status].length.toLocaleString(localeTag)}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`status.${status}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.md },
  fileLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fileTexts: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  count: { flexGrow: 1 },
  halfWidthCount: { flexBasis: '40%' },
}));
