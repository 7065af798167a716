import { useTranslation } from 'react-i18next';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { joinLabels } from '../../../i18n/labels';
import { useFormatters } from '../../../shared/format/useFormatters';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';

export function useCaptionParts({ dayNumber, date, stage }: TimelineEntry) {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatters();
  const today = useAppSelector(selectToday);
  return {
    dayText: t('dayNumber', { day: dayNumber }),
    dateText: formatShortDate(date, today),
    stageText: t(`stage.${stage}`),
  };
}

/** Returns "Day 12 · Jan 5 · Root nubs". */
export function usePhotoCaption(entry: TimelineEntry): string {
  const { dayText, dateText, stageText } = useCaptionParts(entry);
  return joinLabels(dayText, dateText, stageText);
}
