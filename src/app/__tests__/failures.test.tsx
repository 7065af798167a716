import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { addCutting, getAggregate } from '../../../dev/testing/cuttings';
import { chooseMenuAction, openDetail } from '../../../dev/testing/detailScreen';
import { pressButton } from '../../../dev/testing/interactions';
import { launchApp, relaunchApp, type TestApp } from '../../../dev/testing/launchApp';
import { renderApp } from '../../../dev/testing/renderApp';
import { showNotice } from '../../store/feedback/feedbackThunks';
import { logEvent } from '../../store/library/cuttingThunks';
import { aggregatesStored, libraryStatusChanged } from '../../store/library/librarySlice';
import { KEY_PREFIXES } from '../../store/persistence/storageKeys';

const QUARANTINE_TITLE = 'Some saved data was damaged';

let app: TestApp;
let cuttingId: string;

beforeEach(async () => {
  app = await launchApp();
  cuttingId = await addCutting(app);
});

describe('a screen that throws while rendering', () => {
  let consoleError: jest.SpyInstance;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    await app.store.dispatch(logEvent(cuttingId, { type: 'new_leaf' }));
    const aggregate = getAggregate(app, cuttingId);
    // Detail cannot format this time, and Home does not read it.
    const events = aggregate.events.map(event => ({ ...event, at: NaN }));
    await openDetail(app);
    app.store.dispatch(aggregatesStored([{ ...aggregate, events }]));
    await screen.findByText(/^This screen couldn’t be shown/);
  });

  afterEach(() => consoleError.mockRestore());

  it('offers a way back to Home', async () => {
    await pressButton('Back to Home');

    expect(await screen.findByRole('button', { name: /^Pothos/ })).toBeOnTheScreen();
  });

  it('is recorded in the diagnostics', () => {
    const codes = app.store.getState().documents.diagnostics.entries.map(({ code }) => code);

    expect(codes).toContain('ui/render_failed');
  });
});

describe('a notice', () => {
  it('is inside the open sheet when it reports a failed save', async () => {
    await openDetail(app);
    await chooseMenuAction('Mark failed');
    app.services.storage.writeFaults.error = new Error('ENOSPC');

    await pressButton('Mark failed');

    // Like a screen reader, the query skips everything outside a modal sheet.
    expect(await screen.findByText(/^That wasn’t saved/)).toBeOnTheScreen();
  });

  it('is announced again when the next one has the same message', async () => {
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
    renderApp(app);
    app.store.dispatch(showNotice('Water change logged'));
    await waitFor(() => expect(announce).toHaveBeenLastCalledWith('Water change logged'));
    announce.mockClear();

    app.store.dispatch(showNotice('Water change logged'));

    await waitFor(() => expect(announce).toHaveBeenCalledWith('Water change logged'));
  });
});

describe('Home with an unreadable stored value', () => {
  beforeEach(async () => {
    app.services.storage.values.set(`${KEY_PREFIXES.head}unreadable`, '{');
    app = await relaunchApp(app);
    renderApp(app);
  });

  it('shows a warning beside the readable cuttings', async () => {
    await screen.findByRole('button', { name: /^Pothos/ });

    expect(screen.getByText(QUARANTINE_TITLE)).toBeOnTheScreen();
  });

  it('hides the warning once it is acknowledged', async () => {
    await pressButton('OK');

    await waitFor(() => expect(screen.queryByText(QUARANTINE_TITLE)).toBeNull());
  });
});

it('loads the archive again from the banner that reports its failure', async () => {
  app.store.dispatch(libraryStatusChanged({ loadStatus: 'failed' }));
  renderApp(app);

  await pressButton('Try again');

  await waitFor(() => expect(app.store.getState().library.loadStatus).toBe('loaded'));
});
