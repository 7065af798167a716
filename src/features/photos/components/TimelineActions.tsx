import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../shared/hooks/useLayout';
import { sizes, spacing } from '../../../shared/theme/tokens';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';

interface TimelineActionsProps {
  cuttingId: string;
  photoCount: number;
  onAddPhoto: () => void;
}

export function TimelineActions({ cuttingId, photoCount, onAddPhoto }: TimelineActionsProps) {
  const { t } = useTranslation('photos');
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  viewButtons: { flex: 1, gap: spacing.sm },
  viewButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.md },
  addButton: { width: sizes.button, height: sizes.button },
});
