import { useTranslation } from 'react-i18next';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { joinLabels } from '../../../i18n/labels';
import { useFormatters } from '../../../shared/format/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';

/** Returns "Day 12 · Jan 5 · Root nubs". */
export function usePhotoCaption({ dayNumber, date, stage }: TimelineEntry): string {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useAppSelector(selectToday);
  return joinLabels(
    t('dayNumber', { day: dayNumber }),
    formatShortDate(date, today),
    t(`stage.${stage}`),
  );
}
