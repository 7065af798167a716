import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DEFAULT_REMINDERS } from '../../../../domain/defaultReminders';
import { getTaskName } from '../../../../i18n/labels';
import { useFormatters } from '../../../../shared/format/useFormatters';
import { Divider } from '../../../../shared/ui/Divider';
import { SwitchRow } from '../../../../shared/ui/SwitchRow';
import { selectPreferences } from '../../../../store/documents/documentThunks';
import { useAppSelector } from '../../../../store/hooks';
import type { CuttingFormControl } from '../../hooks/useCuttingForm';

interface ReminderSwitchProps {
  control: CuttingFormControl;
  /** Existing reminders keep their own times, so an edit names no time of day. */
  isEditing?: boolean;
}

/** Describes the default reminders of the selected method, and turns them on or off. */
export function ReminderSwitch({ control, isEditing = false }: ReminderSwitchProps) {
  const { t } = useTranslation('cuttingForm');
  const { t: translateCommon } = useTranslation();
  const { formatTime } = useFormatters();
  const { field } = useController({ control, name: 'hasDefaultReminders' });
  const method = useWatch({ control, name: 'method' });
  const timeOfDay = useAppSelector(state => selectPreferences(state).defaultReminderTime);

  const descriptions = DEFAULT_REMINDERS[method].map(template =>
    t(isEditing ? 'reminderInterval' : 'reminderSchedule', {
      task: getTaskName(translateCommon, template),
      count: template.intervalDays,
      time: formatTime(timeOfDay),
    }),
  );
  return (
    <>
      <Divider />
      <SwitchRow
        title={t(isEditing ? 'switchReminders' : 'remindMe')}
        subtitle={descriptions.join('\n')}
        value={field.value}
        onValueChange={field.onChange}
      />
    </>
  );
}
