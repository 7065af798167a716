import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { createDemoLibrary } from '../../../../dev/sampleData/createDemoLibrary';
import { addCutting, addCuttings, getAggregate, unlockApp } from '../../../../dev/testing/cuttings';
import { pressButton, pressRadio, pressTab } from '../../../../dev/testing/interactions';
import { launchApp, relaunchApp, type TestApp } from '../../../../dev/testing/launchApp';
import { renderApp } from '../../../../dev/testing/renderApp';
import { noticeDismissed } from '../../../store/feedback/feedbackSlice';
import { runUndoableAction } from '../../../store/feedback/undoThunks';
import { archiveCutting, logEvent } from '../../../store/library/cuttingThunks';
import { selectActiveCount } from '../../../store/library/librarySelectors';
import { updateAggregates } from '../../../store/library/updateAggregates';
import { pauseAllReminders } from '../../../store/reminders/holidayThunks';

const CARD_NAME = /, Day \d+, /;
const POTTED = { outcome: 'potted', failureReason: null } as const;

function getCards() {
  return screen.queryAllByRole('button', { name: CARD_NAME });
}

/** FlashList recycles cells, so the order on screen is that of the cells' indexes. */
function getCardNames(): string[] {
  return getCards()
    .map(card => {
      let cell = card.parent;
      while (cell && cell.props.index === undefined) {
        cell = cell.parent;
      }
      return { index: Number(cell?.props.index), label: String(card.props.accessibilityLabel) };
    })
    .sort((first, second) => first.index - second.index)
    .map(({ label }) => label.slice(0, label.indexOf(',')));
}

let app: TestApp;

beforeEach(async () => {
  app = await launchApp();
});

it('acceptance check 1: a fresh install shows the empty state and "0/5 active"', async () => {
  renderApp(app);

  expect(await screen.findByRole('button', { name: 'Add your first cutting' })).toBeOnTheScreen();
  expect(screen.getByText('0/5 active')).toBeOnTheScreen();
});

it('acceptance check 3: add opens the Upgrade sheet when five cuttings are active', async () => {
  await addCuttings(app, 5);
  renderApp(app);

  await pressButton('Add cutting');

  expect(await screen.findByRole('button', { name: 'Buy for $9.99' })).toBeOnTheScreen();
  expect(selectActiveCount(app.store.getState())).toBe(5);
});

it('acceptance check 4: archiving one of five cuttings allows a new one', async () => {
  const cuttingId = await addCutting(app);
  await addCuttings(app, 4);
  renderApp(app);
  await app.store.dispatch(archiveCutting(cuttingId, POTTED));
  await screen.findByText('4/5 active');

  await pressButton('Add cutting');
  await userEvent.paste(await screen.findByLabelText('Parent plant'), 'Hoya');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByText('5/5 active')).toBeOnTheScreen();
  await pressTab('Archive');
  expect(await screen.findByText('1 finished cutting')).toBeOnTheScreen();
});

it('shows the name, qualifier, day, method, stage and next reminder on a card', async () => {
  await addCutting(app, { quantity: 6, label: 'Top', location: 'Kitchen' });
  app.services.clock.advanceDays(2);
  renderApp(app);

  const card = within(await screen.findByRole('button', { name: CARD_NAME }));

  const texts = [
    'Pothos ×6',
    'Top · Kitchen',
    'Day 3',
    'Water',
    'Cut',
    'Water change',
    'In 3 days',
  ];
  texts.forEach(text => expect(card.getByText(text)).toBeOnTheScreen());
});

