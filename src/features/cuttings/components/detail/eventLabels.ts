import type { CuttingEvent } from '../../../../domain/records';
import { getCustomTaskName, type Translate } from '../../../../i18n/labels';

/** A `custom` event stores its task's title in `note`. */
export function getEventName(t: Translate, { type, note }: CuttingEvent): string {
  return type === 'custom' ? getCustomTaskName(t, note ?? '') : t(`eventType.${type}`);
}
