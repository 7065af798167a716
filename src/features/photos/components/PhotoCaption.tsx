import type { TimelineEntry } from '../../../domain/photoTimeline';
import { useLayout } from '../../../shared/hooks/useLayout';
import { AppText, type AppTextProps } from '../../../shared/ui/AppText';
import { usePhotoCaption } from '../hooks/usePhotoCaption';

/** A caption takes its room from the photo, so it grows less than other text. */
export const CAPTION_MAX_FONT_SCALE = 1.5;

export function PhotoCaption({ entry, ...textProps }: { entry: TimelineEntry } & AppTextProps) {
  const caption = usePhotoCaption(entry);
  const { isNarrow, isLargeText } = useLayout();
  return (
    <AppText
      variant={isNarrow || isLargeText ? 'label' : 'bodyStrong'}
      maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}
      {...textProps}
    >
      {caption}
    </AppText>
  );
}
