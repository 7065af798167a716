import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '../../../domain/calendar';
import { getDueLabel } from '../../../i18n/labels';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';

const NO_BREAK_SPACE = '\u00a0';

/** "Tomorrow", or an icon with "2 days overdue". Nest it in a text element. */
export function DueText({ dueDate, today }: { dueDate: CalendarDate; today: CalendarDate }) {
  const { t } = useTranslation();
  const isOverdue = dueDate < today;
  return (
    <>
      {isOverdue && (
        <>
          <Icon name="alert-circle" color="danger" size={13} />
          {NO_BREAK_SPACE}
        </>
      )}
      <AppText variant="secondaryStrong" color={isOverdue ? 'danger' : 'text'}>
        {getDueLabel(t, dueDate, today)}
      </AppText>
    </>
  );
}
