import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AmbiguousDate } from '../../../domain/csv/DateOrderDetector';
import { DATE_ORDERS, type DateOrder } from '../../../domain/csv/parseDate';
import { useFormatters } from '../../../shared/format/useFormatters';
import { Card } from '../../../shared/ui/Card';
import { OptionRow } from '../../../shared/ui/OptionRow';
import { SectionHeader } from '../../../shared/ui/SectionHeader';

interface DateOrderQuestionProps {
  ambiguousDate: AmbiguousDate;
  value: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderQuestion({ ambiguousDate, value, onChange }: DateOrderQuestionProps) {
  const { t } = useTranslation('csv');
  const { formatDate } = useFormatters();
  const question = t('dateOrder.question', { text: ambiguousDate.text });
  const options = DATE_ORDERS.flatMap(order => {
    const date = ambiguousDate[order];
    return date ? [{ order, date }] : [];
  });
  return (
    <View>
      <SectionHeader title={question} />
      <Card isPadded={false} role="radiogroup" aria-label={question}>
        {options.map(({ order, date }) => (
          <OptionRow
            key={order}
            title={formatDate(date, 'dayMonthYear')}
            subtitle={t(`dateOrder.${order}`)}
            isSelected={order === value}
            onPress={() => onChange(order)}
          />
        ))}
      </Card>
    </View>
  );
}
