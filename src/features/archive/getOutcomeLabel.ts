import type { Cutting } from '../../domain/records';
import { joinLabels, type Translate } from '../../i18n/labels';

/** "Potted", or "Failed · Rot" when there is a failure reason. */
export function getOutcomeLabel(t: Translate, { outcome, failureReason }: Cutting): string {
  return joinLabels(
    t(`outcome.${outcome ?? 'none'}`),
    failureReason && t(`failureReason.${failureReason}`),
  );
}
