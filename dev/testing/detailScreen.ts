import { screen, userEvent } from '@testing-library/react-native';
import type { TestApp } from './launchApp';
import { renderApp } from './renderApp';

type AccessibleName = string | RegExp;

export async function pressButton(name: AccessibleName): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function pressRadio(name: AccessibleName): Promise<void> {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

/** Renders the app and opens Cutting Detail from the Home card whose name matches `cardName`. */
export async function openDetail(app: TestApp, cardName = /^Pothos/): Promise<void> {
  renderApp(app);
  await pressButton(cardName);
  await screen.findByRole('heading', { name: 'History' });
}

export async function chooseMenuAction(name: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

/** Enters `text` in the picker of the date or time field named `fieldName`. */
export async function pickValue(fieldName: RegExp, text: string): Promise<void> {
  await pressButton(fieldName);
  await userEvent.paste(await screen.findByLabelText('Picker value'), text);
  await pressButton('Confirm picker');
}
