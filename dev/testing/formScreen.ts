import { fireEvent, screen } from '@testing-library/react-native';
import type { CuttingAggregate } from '../../src/domain/aggregate';
import { selectVisibleAggregates } from '../../src/store/library/librarySelectors';
import { pressButton } from './interactions';
import type { TestApp } from './launchApp';
import { renderApp } from './renderApp';

export async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Renders `app`, opens New cutting from Home and enters `plantName`. */
export async function openNewCuttingForm(app: TestApp, plantName = 'Pothos'): Promise<void> {
  renderApp(app);
  await pressButton(/^Add (your first )?cutting$/);
  await fillField('Parent plant', plantName);
}

/** Presses Save and waits for Cutting Detail. */
export async function saveForm(): Promise<void> {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'More actions' });
}

export function getAggregates({ store }: TestApp): readonly CuttingAggregate[] {
  return selectVisibleAggregates(store.getState());
}
