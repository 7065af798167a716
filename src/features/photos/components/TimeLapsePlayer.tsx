import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../shared/theme/createStyles';
import { useTheme } from '../../../shared/theme/useTheme';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { usePlayback } from '../hooks/usePlayback';
import { PhotoCaption } from './PhotoCaption';
import { PhotoImage } from './PhotoImage';
import { PhotoLabel } from './PhotoLabel';
import type { PhotoSeriesProps } from './PhotoSeriesScreen';

/** Frames on each side of the current one that are mounted hidden, so they are already decoded. */
const PRELOADED_FRAME_COUNT = 2;

export function TimeLapsePlayer({ entries }: PhotoSeriesProps) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const { colors } = useTheme();
  const { frameIndex, isPlaying, speed, togglePlayback, seekToFrame, cycleSpeed } = usePlayback(
    entries.length,
  );
  const currentEntry = entries[frameIndex];
  const mountedEntries = entries.slice(
    Math.max(0, frameIndex - PRELOADED_FRAME_COUNT),
    frameIndex + PRELOADED_FRAME_COUNT + 1,
  );

  return (
    <View style={styles.card}>
      <View style={styles.frames}>
        {mountedEntries.map(entry => (
          <View
            key={entry.photo.id}
            aria-hidden={entry !== currentEntry}
            style={[styles.frame, entry !== currentEntry && styles.hiddenFrame]}
          >
            <PhotoImage photo={entry.photo} size="full" />
          </View>
        ))}
        <PhotoLabel
          label={t('position', { position: frameIndex + 1, total: entries.length })}
          style={styles.position}
        />
      </View>
      <View style={styles.panel}>
        {currentEntry && <PhotoCaption entry={currentEntry} />}
        <View style={styles.controls}>
          <IconButton
            variant="primary"
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'timeLapse.pause' : 'timeLapse.play')}
            onPress={togglePlayback}
          />
          <Slider
            accessibilityLabel={t('timeLapse.scrubber')}
            minimumValue={0}
            maximumValue={entries.length - 1}
            step={1}
            value={frameIndex}
            tapToSeek
            onSlidingStart={seekToFrame}
            onValueChange={index => index !== frameIndex && seekToFrame(index)}
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.primary}
            style={styles.scrubber}
          />
          <Button
            variant="secondary"
            isCompact
            label={t('timeLapse.speed', { speed })}
            accessibilityLabel={t('timeLapse.speedLabel', { speed })}
            onPress={cycleSpeed}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, sizes }) => ({
  card: { flex: 1, marginHorizontal: spacing.lg, borderRadius: radii.panel, overflow: 'hidden' },
  frames: { flex: 1, minHeight: 220, marginBottom: -radii.panel },
  frame: { position: 'absolute', inset: 0 },
  hiddenFrame: { opacity: 0 },
  position: { position: 'absolute', top: spacing.md, left: spacing.md },
  panel: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.surface,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  scrubber: { flex: 1, height: sizes.touchTarget },
}));
