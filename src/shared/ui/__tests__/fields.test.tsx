import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { DateField } from '../DateField';
import { FormTextField } from '../FormTextField';
import { NumberStepper } from '../NumberStepper';
import { TextField } from '../TextField';
import { TimeField } from '../TimeField';

const onChange = jest.fn();

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function confirmPicker(text: string) {
  fireEvent.changeText(screen.getByLabelText('Picker value'), text);
  pressButton('Confirm picker');
}

beforeEach(() => onChange.mockClear());

describe('TextField', () => {
  it('announces its error', () => {
    renderComponent(<TextField label="Note" value="" onChangeText={onChange} error="Too long" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too long');
  });

  it('shows the counter only near the limit', () => {
    const createField = (value: string) => (
      <TextField label="Note" value={value} onChangeText={onChange} characterLimit={10} />
    );
    const queryCounter = () => screen.queryByText(/\/10$/, { includeHiddenElements: true });
    renderComponent(createField('1234567'));
    expect(queryCounter()).toBeNull();

    screen.rerender(createField('12345678'));

    expect(queryCounter()).toHaveTextContent('8/10');
  });

  it('edits a form value through FormTextField', () => {
    function Form() {
      const { control } = useForm({ defaultValues: { note: '' } });
      return <FormTextField control={control} name="note" label="Note" />;
    }
    renderComponent(<Form />);

    fireEvent.changeText(screen.getByLabelText('Note'), 'Two nodes');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Two nodes');
  });
});

describe('NumberStepper', () => {
  function renderStepper(value: number) {
    renderComponent(
      <NumberStepper label="Days" value={value} onChange={onChange} min={1} max={90} />,
    );
  }

  it.each([
    [5, 'Increase: Days', 6],
    [5, 'Decrease: Days', 4],
    [500, 'Decrease: Days', 90],
    [NaN, 'Increase: Days', 1],
  ])('steps from %d with "%s" to %d', (value, buttonName, expectedValue) => {
    renderStepper(value);

    pressButton(buttonName);

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  it('disables decreasing at the minimum', () => {
    renderStepper(1);

    expect(screen.getByRole('button', { name: 'Decrease: Days' })).toBeDisabled();
  });

  it('ignores input that is not an integer', () => {
    renderStepper(5);

    fireEvent.changeText(screen.getByLabelText('Days'), '1.5');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('DateField', () => {
  beforeEach(() => {
    renderComponent(
      <DateField label="Started" value="2026-03-09" maximumDate="2026-03-10" onChange={onChange} />,
    );
  });

  it('names a date next to today', () => {
    expect(screen.getByRole('button', { name: 'Started, Yesterday' })).toBeOnTheScreen();
  });

  it('reports the picked calendar date', () => {
    pressButton(/Started/);
    confirmPicker('2026-02-28');

    expect(onChange).toHaveBeenCalledWith('2026-02-28');
  });

  it('keeps its value when the picker is cancelled', () => {
    pressButton(/Started/);
    pressButton('Cancel picker');

    expect(onChange).not.toHaveBeenCalled();
  });
});

describe('TimeField', () => {
  it('reports the picked time of day', () => {
    renderComponent(<TimeField label="Time" value="09:00" onChange={onChange} />);

    pressButton(/Time/);
    confirmPicker('18:05');

    expect(onChange).toHaveBeenCalledWith('18:05');
  });
});
