import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderComponent } from '../../../dev/testing/renderComponent';
import { PhoneDateTimePicker } from '../PhoneDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PICKED_DATE = new Date(2026, 2, 4);
const CHANGE_EVENT = { nativeEvent: { timestamp: PICKED_DATE.getTime(), utcOffset: 0 } };
const onConfirm = jest.fn();
const onCancel = jest.fn();

function createPicker() {
  return (
    <PhoneDateTimePicker
      mode="date"
      title="Started"
      value={new Date(2026, 2, 9)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

beforeEach(() => jest.clearAllMocks());

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    renderComponent(createPicker());
    fireEvent(
      screen.UNSAFE_getByType(NativeDateTimePicker),
      'valueChange',
      CHANGE_EVENT,
      PICKED_DATE,
    );
  });

  it('confirms the selection on Done', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[PICKED_DATE]]);
  });

  it('discards the selection on Cancel', () => {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  const getDialogOptions = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    renderComponent(createPicker());
  });

  it('does not reopen the dialog on a re-render', () => {
    screen.rerender(createPicker());

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('confirms the selection of the dialog', () => {
    getDialogOptions()?.onValueChange?.(CHANGE_EVENT, PICKED_DATE);

    expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
  });

  it('cancels when the dialog is dismissed', () => {
    getDialogOptions()?.onDismiss?.();

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  it('dismisses the dialog on unmount', () => {
    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
