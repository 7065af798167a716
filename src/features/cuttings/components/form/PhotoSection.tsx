import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Keyboard, View } from 'react-native';
import { createStyles } from '../../../../shared/theme/createStyles';
import { Button } from '../../../../shared/ui/Button';
import { IconButton } from '../../../../shared/ui/IconButton';
import type { PhotoSource, PickedPhoto } from '../../../../store/photos/photoThunks';

const PREVIEW_SIZE = 104;

interface PhotoSectionProps {
  photos: readonly PickedPhoto[];
  /** Resolves when the picker has closed. */
  onPick: (source: PhotoSource) => Promise<void>;
  onRemove: (photo: PickedPhoto) => void;
}

export function PhotoSection({ photos, onPick, onRemove }: PhotoSectionProps) {
  const { t } = useTranslation('cuttingForm');
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function openPicker(source: PhotoSource): Promise<void> {
    Keyboard.dismiss();
    setIsPickerOpen(true);
    await onPick(source);
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.section}>
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="camera-outline"
          label={t('takePhoto')}
          isDisabled={isPickerOpen}
          onPress={() => void openPicker('camera')}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="image-outline"
          label={t('choosePhoto')}
          accessibilityLabel={t('choosePhotoLabel')}
          isDisabled={isPickerOpen}
          onPress={() => void openPicker('library')}
          style={styles.button}
        />
      </View>
      {photos.length > 0 && (
        <View style={styles.row}>
          {photos.map((photo, index) => (
            <View key={`${index}/${photo.uri}`}>
              {/* `resize` makes Android decode a camera-sized file at the preview's size. */}
              <Image source={{ uri: photo.uri }} resizeMethod="resize" style={styles.preview} />
              <IconButton
                icon="close"
                label={t('removePhoto', { number: index + 1 })}
                onPress={() => onRemove(photo)}
                style={styles.removeButton}
              />
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  section: { gap: spacing.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
  preview: {
    width: PREVIEW_SIZE,
    height: PREVIEW_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  removeButton: { position: 'absolute', top: 2, right: 2 },
}));
