import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useServices } from '../shared/ServicesContext';

/** Android's dialog. It opens once per mount, since reopening would reset the user's selection. */
export function PhoneDateTimePickerDialog(props: DateTimePickerProps) {
  const { mode, value, minimumDate, maximumDate } = props;
  const { device } = useServices();
  const handleConfirm = useEffectEvent(props.onConfirm);
  const handleCancel = useEffectEvent(props.onCancel);
  const getOptions = useEffectEvent(() => ({
    value,
    minimumDate,
    maximumDate,
    is24Hour: device.getLocaleSettings().uses24HourClock,
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getOptions(),
      mode,
      onValueChange: (_event, date) => handleConfirm(date),
      onDismiss: () => handleCancel(),
      onError: () => handleCancel(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
