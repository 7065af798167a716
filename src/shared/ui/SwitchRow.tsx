import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDisabled' | 'accessibilityLabel'
> {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

/** The whole row is the switch, for touch and for screen readers. */
export function SwitchRow({ value, onValueChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      trailing={
        <View aria-hidden style={styles.indicator}>
          <Switch value={value} />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
