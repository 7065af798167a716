import { findLiveRecord, type CuttingAggregate } from './aggregate';
import { getDayNumber, toCalendarDate, type CalendarDate } from './calendar';
import { memoizeByReference } from './memoizeByReference';
import { isLive, type Photo, type Stage } from './records';
import { getStageAt, isStageEvent } from './stages';

export interface TimelineEntry {
  photo: Photo;
  date: CalendarDate;
  dayNumber: number;
  /** The cutting's stage when the photo was taken. */
  stage: Stage;
}

/** Returns the live photos, oldest first. */
export const getSortedPhotos = memoizeByReference((photos: readonly Photo[]): readonly Photo[] =>
  photos.filter(isLive).sort((first, second) => first.takenAt - second.takenAt),
);

/** Returns the chosen cover, or the latest photo when none is chosen or the choice was deleted. */
export function getCoverPhoto({ cutting, photos }: CuttingAggregate): Photo | undefined {
  return findLiveRecord(photos, cutting.coverPhotoId) ?? getSortedPhotos(photos).at(-1);
}

export function getTimeline({ cutting, events, photos }: CuttingAggregate): TimelineEntry[] {
  const stageEvents = events.filter(isStageEvent);
  return getSortedPhotos(photos).map(photo => {
    const date = toCalendarDate(photo.takenAt);
    return {
      photo,
      date,
      dayNumber: getDayNumber(cutting.startDate, date),
      stage: getStageAt(stageEvents, photo.takenAt),
    };
  });
}

/** Returns the date of the earliest of `photoIds` if it precedes the start date, else null. */
export function findDateBeforeStart(
  { cutting, photos }: CuttingAggregate,
  photoIds: readonly string[],
): CalendarDate | null {
  const earliestPhoto = getSortedPhotos(photos).find(photo => photoIds.includes(photo.id));
  const date = earliestPhoto && toCalendarDate(earliestPhoto.takenAt);
  return date && date < cutting.startDate ? date : null;
}
