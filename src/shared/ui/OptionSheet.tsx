import { View } from 'react-native';

import type { IconName } from './Icon';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
}

interface OptionSheetProps<Value> {
  isOpen: boolean;
  title: string;
  options: readonly SheetOption<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  /** Also called just before `onSelect`, which may open another sheet. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  return (
    <Sheet isPadded={false} {...sheetProps}>
      <View role="radiogroup">
        {options.map(option => (
          <OptionRow
            key={JSON.stringify(option.value)}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            isSelected={option.value === value}
            onPress={() => {
              sheetProps.onClose();
              onSelect(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
