import { getHistory } from './events';
import type { CuttingEvent, EventType, Stage } from './records';

export const INITIAL_STAGE = 1;
export const ROOT_NUBS_STAGE = 4;
export const READY_TO_POT_STAGE = 7;
export const POTTED_STAGE = 8;

const STAGE_EVENT_TYPES: readonly EventType[] = [
  'first_roots',
  'ready_to_pot',
  'potted',
  'stage_change',
];

export function isStageEvent(event: CuttingEvent): boolean {
  return STAGE_EVENT_TYPES.includes(event.type);
}

export function getStageAfterEvent(stage: Stage, event: CuttingEvent): Stage {
  switch (event.type) {
    case 'first_roots':
      return stage < ROOT_NUBS_STAGE ? ROOT_NUBS_STAGE : stage;
    case 'ready_to_pot':
      return READY_TO_POT_STAGE;
    case 'potted':
      return POTTED_STAGE;
    case 'stage_change':
      return event.stageTo ?? stage;
    default:
      return stage;
  }
}

/** Replays the live `events` up to and including `instant`. */
export function getStageAt(events: readonly CuttingEvent[], instant: number): Stage {
  const stageEvents = events.filter(event => event.at <= instant && isStageEvent(event));
  return getHistory(stageEvents).reduce(getStageAfterEvent, INITIAL_STAGE);
}
