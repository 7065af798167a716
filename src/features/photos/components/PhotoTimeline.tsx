import type { CuttingAggregate } from '../../../domain/aggregate';
import { CuttingCover } from './CuttingCover';

export function PhotoTimeline({ aggregate }: { aggregate: CuttingAggregate }) {
  return <CuttingCover aggregate={aggregate} size="full" />;
}
