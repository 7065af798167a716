import { fireEvent, render, screen } from '@testing-library/react-native';
import type { DateTimePickerProps } from '../../../src/services/DateTimePicker';
import { FakeDateTimePicker } from '../FakeDateTimePicker';

function confirmText(text: string, props: Partial<DateTimePickerProps>) {
  const onConfirm = jest.fn<void, [Date]>();
  render(
    <FakeDateTimePicker
      mode="date"
      title="Start date"
      value={new Date(2026, 4, 10, 9, 30)}
      onConfirm={onConfirm}
      onCancel={jest.fn()}
      {...props}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('Picker value'), text);
  fireEvent.press(screen.getByRole('button', { name: 'Confirm picker' }));
  return onConfirm.mock.lastCall?.[0];
}

describe('FakeDateTimePicker', () => {
  it('keeps the time of day when the date changes', () => {
    expect(confirmText('2026-03-01', { mode: 'date' })).toEqual(new Date(2026, 2, 1, 9, 30));
  });

  it('keeps the date when the time changes', () => {
    expect(confirmText('18:45', { mode: 'time' })).toEqual(new Date(2026, 4, 10, 18, 45));
  });

  it('limits the value to maximumDate', () => {
    const maximumDate = new Date(2026, 4, 11);

    expect(confirmText('2026-06-01', { maximumDate })).toEqual(maximumDate);
  });
});
