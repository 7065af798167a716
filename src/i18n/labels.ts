import type { TFunction } from 'i18next';
import { countDaysBetween, type CalendarDate } from '../domain/calendar';
import { PRESET_TITLES } from '../domain/defaultReminders';
import type { Cutting, Reminder } from '../domain/records';

/** A `t` whose default namespace is `common`: `useTranslation().t`, or `i18n.t` outside React. */
export type Translate = TFunction<'common'>;

/** Joins the parts that are present with a middle dot. */
export function joinLabels(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Pothos", or "Pothos ×6" for a batch. */
export function getCuttingName(t: Translate, { parentPlant, quantity }: Cutting): string {
  return quantity > 1 ? t('nameWithQuantity', { name: parentPlant, quantity }) : parentPlant;
}

/** The label and location that tell cuttings of one plant apart; empty when neither is set. */
export function getCuttingQualifier({ label, location }: Cutting): string {
  return joinLabels(label, location);
}

/** Translates the title of a built-in custom task, and returns the user's own title unchanged. */
export function getCustomTaskName(t: Translate, title: string): string {
  switch (title) {
    case PRESET_TITLES.checkMoisture:
      return t('presetTask.checkMoisture');
    case PRESET_TITLES.checkMoss:
      return t('presetTask.checkMoss');
    default:
      return title || t('eventType.custom');
  }
}

export function getTaskName(
  t: Translate,
  { kind, title }: Pick<Reminder, 'kind' | 'title'>,
): string {
  return kind === 'custom' ? getCustomTaskName(t, title) : t(`eventType.${kind}`);
}

/** "2 days overdue", "Today", "Tomorrow" or "In 6 days". */
export function getDueLabel(t: Translate, dueDate: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, dueDate);
  if (dayCount < 0) {
    return t('daysOverdue', { count: -dayCount });
  }
  if (dayCount <= 1) {
    return t(dayCount === 0 ? 'today' : 'tomorrow');
  }
  return t('inDays', { count: dayCount });
}
