import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import type { Photo } from '../../../domain/records';
import type { PhotoSize } from '../../../services/MediaStore';
import { createStyles } from '../../../shared/theme/createStyles';
import { useTheme } from '../../../shared/theme/useTheme';
import { AppText } from '../../../shared/ui/AppText';
import { Icon } from '../../../shared/ui/Icon';
import { usePhotoUrl } from '../hooks/usePhotoUrl';

const BACKDROP_BLUR_RADIUS = 16;

interface PhotoImageProps {
  photo: Photo;
  size: PhotoSize;
  /** Replaces the notice that the file is on another device. */
  fallback?: ReactNode;
  /** Shows the whole photo, over a blurred copy that fills the rest of the parent. */
  isUncropped?: boolean;
}

function MissingPhoto({ size }: { size: PhotoSize }) {
  const { t } = useTranslation('photos');
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('onAnotherDevice')} style={styles.missing}>
      <Icon name="cellphone-link" color="textSecondary" size={size === 'full' ? 40 : 22} />
      {size === 'full' && (
        <AppText color="textSecondary" align="center" style={styles.missingText}>
          {t('onAnotherDevice')}
        </AppText>
      )}
    </View>
  );
}

function PhotoBackdrop({ photo }: { photo: Photo }) {
  const styles = useStyles();
  // The thumbnail is much cheaper to blur.
  const url = usePhotoUrl(photo.id, 'thumbnail');
  return url ? (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri: url }}
      blurRadius={BACKDROP_BLUR_RADIUS}
      style={styles.backdrop}
    />
  ) : null;
}

/** Fills its parent, which must have a size and carries the accessibility label. */
export function PhotoImage({ photo, size, fallback, isUncropped = false }: PhotoImageProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const url = usePhotoUrl(photo.id, size);

  return (
    <View style={styles.container}>
      {url === undefined && size === 'full' && (
        <ActivityIndicator aria-hidden color={colors.textSecondary} />
      )}
      {url === null && (fallback ?? <MissingPhoto size={size} />)}
      {typeof url === 'string' && isUncropped && <PhotoBackdrop photo={photo} />}
      {typeof url === 'string' && (
        <Image
          accessibilityIgnoresInvertColors
          testID="photo-image"
          source={{ uri: url }}
          resizeMode={isUncropped ? 'contain' : 'cover'}
          fadeDuration={0}
          style={styles.image}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  container: {
    width: '100%',
    height: '100%',
    justifyContent: 'center',
    backgroundColor: colors.surfaceRaised,
  },
  image: { width: '100%', height: '100%' },
  backdrop: { position: 'absolute', inset: 0, opacity: 0.7 },
  missing: { alignItems: 'center', gap: spacing.sm },
  missingText: { paddingHorizontal: spacing.xl },
}));
