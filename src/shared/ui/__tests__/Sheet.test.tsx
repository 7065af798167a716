import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform, Text, TextInput } from 'react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { ConfirmSheet } from '../ConfirmSheet';
import { MenuSheet } from '../MenuSheet';
import { OptionSheet } from '../OptionSheet';
import { Sheet } from '../Sheet';

function createSheet(title: string, isOpen: boolean, onClose = jest.fn()) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text>{title} content</Text>
    </Sheet>
  );
}

function createStack(isUpperOpen: boolean, onLowerClose = jest.fn(), onUpperClose = jest.fn()) {
  return (
    <>
      {createSheet('Lower', true, onLowerClose)}
      {createSheet('Upper', isUpperOpen, onUpperClose)}
    </>
  );
}

function waitForUnmount(text: string) {
  return waitFor(() =>
    expect(screen.queryByText(text, { includeHiddenElements: true })).toBeNull(),
  );
}

afterEach(() => jest.restoreAllMocks());

it('unmounts its content after it closes', async () => {
  renderComponent(createSheet('Note', true));
  expect(screen.getByText('Note content')).toBeOnTheScreen();

  screen.rerender(createSheet('Note', false));

  await waitForUnmount('Note content');
});

it('closes when its owner unmounts', async () => {
  renderComponent(createSheet('Note', true));

  screen.rerender(<Text>Screen</Text>);

  await waitForUnmount('Note content');
});

it('hides the screen behind it from screen readers', () => {
  renderComponent(
    <>
      <Text>Screen</Text>
      {createSheet('Note', true)}
    </>,
  );

  expect(screen.queryByText('Screen')).toBeNull();
});

it('requests closing from its close button', () => {
  const onClose = jest.fn();
  renderComponent(createSheet('Note', true, onClose));

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('requests closing after a downward swipe', () => {
  const onClose = jest.fn();
  renderComponent(createSheet('Note', true, onClose));

  fireEvent(screen.getByText('Note content'), 'close');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('starts with fresh state when it reopens during the closing animation', () => {
  function Draft() {
    const [text, setText] = useState('');
    return <TextInput aria-label="Draft" value={text} onChangeText={setText} />;
  }
  const createDraftSheet = (isOpen: boolean) => (
    <Sheet isOpen={isOpen} title="Note" onClose={jest.fn()}>
      <Draft />
    </Sheet>
  );
  renderComponent(createDraftSheet(true));
  fireEvent.changeText(screen.getByLabelText('Draft'), 'Old text');

  screen.rerender(createDraftSheet(false));
  screen.rerender(createDraftSheet(true));

  expect(screen.getByLabelText('Draft')).toHaveDisplayValue('');
});

it('returns to the lower sheet when the upper one closes', () => {
  renderComponent(createStack(true));
  expect(screen.queryByText('Lower content')).toBeNull();

  screen.rerender(createStack(false));

  expect(screen.getByText('Lower content')).toBeOnTheScreen();
});

it("sends Android's Back to the upper sheet only", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onLowerClose = jest.fn();
  const onUpperClose = jest.fn();
  renderComponent(createStack(true, onLowerClose, onUpperClose));

  const results = addListener.mock.calls.map(([, listener]) =>
    listener({ type: 'hardwareBackPress', timeStamp: 0 }),
  );

  expect(results).toEqual([true]);
  expect(onUpperClose).toHaveBeenCalledTimes(1);
  expect(onLowerClose).not.toHaveBeenCalled();
});

it('keeps a confirmation open when a menu closes in the same render', async () => {
  function DeleteFlow() {
    const [openSheet, setOpenSheet] = useState<'menu' | 'confirm' | null>('menu');
    const closeSheet = () => setOpenSheet(null);
    return (
      <>
        <MenuSheet
          isOpen={openSheet === 'menu'}
          title="Pothos"
          actions={[{ label: 'Delete', icon: 'delete', onPress: () => setOpenSheet('confirm') }]}
          onClose={closeSheet}
        />
        <ConfirmSheet
          isOpen={openSheet === 'confirm'}
          title="Delete Pothos?"
          message="This cannot be undone."
          confirmLabel="Delete forever"
          onConfirm={closeSheet}
          onClose={closeSheet}
        />
      </>
    );
  }
  renderComponent(<DeleteFlow />);

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await waitForUnmount('Pothos');

  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeOnTheScreen();
});

it('reports the option that the user chooses', () => {
  const onSelect = jest.fn();
  const options = [
    { value: 'light', label: 'Light' },
    { value: 'dark', label: 'Dark' },
  ];
  renderComponent(
    <OptionSheet
      isOpen
      title="Theme"
      options={options}
      value="light"
      onSelect={onSelect}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(screen.getByRole('radio', { name: 'Dark', checked: false }));

  expect(onSelect).toHaveBeenCalledWith('dark');
});
