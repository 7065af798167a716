import { findLiveRecord, type CuttingAggregate } from './aggregate';
import { editEvent } from './eventActions';
import { createEvent } from './events';
import { getPhotoFileName } from './photoFiles';
import { isLive, type Photo, type RecordSet } from './records';
import { createBaseRecord, type ActionContext } from './versioning';

export interface NewPhoto {
  id: string;
  width: number;
  height: number;
  /** Null when unknown. */
  takenAt: number | null;
}

/** A camera with a wrong clock can report a time in the future, or before 1970. */
function toValidTakenAt(takenAt: number | null, now: number): number {
  return takenAt !== null && takenAt >= 0 && takenAt <= now ? takenAt : now;
}

/** Adds a photo and its journal event, both dated when the photo was taken. */
export function addPhoto(
  { id: cuttingId }: CuttingAggregate,
  newPhoto: NewPhoto,
  context: ActionContext,
): RecordSet {
  const photo: Photo = {
    ...createBaseRecord(context),
    ...newPhoto,
    cuttingId,
    localUri: getPhotoFileName(newPhoto.id),
    takenAt: toValidTakenAt(newPhoto.takenAt, context.now),
    syncState: 'local',
  };
  return {
    photos: [photo],
    events: [
      createEvent({ cuttingId, type: 'photo', photoId: photo.id, at: photo.takenAt }, context),
    ],
  };
}

/** Moves a photo and its journal event to `takenAt`, or to now if that is in the future. */
export function changePhotoTime(
  aggregate: CuttingAggregate,
  { photoId, takenAt }: { photoId: string; takenAt: number },
  context: ActionContext,
): RecordSet {
  const photo = findLiveRecord(aggregate.photos, photoId);
  const at = toValidTakenAt(takenAt, context.now);
  if (!photo || photo.takenAt === at) {
    return {};
  }
  const event = aggregate.events.find(record => record.photoId === photoId && isLive(record));
  return event
    ? editEvent(aggregate, { eventId: event.id, at, note: event.note })
    : { photos: [{ ...photo, takenAt: at }] };
}

/** A null `photoId` makes the latest photo the cover. */
export function setCoverPhoto(
  { cutting, photos }: CuttingAggregate,
  photoId: string | null,
): RecordSet {
  const isValid = photoId === null || findLiveRecord(photos, photoId) !== undefined;
  return isValid ? { cuttings: [{ ...cutting, coverPhotoId: photoId }] } : {};
}
