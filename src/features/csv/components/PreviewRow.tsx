import { useTranslation } from 'react-i18next';
import type { RowStatus } from '../../../domain/csv/importActions';
import type { ImportedCutting, ParsedRow } from '../../../domain/csv/parseRow';
import type { Method } from '../../../domain/records';
import { useFormatters } from '../../../shared/format/useFormatters';
import { createStyles } from '../../../shared/theme/createStyles';
import type { ColorToken } from '../../../shared/theme/palettes';
import { Card } from '../../../shared/ui/Card';
import type { IconName } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { describeProblem, shortenCell } from '../importLabels';

const APPEARANCES: Record<RowStatus, { icon: IconName; iconColor: ColorToken }> = {
  invalid: { icon: 'alert-circle-outline', iconColor: 'danger' },
  locked: { icon: 'lock-outline', iconColor: 'primary' },
  new: { icon: 'plus-circle-outline', iconColor: 'accent' },
  deleted: { icon: 'delete-outline', iconColor: 'textSecondary' },
  existing: { icon: 'check-circle-outline', iconColor: 'textSecondary' },
};

interface PreviewRowProps {
  row: ParsedRow;
  status: RowStatus;
  defaultMethod: Method;
}

/** One spreadsheet row: how it was read, or what is wrong with it. */
export function PreviewRow({ row, status, defaultMethod }: PreviewRowProps) {
  const { t } = useTranslation(['csv', 'common']);
  const styles = useStyles();
  const { formatDate } = useFormatters();
  const { rowNumber, cutting, problems } = row;
  const plantName = shortenCell(row.plantName);
  const quantity = cutting?.details.quantity ?? 1;
  const name =
    quantity > 1 ? t('common:nameWithQuantity', { name: plantName, quantity }) : plantName;

  function describeCutting({ details, outcome, stage }: ImportedCutting): string {
    return [
      formatDate(details.startDate, 'dayMonthYear'),
      t(`common:method.${details.method ?? defaultMethod}`),
      outcome ? t(`common:outcome.${outcome}`) : t(`common:stage.${stage}`),
    ].join(' · ');
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        {...APPEARANCES[status]}
        title={
          name ? t('preview.rowTitle', { rowNumber, name }) : t('preview.rowNumber', { rowNumber })
        }
        subtitle={cutting ? describeCutting(cutting) : problems.map(describeProblem).join('\n')}
      />
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({ card: { marginBottom: spacing.sm } }));
