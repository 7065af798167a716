import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useLayout } from '../../../shared/hooks/useLayout';
import { createStyles } from '../../../shared/theme/createStyles';
import { timingConfig } from '../../../shared/theme/timingConfig';
import { sizes, spacing, typography } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import { useAppSelector } from '../../../store/hooks';

interface TimelineActionsProps {
  cuttingId: string;
  photoCount: number;
  onAddPhoto: () => void;
}

/** Lifts the buttons above the snackbar while it is shown. */
function SnackbarSpacer() {
  const { fontScale } = useLayout();
  const isSnackbarShown = useAppSelector(state => state.feedback.notice?.tone === 'info');
  const snackbarHeight = sizes.button + typography.body.lineHeight * Math.max(fontScale - 1, 0);
  const height = isSnackbarShown ? snackbarHeight + spacing.md : 0;
  const style = useAnimatedStyle(() => ({ height: withTiming(height, timingConfig) }));
  return <Animated.View style={style} />;
}

export function TimelineActions({ cuttingId, photoCount, onAddPhoto }: TimelineActionsProps) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow, isLargeText } = useLayout();
  const hasIcons = !isNarrow;

  return (
    <View style={styles.container}>
      {photoCount === 1 ? (
        <Button icon="camera-outline" label={t('addPhoto')} onPress={onAddPhoto} />
      ) : (
        <View style={styles.row}>
          <View style={[styles.viewButtons, !isLargeText && styles.row]}>
            <Button
              variant="secondary"
              icon={hasIcons ? 'compare' : undefined}
              label={t('compare.title')}
              onPress={() => navigation.navigate('PhotoCompare', { cuttingId })}
              style={styles.viewButton}
            />
            <Button
              variant="secondary"
              icon={hasIcons ? 'play' : undefined}
              label={t('timeLapse.title')}
              onPress={() => navigation.navigate('TimeLapse', { cuttingId })}
              style={styles.viewButton}
            />
          </View>
          <IconButton
            variant="primary"
            icon="camera-outline"
            label={t('addPhoto')}
            onPress={onAddPhoto}
            style={styles.addButton}
          />
        </View>
      )}
      <SnackbarSpacer />
    </View>
  );
}

const useStyles = createStyles(() => ({
  container: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  viewButtons: { flex: 1, gap: spacing.sm },
  viewButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  addButton: { width: sizes.button, height: sizes.button },
}));
