import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { set } from 'date-fns/set';
import { parse } from 'date-fns/parse';
import { useState } from 'react';
import { Button, Modal, TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Applies `text` (`2026-03-01` or `18:30`) to `value` within the limits, as a phone's picker does. */
function parsePickerInput(text: string, props: DateTimePickerProps): Date {
  const { mode, value, minimumDate, maximumDate } = props;
  const parsed = parse(text, INPUT_FORMATS[mode], value);
  if (!isValid(parsed)) {
    throw new Error(`Picker text "${text}" does not match the format ${INPUT_FORMATS[mode]}`);
  }
  const result =
    mode === 'date'
      ? set(parsed, { hours: value.getHours(), minutes: value.getMinutes() })
      : parsed;
  if (minimumDate && result < minimumDate) {
    return minimumDate;
  }
  return maximumDate && result > maximumDate ? maximumDate : result;
}

/** A picker for tests: the input "Picker value" and the buttons "Confirm picker" and "Cancel picker". */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const [text, setText] = useState(format(props.value, INPUT_FORMATS[props.mode]));
  return (
    <Modal accessibilityLabel={props.title} onRequestClose={props.onCancel}>
      <TextInput accessibilityLabel="Picker value" value={text} onChangeText={setText} />
      <Button
        title="Confirm picker"
        onPress={() => props.onConfirm(parsePickerInput(text, props))}
      />
      <Button title="Cancel picker" onPress={props.onCancel} />
    </Modal>
  );
}
