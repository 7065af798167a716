import { isLive, type CuttingEvent } from './records';
import { createBaseRecord, type ActionContext } from './versioning';

export type EventFields = Pick<CuttingEvent, 'cuttingId' | 'type'> & Partial<CuttingEvent>;

export function createEvent(fields: EventFields, context: ActionContext): CuttingEvent {
  return {
    ...createBaseRecord(context),
    at: context.now,
    note: null,
    stageTo: null,
    photoId: null,
    reminderId: null,
    methodFrom: null,
    methodTo: null,
    ...fields,
  };
}

/** Returns the live events, oldest first. Events at one instant keep their insertion order. */
export function getHistory(events: readonly CuttingEvent[]): CuttingEvent[] {
  return events.filter(isLive).sort((first, second) => first.at - second.at);
}
