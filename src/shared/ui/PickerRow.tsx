import { useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { DateTimePickerProps } from '../../services/DateTimePicker';
import { useServices } from '../ServicesContext';
import { FieldError } from './FieldError';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface PickerRowProps extends Omit<DateTimePickerProps, 'onCancel'> {
  valueText: string;
  icon?: IconName;
  error?: string;
}

/** The row behind `DateField` and `TimeField`; a press opens the phone's picker. */
export function PickerRow({ valueText, icon, error, onConfirm, ...pickerProps }: PickerRowProps) {
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <ListRow
        title={pickerProps.title}
        icon={icon}
        value={valueText}
        valueColor={error ? 'danger' : 'primary'}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      <FieldError message={error} />
      {isPickerOpen && (
        <DateTimePicker
          onConfirm={value => {
            setIsPickerOpen(false);
            onConfirm(value);
          }}
          onCancel={() => setIsPickerOpen(false)}
          {...pickerProps}
        />
      )}
    </View>
  );
}
