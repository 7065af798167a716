import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportPlan } from '../../../domain/csv/importActions';
import { METHODS } from '../../../domain/records';
import { Card } from '../../../shared/ui/Card';
import { ListRow } from '../../../shared/ui/ListRow';
import { OptionSheet } from '../../../shared/ui/OptionSheet';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import type { PreviewChoices } from '../hooks/useSheetPreview';

interface ImportOptionRowsProps {
  plan: ImportPlan;
  choices: PreviewChoices;
  onChange: (changes: Partial<PreviewChoices>) => void;
}

/** Shows only the options that affect some row of this file. */
export function ImportOptionRows({ plan, choices, onChange }: ImportOptionRowsProps) {
  const { t } = useTranslation(['csv', 'common']);
  const [isMethodSheetOpen, setIsMethodSheetOpen] = useState(false);
  const needsMethod = plan.new.some(({ cutting }) => cutting?.details.method === null);
  const hasActiveRows = plan.new.some(({ cutting }) => cutting?.outcome === null);
  const hasDeletedRows = plan.deleted.length > 0 || choices.restoresDeleted;
  if (!needsMethod && !hasActiveRows && !hasDeletedRows) {
    return null;
  }
  return (
    <Card isPadded={false}>
      {hasDeletedRows && (
        <SwitchRow
          title={t('preview.restoreDeleted')}
          subtitle={t('preview.restoreDeletedHint')}
          value={choices.restoresDeleted}
          onValueChange={restoresDeleted => onChange({ restoresDeleted })}
        />
      )}
      {needsMethod && (
        <ListRow
          title={t('preview.defaultMethod')}
          subtitle={t('preview.defaultMethodHint')}
          value={t(`common:method.${choices.defaultMethod}`)}
          valueColor="primary"
          hasChevron
          onPress={() => setIsMethodSheetOpen(true)}
        />
      )}
      {hasActiveRows && (
        <SwitchRow
          title={t('preview.reminders')}
          subtitle={t('preview.remindersHint')}
          value={choices.hasReminders}
          onValueChange={hasReminders => onChange({ hasReminders })}
        />
      )}
      <OptionSheet
        isOpen={isMethodSheetOpen}
        title={t('preview.defaultMethod')}
        options={METHODS.map(value => ({ value, label: t(`common:method.${value}`) }))}
        value={choices.defaultMethod}
        onSelect={defaultMethod => onChange({ defaultMethod })}
        onClose={() => setIsMethodSheetOpen(false)}
      />
    </Card>
  );
}
