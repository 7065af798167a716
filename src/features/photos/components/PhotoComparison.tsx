import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countDaysBetween } from '../../../domain/calendar';
import type { TimelineEntry } from '../../../domain/photoTimeline';
import { joinLabels } from '../../../i18n/labels';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppPressable } from '../../../shared/ui/AppPressable';
import { AppText } from '../../../shared/ui/AppText';
import { useCaptionParts } from '../hooks/usePhotoCaption';
import { useSelectedEntry } from '../hooks/useSelectedEntry';
import { ComparisonSlider } from './ComparisonSlider';
import { CAPTION_MAX_FONT_SCALE } from './PhotoCaption';
import { PhotoLabel } from './PhotoLabel';
import type { PhotoSeriesProps } from './PhotoSeriesScreen';
import { ThumbnailStrip } from './ThumbnailStrip';

/** Keeps "Before · Day 12" on one line of half the screen. */
const TITLE_MAX_FONT_SCALE = 1.15;

type Side = 'before' | 'after';

interface SideTabProps {
  side: Side;
  entry: TimelineEntry;
  activeSide: Side;
  onSelect: (side: Side) => void;
}

/** Shows one side's photo, and makes the thumbnail strip choose for that side. */
function SideTab({ side, entry, activeSide, onSelect }: SideTabProps) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { dayText, dateText, stageText } = useCaptionParts(entry);
  const title = joinLabels(t(`compare.${side}`), dayText);
  const subtitle = joinLabels(dateText, stageText);
  const isActive = side === activeSide;
  return (
    <AppPressable
      role="tab"
      aria-label={joinLabels(title, subtitle)}
      aria-selected={isActive}
      onPress={() => onSelect(side)}
      style={[styles.tab, isActive && styles.activeTab]}
    >
      <AppText
        variant="bodyStrong"
        color={isActive ? 'primary' : 'text'}
        maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
      >
        {title}
      </AppText>
      <AppText
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}
      >
        {subtitle}
      </AppText>
    </AppPressable>
  );
}

export function PhotoComparison({ entries }: PhotoSeriesProps) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const [activeSide, setActiveSide] = useState<Side>('before');
  const selections = {
    before: useSelectedEntry(entries),
    after: useSelectedEntry(entries, entries.at(-1)?.photo.id),
  };
  const before = selections.before.selectedEntry;
  const after = selections.after.selectedEntry;
  if (!before || !after) {
    return null;
  }

  const dayCount = Math.abs(countDaysBetween(before.date, after.date));
  return (
    <>
      <View style={styles.frame}>
        <ComparisonSlider before={before.photo} after={after.photo} />
        <View style={styles.interval}>
          <PhotoLabel
            label={
              dayCount === 0 ? t('compare.sameDay') : t('compare.daysApart', { count: dayCount })
            }
          />
        </View>
      </View>
      <View role="tablist" style={styles.tabs}>
        <SideTab side="before" entry={before} activeSide={activeSide} onSelect={setActiveSide} />
        <SideTab side="after" entry={after} activeSide={activeSide} onSelect={setActiveSide} />
      </View>
      <ThumbnailStrip
        entries={entries}
        selectedIndex={selections[activeSide].selectedIndex}
        onSelectIndex={selections[activeSide].selectIndex}
      />
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  frame: {
    flex: 1,
    minHeight: 220,
    marginHorizontal: spacing.lg,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  interval: {
    position: 'absolute',
    top: spacing.md,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  tabs: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg },
  tab: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  activeTab: { borderColor: colors.primary },
}));
