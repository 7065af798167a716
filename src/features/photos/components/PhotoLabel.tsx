import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../../../shared/theme/createStyles';
import { AppText } from '../../../shared/ui/AppText';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { CAPTION_MAX_FONT_SCALE } from './PhotoCaption';

interface PhotoLabelProps {
  label: string;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

/** Text on an opaque pill, for use on top of a photo. */
export function PhotoLabel({ label, icon, style }: PhotoLabelProps) {
  const styles = useStyles();
  return (
    <View style={[styles.pill, style]}>
      {icon && <Icon name={icon} color="onPhotoLabel" size={16} />}
      <AppText
        variant="label"
        color="onPhotoLabel"
        maxFontSizeMultiplier={CAPTION_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.control,
    backgroundColor: colors.photoLabel,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
}));
