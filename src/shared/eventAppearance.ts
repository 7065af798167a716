import type { EventType } from '../domain/records';
import type { TintToken } from './theme/tints';
import type { IconName } from './ui/Icon';

/** Every reminder kind is also an event type, so tasks use this table too. */
export const EVENT_APPEARANCES = {
  water_change: { icon: 'water', tint: 'waterChange' },
  root_check: { icon: 'magnify-scan', tint: 'rootCheck' },
  first_roots: { icon: 'source-branch', tint: 'accent' },
  new_leaf: { icon: 'leaf', tint: 'accent' },
  ready_to_pot: { icon: 'flag-outline', tint: 'accent' },
  potted: { icon: 'shovel', tint: 'accent' },
  stage_change: { icon: 'stairs', tint: 'accent' },
  method_change: { icon: 'swap-horizontal', tint: 'primary' },
  photo: { icon: 'camera-outline', tint: 'primary' },
  note: { icon: 'note-edit-outline', tint: 'customTask' },
  custom: { icon: 'bell-outline', tint: 'customTask' },
} as const satisfies Record<EventType, { icon: IconName; tint: TintToken }>;
