import { useAppSelector } from '../../../store/hooks';
import { selectDueTaskCount } from '../../../store/reminders/reminderSelectors';

export function useDueTaskCount(): number {
  return useAppSelector(selectDueTaskCount);
}
