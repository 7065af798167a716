import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addCutting, addCuttings, getAggregate } from '../../../../dev/testing/cuttings';
import { pressButton, pressRadio, pressTab } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { renderApp } from '../../../../dev/testing/renderApp';
import { archiveCutting } from '../../../store/library/cuttingThunks';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

async function openArchive(): Promise<void> {
  renderApp(app);
  await pressTab('Archive');
}

function getRowLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /, Ended / })
    .map(row => String(row.props.accessibilityLabel));
}

it('shows the empty state when nothing is archived', async () => {
  await openArchive();

  expect(await screen.findByText('Nothing archived yet')).toBeOnTheScreen();
});

describe('with a potted and a failed cutting', () => {
  const HOYA_LABEL = 'Hoya, Potted, 10 days, Water, Ended Mar 10';
  const FERN_LABEL = 'Fern, Failed · Rot, 13 days, Water, Ended Mar 13';
  let hoyaId: string;

  beforeEach(async () => {
    const { store, services } = app;
    const fernId = await addCutting(app, { parentPlant: 'Fern' });
    hoyaId = await addCutting(app, { parentPlant: 'Hoya' });
    services.clock.advanceDays(9);
    await store.dispatch(archiveCutting(hoyaId, { outcome: 'potted', failureReason: null }));
    services.clock.advanceDays(3);
    await store.dispatch(archiveCutting(fernId, { outcome: 'failed', failureReason: 'rot' }));
    services.clock.advanceDays(30);
    await openArchive();
  });

  it('lists outcome, duration and end date, with the latest ending first', async () => {
    await waitFor(() => expect(getRowLabels()).toEqual([FERN_LABEL, HOYA_LABEL]));
  });

  it('filters by outcome', async () => {
    await pressRadio('Potted');

    await waitFor(() => expect(getRowLabels()).toEqual([HOYA_LABEL]));
  });

  it('filters by a search query', async () => {
    await pressButton('Search');
    await userEvent.paste(await screen.findByRole('searchbox'), 'fern');

    await waitFor(() => expect(getRowLabels()).toEqual([FERN_LABEL]));
  });

  it('offers to clear a filter that matches nothing', async () => {
    await pressRadio('Gave away');

    await pressButton('Clear search and filters');

    await waitFor(() => expect(getRowLabels()).toHaveLength(2));
  });

  it('unarchives with one press', async () => {
    await pressButton('Unarchive Hoya');

    await waitFor(() => expect(getRowLabels()).toEqual([FERN_LABEL]));
    expect(getAggregate(app, hoyaId).cutting.archived).toBe(false);
  });

  it('restores the outcome and the end date on Undo', async () => {
    await pressButton('Unarchive Hoya');

    await pressButton('Undo');

    await waitFor(() => expect(getRowLabels()).toContain(HOYA_LABEL));
  });

  it('opens the Upgrade sheet instead of unarchiving at the free limit', async () => {
    await addCuttings(app, 5);

    await pressButton('Unarchive Hoya');

    expect(await screen.findByRole('button', { name: 'Buy for $9.99' })).toBeOnTheScreen();
    expect(getAggregate(app, hoyaId).cutting.archived).toBe(true);
  });
});
