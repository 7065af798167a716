import { screen } from '@testing-library/react-native';
import { addCutting } from '../../../../dev/testing/cuttings';
import { openDetail } from '../../../../dev/testing/detailScreen';
import { pressButton, pressTab } from '../../../../dev/testing/interactions';
import { launchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  buildCutting,
  createArchiveStep,
  createRootsStep,
} from '../../../../dev/testing/sampleCuttings';
import type { CuttingAggregate } from '../../../domain/aggregate';
import { updateAggregates } from '../../../store/library/updateAggregates';

const POTTED = createArchiveStep('potted');

let app: TestApp;

async function storeAggregates(aggregates: CuttingAggregate[]): Promise<void> {
  await app.store.dispatch(updateAggregates(() => aggregates));
}

async function openInsights(aggregates: CuttingAggregate[]): Promise<void> {
  await storeAggregates(aggregates);
  renderApp(app);
  await pressTab('Insights');
}

beforeEach(async () => {
  app = await launchApp();
});

it('shows the empty state without cuttings', async () => {
  await openInsights([]);

  expect(await screen.findByText('Learn what roots best')).toBeOnTheScreen();
});

it('shows the count and no percentage with two results', async () => {
  await openInsights([buildCutting({ quantity: 2 }, POTTED)]);

  expect(await screen.findByLabelText('Water, 2 of 2 rooted, Too few to tell')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

it('does not round a rate with a failure up to 100%', async () => {
  await openInsights([
    buildCutting({ quantity: 999 }, POTTED),
    buildCutting({}, createArchiveStep('failed')),
  ]);

  expect(await screen.findByLabelText('Water, 999 of 1000 rooted, 99%')).toBeOnTheScreen();
});

describe('with enough history', () => {
  beforeEach(() =>
    openInsights([
      buildCutting({ quantity: 3 }, createRootsStep(11), POTTED),
      buildCutting({ quantity: 4, method: 'sphagnum' }, createRootsStep(19), POTTED),
      buildCutting({ quantity: 3, currentDay: 29 }, createArchiveStep('failed', 'rot')),
    ]),
  );

  it.each([
    ['the overall sample size', 'rooted, 7 of 10'],
    ['the overall median', '19 days'],
    ['the fastest method', 'Pothos roots fastest in water'],
    ['the basis of the comparison', '11 days, against 19 in sphagnum. From 7 of your cuttings.'],
  ])('shows %s', async (_description, expectedText) => {
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it.each([
    ['method', 'Water, 3 of 6 rooted, 50%, Roots in 11 days, from 3 cuttings'],
    ['month', /January 2027: 7 cuttings, February 2027: 3 cuttings, March 2027: 0 cuttings$/],
    ['failure', 'Rot, 3 of 3, 100%'],
  ])('gives the %s chart a text alternative', async (_description, expectedLabel) => {
    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});

it('lists five plants until more are requested', async () => {
  const names = ['Aloe', 'Basil', 'Coleus', 'Fig', 'Hoya', 'Ivy'];
  await openInsights(names.map(parentPlant => buildCutting({ parentPlant }, POTTED)));
  await screen.findByText('Hoya');
  expect(screen.queryByText('Ivy')).toBeNull();

  await pressButton('Show more plants');

  expect(await screen.findByText('Ivy')).toBeOnTheScreen();
});

it('recomputes after a change only once its tab is shown again', async () => {
  await openInsights([buildCutting({ quantity: 3 }, POTTED)]);
  await screen.findByText('rooted, 3 of 3');
  await pressTab('Home');

  await storeAggregates([buildCutting({}, POTTED), buildCutting({ parentPlant: 'Hoya' })]);
  await screen.findByRole('button', { name: /^Hoya, / });
  expect(screen.getByText('rooted, 3 of 3', { includeHiddenElements: true })).toBeOnTheScreen();

  await pressTab('Insights');
  expect(await screen.findByText('rooted, 4 of 4')).toBeOnTheScreen();
});

describe('the rooting estimate on Detail', () => {
  async function openNewPothos(startDate: string): Promise<void> {
    await storeAggregates([buildCutting({ quantity: 3 }, createRootsStep(14), POTTED)]);
    await addCutting(app, { startDate });
    await openDetail(app);
  }

  it('names the day on which the plant usually roots', async () => {
    await openNewPothos('2027-03-01');

    expect(await screen.findByText('Your Pothos usually roots by day 14')).toBeOnTheScreen();
  });

  it('reassures about a slow cutting', async () => {
    await openNewPothos('2027-02-01');

    expect(await screen.findByText(/This one is taking longer/)).toBeOnTheScreen();
  });
});
