import { StyleSheet, View } from 'react-native';
import type { ColorToken } from '../../../../shared/theme/palettes';
import { spacing } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Icon, type IconName } from '../../../../shared/ui/Icon';

interface IconLabelProps {
  icon?: IconName;
  color: ColorToken;
  label: string;
}

export function IconLabel({ icon, color, label }: IconLabelProps) {
  return (
    <View style={styles.row}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
});