it('flags a reminder as overdue from the day after its due date', async () => {
  await addCutting(app);
  renderApp(app);

  app.services.clock.advanceDays(6);

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

it('completes a due reminder with one press on the card', async () => {
  const cuttingId = await addCutting(app);
  app.services.clock.advanceDays(5);
  renderApp(app);

  await pressButton(/^Done: Water change/);

  await screen.findByRole('button', { name: 'Undo' });
  expect(getAggregate(app, cuttingId).events).toMatchObject([{ type: 'water_change' }]);
});

it('offers no Done before a reminder is due', async () => {
  await addCutting(app);
  renderApp(app);

  await screen.findByText('In 5 days');

  expect(screen.queryByRole('button', { name: /^Done/ })).toBeNull();
});

it('shows a reminder as due on the day that a holiday pause ends', async () => {
  await addCutting(app);
  await app.store.dispatch(pauseAllReminders('2027-03-10'));
  app.services.clock.advanceDays(6);

  renderApp(app);

  expect(await screen.findByText('In 3 days')).toBeOnTheScreen();
});

it('keeps the list layout after a relaunch', async () => {
  await addCutting(app);
  renderApp(app);
  await pressButton('Show as list');
  await screen.findByRole('button', { name: 'Show as grid' });
  screen.unmount();

  renderApp(await relaunchApp(app));

  expect(await screen.findByText('Water change · In 5 days')).toBeOnTheScreen();
});

it('re-renders exactly one card for one logged event', async () => {
  const cuttingId = await addCutting(app);
  await addCuttings(app, 4);
  renderApp(app);
  await screen.findByText('Pothos');
  // A render gives the card's host element a new props object.
  const previousProps = new Set(getCards().map(card => card.props));

  await app.store.dispatch(
    runUndoableAction(logEvent(cuttingId, { type: 'first_roots' }), 'Logged'),
  );
  await screen.findByText('Root nubs');

  expect(getCards().filter(card => !previousProps.has(card.props))).toHaveLength(1);
});

it('mounts only the cards near the screen when 200 are active', async () => {
  await unlockApp(app);
  await addCuttings(app, 200);
  renderApp(app);

  const cards = await screen.findAllByLabelText(CARD_NAME);

  expect(cards.length).toBeLessThan(40);
});

describe('while Undo is offered', () => {
  let hoyaId: string;

  beforeEach(async () => {
    // React's scheduler and the testing library flush their work through these functions.
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    await addCutting(app, { parentPlant: 'Fern', reminderTime: '08:00' });
    hoyaId = await addCutting(app, { parentPlant: 'Hoya', reminderTime: '09:00' });
    await addCutting(app, { parentPlant: 'Ivy', reminderTime: '10:00' });
    app.services.clock.advanceDays(5);
    renderApp(app);
    await pressButton('Done: Water change, Fern');
    await screen.findByRole('button', { name: 'Undo' });
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('keeps the completed card where it is', async () => {
    await jest.advanceTimersByTimeAsync(3_000);

    expect(getCardNames()).toEqual(['Fern', 'Hoya', 'Ivy']);
  });

  it('sorts again once Undo has gone', async () => {
    app.store.dispatch(noticeDismissed());

    await waitFor(() => expect(getCardNames()).toEqual(['Hoya', 'Ivy', 'Fern']));
  });

  it('shows an added card at once', async () => {
    await addCutting(app, { parentPlant: 'Jade' });
    await screen.findByText('Jade');

    expect(getCardNames()).toEqual(['Fern', 'Hoya', 'Ivy', 'Jade']);
  });

  it('removes an archived card at once', async () => {
    await app.store.dispatch(archiveCutting(hoyaId, POTTED));

    await waitFor(() => expect(getCardNames()).toEqual(['Fern', 'Ivy']));
  });
});

describe('search', () => {
  beforeEach(async () => {
    await app.store.dispatch(updateAggregates(({ now }) => createDemoLibrary(now)));
    renderApp(app);
    await pressButton('Search');
  });

  async function enterQuery(query: string): Promise<void> {
    await userEvent.paste(await screen.findByRole('searchbox', { name: 'Search' }), query);
  }

  it('shows only the cuttings that match the query', async () => {
    await enterQuery('KÍTCHEN');

    await waitFor(() => expect(getCardNames()).toEqual(['Golden pothos']));
  });

  it.each([
    ['Method: Any method', 'Sphagnum', 'Monstera'],
    ['Stage: Any stage', 'Waiting', 'Rubber plant'],
    ['Location: Any location', 'Bedroom window', 'Tradescantia ×6'],
  ])('filters with "%s"', async (chipName, optionName, expectedName) => {
    await pressButton(chipName);
    await pressRadio(optionName);

    await waitFor(() => expect(getCardNames()).toEqual([expectedName]));
  });

  it.each(['Clear search and filters', 'Close search'])(
    'shows every card again after "%s"',
    async buttonName => {
      await enterQuery('cactus');
      await screen.findByText('No cuttings match');

      await pressButton(buttonName);

      await waitFor(() => expect(getCards()).toHaveLength(4));
    },
  );

  it('opens the Archive with the query when archived cuttings match', async () => {
    await enterQuery('rosemary');

    await pressButton(/^\d+ match(es)? in the Archive$/);

    expect(await screen.findByRole('tab', { name: 'Archive' })).toBeSelected();
    expect(screen.getByRole('searchbox')).toHaveDisplayValue('rosemary');
  });
});
