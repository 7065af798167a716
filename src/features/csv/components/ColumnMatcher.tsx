import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  assignColumn,
  hasRequiredFields,
  MATCHABLE_FIELDS,
  REQUIRED_FIELDS,
  type ColumnMapping,
  type MatchableField,
} from '../../../domain/csv/fields';
import { listColumns } from '../../../domain/csv/sheetColumns';
import { Card } from '../../../shared/ui/Card';
import { Divider } from '../../../shared/ui/Divider';
import { Icon } from '../../../shared/ui/Icon';
import { ListRow } from '../../../shared/ui/ListRow';
import { OptionSheet } from '../../../shared/ui/OptionSheet';
import type { Sheet } from '../../../store/csv/readSheet';
import { getColumnName, shortenCell } from '../importLabels';

interface ColumnMatcherProps {
  sheet: Sheet;
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

export function ColumnMatcher({ sheet, mapping, onChange }: ColumnMatcherProps) {
  const { t } = useTranslation(['csv', 'reminders']);
  const [isExpanded, setIsExpanded] = useState(!hasRequiredFields(mapping));
  const [editedField, setEditedField] = useState<MatchableField>('parentPlant');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const columns = useMemo(() => listColumns(sheet.header, sheet.rows), [sheet]);
  const unusedColumns = columns.filter(({ index }) => !Object.values(mapping).includes(index));
  const options = [
    ...columns.map(column => ({
      value: column.index,
      label: getColumnName(column),
      subtitle: shortenCell(column.example) || undefined,
    })),
    { value: null, label: t('columns.none') },
  ];

  function renderFieldRow(field: MatchableField) {
    const column = columns.find(({ index }) => index === mapping[field]);
    const isMissing = !column && REQUIRED_FIELDS.includes(field);
    const placeholder = t(isMissing ? 'columns.required' : 'columns.none');
    return (
      <View key={field}>
        <Divider />
        <ListRow
          title={t(`field.${field}`)}
          value={column ? getColumnName(column) : placeholder}
          valueColor={column ? 'primary' : isMissing ? 'danger' : 'textSecondary'}
          hasChevron
          onPress={() => {
            setEditedField(field);
            setIsSheetOpen(true);
          }}
        />
      </View>
    );
  }

  return (
    <Card isPadded={false}>
      <ListRow
        title={t('columns.title')}
        value={t('columns.matchedCount', {
          matchedCount: columns.length - unusedColumns.length,
          columnCount: columns.length,
        })}
        subtitle={
          unusedColumns.length > 0
            ? t('columns.unused', {
                names: unusedColumns.map(getColumnName).join(t('reminders:listSeparator')),
              })
            : undefined
        }
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && MATCHABLE_FIELDS.map(renderFieldRow)}
      <OptionSheet
        isOpen={isSheetOpen}
        title={t(`field.${editedField}`)}
        options={options}
        value={mapping[editedField] ?? null}
        onSelect={columnIndex => onChange(assignColumn(mapping, editedField, columnIndex))}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
