import { screen, userEvent } from '@testing-library/react-native';

type AccessibleName = string | RegExp;

/** Waits for the control with `role` and `name`, then presses it. */
export async function pressControl(role: string, name: AccessibleName): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: AccessibleName): Promise<void> {
  return pressControl('button', name);
}

export function pressRadio(name: AccessibleName): Promise<void> {
  return pressControl('radio', name);
}

export function pressTab(name: AccessibleName): Promise<void> {
  return pressControl('tab', name);
}

/** Enters `text` in the picker of the date or time field named `fieldName`. */
export async function pickValue(fieldName: AccessibleName, text: string): Promise<void> {
  await pressButton(fieldName);
  await userEvent.paste(await screen.findByLabelText('Picker value'), text);
  await pressButton('Confirm picker');
}
