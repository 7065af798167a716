import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../shared/theme/tokens';
import { AppText } from '../../../../shared/ui/AppText';
import { Chip } from '../../../../shared/ui/Chip';

interface ChipLineProps {
  chip: ComponentProps<typeof Chip>;
  text: string;
}

/** A chip followed by secondary text, which wraps below it when the line is too narrow. */
export function ChipLine({ chip, text }: ChipLineProps) {
  return (
    <View style={styles.line}>
      <Chip {...chip} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  text: { flexShrink: 1 },
});
