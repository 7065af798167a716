import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasRequiredFields } from '../../../domain/csv/fields';
import {
  ROW_STATUSES,
  type ImportOptions,
  type ImportPlan,
  type RowStatus,
} from '../../../domain/csv/importActions';
import type { ParsedRow } from '../../../domain/csv/parseRow';
import { FREE_ACTIVE_LIMIT } from '../../../domain/product';
import { useListPadding } from '../../../shared/hooks/useListPadding';
import { createStyles } from '../../../shared/theme/createStyles';
import { Banner } from '../../../shared/ui/Banner';
import { Button } from '../../../shared/ui/Button';
import { SectionHeader } from '../../../shared/ui/SectionHeader';
import type { ParsedSheet } from '../../../store/csv/parseSheet';
import type { PickedSheet } from '../../../store/csv/readSheet';
import { selectPreferences } from '../../../store/documents/documentThunks';
import { upgradeSheetOpened } from '../../../store/feedback/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { LibraryScreenLayout } from '../../library/LibraryScreenLayout';
import { useImportPlan } from '../hooks/useImportPlan';
import type { SheetPreview } from '../hooks/useSheetPreview';
import { ColumnMatcher } from './ColumnMatcher';
import { DateOrderQuestion } from './DateOrderQuestion';
import { FileSummary } from './FileSummary';
import { ImportOptionRows } from './ImportOptionRows';
import { PreviewRow } from './PreviewRow';

interface ImportPreviewProps extends SheetPreview {
  sheet: PickedSheet;
  parsedSheet: ParsedSheet;
  onChooseFile: () => void;
  onImport: (rows: readonly ParsedRow[], options: ImportOptions) => void;
}

/** An item with no `row` is the heading of its status. */
interface ListItem {
  status: RowStatus;
  row?: ParsedRow;
}

const NO_ROWS: readonly ParsedRow[] = [];

function createListItems(plan: ImportPlan): ListItem[] {
  return ROW_STATUSES.filter(status => plan[status].length > 0).flatMap(status =>
    [undefined, ...plan[status]].map(row => ({ status, row })),
  );
}

export function ImportPreview({
  sheet,
  parsedSheet,
  choices,
  updateChoices,
  isParsing,
  onChooseFile,
  onImport,
}: ImportPreviewProps) {
  const { t } = useTranslation('csv');
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const listPadding = useListPadding();
  const defaultReminderTime = useAppSelector(state => selectPreferences(state).defaultReminderTime);
  const { defaultMethod, hasReminders, restoresDeleted } = choices;
  const rows = parsedSheet.rows ?? NO_ROWS;
  const plan = useImportPlan(rows, restoresDeleted);
  const items = useMemo(() => createListItems(plan), [plan]);
  const reminderTime = hasReminders ? defaultReminderTime : null;

  const header = (
    <View style={styles.header}>
      <FileSummary sheet={sheet} plan={parsedSheet.rows && plan} onChooseFile={onChooseFile} />
      {!hasRequiredFields(choices.mapping) && (
        <Banner tone="warning" message={t('preview.matchRequired')} />
      )}
      {parsedSheet.ambiguousDate && (
        <DateOrderQuestion
          ambiguousDate={parsedSheet.ambiguousDate}
          value={choices.dateOrder}
          onChange={dateOrder => updateChoices({ dateOrder })}
        />
      )}
      {plan.locked.length > 0 && (
        <Banner
          icon="lock-outline"
          message={t('preview.limit', { count: plan.locked.length, limit: FREE_ACTIVE_LIMIT })}
          action={{ label: t('preview.unlock'), onPress: () => dispatch(upgradeSheetOpened()) }}
        />
      )}
      <ColumnMatcher
        sheet={sheet}
        mapping={choices.mapping}
        onChange={mapping => updateChoices({ mapping })}
      />
      <ImportOptionRows plan={plan} choices={choices} onChange={updateChoices} />
    </View>
  );
  const idleLabel = t(parsedSheet.rows ? 'import.nothingNew' : 'import.confirmPending');
  const footer = (
    <Button
      label={plan.new.length > 0 ? t('import.confirm', { count: plan.new.length }) : idleLabel}
      isDisabled={plan.new.length === 0}
      isLoading={isParsing}
      onPress={() => onImport(rows, { defaultMethod, reminderTime, restoresDeleted })}
    />
  );

  return (
    <LibraryScreenLayout title={t('import.title')} footer={footer}>
      <FlashList
        data={items}
        keyExtractor={({ status, row }) => (row ? String(row.rowNumber) : status)}
        getItemType={({ row }) => (row ? 'row' : 'heading')}
        renderItem={({ item: { status, row } }) =>
          row ? (
            <PreviewRow row={row} status={status} defaultMethod={defaultMethod} />
          ) : (
            <SectionHeader
              title={t(`status.${status}`)}
              trailingText={t('preview.rowCount', { count: plan[status].length })}
            />
          )
        }
        ListHeaderComponent={header}
        contentContainerStyle={listPadding}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </LibraryScreenLayout>
  );
}

const useStyles = createStyles(({ spacing }) => ({ header: { gap: spacing.md } }));
