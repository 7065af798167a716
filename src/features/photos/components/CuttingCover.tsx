import type { CuttingAggregate } from '../../../domain/aggregate';
import { getCoverPhoto } from '../../../domain/photoTimeline';
import { normalizeText } from '../../../domain/text';
import type { PhotoSize } from '../../../services/MediaStore';
import { CuttingIllustration } from '../../../shared/illustration/CuttingIllustration';
import { PhotoImage } from './PhotoImage';

interface CuttingCoverProps {
  aggregate: CuttingAggregate;
  size?: PhotoSize;
  isUncropped?: boolean;
}

/** Fills its parent with the cover photo, or with the illustration when there is none to show. */
export function CuttingCover({ aggregate, size = 'thumbnail', isUncropped }: CuttingCoverProps) {
  const { method, stage, parentPlant } = aggregate.cutting;
  const photo = getCoverPhoto(aggregate);
  const illustration = (
    <CuttingIllustration method={method} stage={stage} seed={normalizeText(parentPlant)} />
  );
  return photo ? (
    <PhotoImage photo={photo} size={size} fallback={illustration} isUncropped={isUncropped} />
  ) : (
    illustration
  );
}
