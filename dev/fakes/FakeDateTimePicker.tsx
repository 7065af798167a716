import { useState } from 'react';
import { Button, Modal, TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/services/DateTimePicker';
import { formatPickerInput, parsePickerInput } from './pickerInput';

/** A picker for tests: the input "Picker value" and the buttons "Confirm picker" and "Cancel picker". */
export function FakeDateTimePicker(props: DateTimePickerProps) {
  const [text, setText] = useState(formatPickerInput(props.value, props.mode));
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
