import { useState, type FormEvent } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '../../../src/services/DateTimePicker';
import { formatPickerInput, parsePickerInput } from '../../fakes/pickerInput';
import './dateTimePicker.css';

/** Stands in for the system picker, with the same accessible names as `FakeDateTimePicker`. */
export function PreviewDateTimePicker(props: DateTimePickerProps) {
  const { mode, title, value, minimumDate, maximumDate, onConfirm, onCancel } = props;
  const [text, setText] = useState(formatPickerInput(value, mode));
  const formatLimit = (limit?: Date) =>
    mode === 'date' && limit ? formatPickerInput(limit, mode) : undefined;

  function handleSubmit(event: FormEvent) {
    event.preventDefault();
    onConfirm(parsePickerInput(text, props));
  }

  return (
    <Modal transparent accessibilityLabel={title} onRequestClose={onCancel}>
      <div className="picker-backdrop" onClick={onCancel} />
      <form className="picker" onSubmit={handleSubmit}>
        <header>
          <button type="button" aria-label="Cancel picker" onClick={onCancel}>
            Cancel
          </button>
          <h2>{title}</h2>
          <button type="submit" aria-label="Confirm picker">
            Done
          </button>
        </header>
        <input
          required
          aria-label="Picker value"
          type={mode}
          value={text}
          min={formatLimit(minimumDate)}
          max={formatLimit(maximumDate)}
          onChange={event => setText(event.target.value)}
        />
      </form>
    </Modal>
  );
}
