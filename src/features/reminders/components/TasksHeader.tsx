import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../../shared/ui/Header';
import { IconButton } from '../../../shared/ui/IconButton';
import { Segments } from '../../../shared/ui/Segments';
import { TASK_VIEWS, type TaskView } from '../taskListItems';
import { HolidaySheet } from './HolidaySheet';

interface TasksHeaderProps {
  view: TaskView | 'calendar';
  onViewChange: (view: TaskView | 'calendar') => void;
}

export function TasksHeader({ view, onViewChange }: TasksHeaderProps) {
  const { t } = useTranslation('reminders');
  const [isHolidaySheetOpen, setIsHolidaySheetOpen] = useState(false);
  const isCalendar = view === 'calendar';

  const buttons = (
    <>
      <IconButton
        icon="beach"
        label={t('holiday.title')}
        onPress={() => setIsHolidaySheetOpen(true)}
      />
      <IconButton
        icon={isCalendar ? 'format-list-checks' : 'calendar-month-outline'}
        label={t(isCalendar ? 'calendar.hide' : 'calendar.show')}
        onPress={() => onViewChange(isCalendar ? 'all' : 'calendar')}
      />
    </>
  );

  return (
    <>
      <Header title={t('title')} trailing={buttons}>
        {!isCalendar && (
          <Segments
            options={TASK_VIEWS.map(value => ({ value, label: t(`view.${value}`) }))}
            value={view}
            onChange={onViewChange}
          />
        )}
      </Header>
      <HolidaySheet isOpen={isHolidaySheetOpen} onClose={() => setIsHolidaySheetOpen(false)} />
    </>
  );
}
