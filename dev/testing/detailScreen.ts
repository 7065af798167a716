import { screen } from '@testing-library/react-native';
import { pressButton } from './interactions';
import type { TestApp } from './launchApp';
import { renderApp } from './renderApp';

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
