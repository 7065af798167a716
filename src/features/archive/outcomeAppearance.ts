import type { Outcome } from '../../domain/records';
import type { TintToken } from '../../shared/theme/tints';
import type { IconName } from '../../shared/ui/Icon';

export const OUTCOME_APPEARANCES = {
  potted: { icon: 'shovel', tint: 'accent' },
  failed: { icon: 'leaf-off', tint: 'danger' },
  given: { icon: 'gift-outline', tint: 'customTask' },
  none: { icon: 'archive-outline', tint: 'textSecondary' },
} as const satisfies Record<Outcome, { icon: IconName; tint: TintToken }>;
