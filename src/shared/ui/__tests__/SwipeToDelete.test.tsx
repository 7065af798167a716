import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderComponent } from '../../../../dev/testing/renderComponent';
import { SwipeToDelete } from '../SwipeToDelete';

it.each([
  ['delete', 1],
  ['activate', 0],
])('handles the %s accessibility action with %i deletions', (actionName, expectedCallCount) => {
  const onDelete = jest.fn();
  renderComponent(
    <SwipeToDelete itemId="event-1" onDelete={onDelete}>
      {deleteActionProps => <Text {...deleteActionProps}>New leaf</Text>}
    </SwipeToDelete>,
  );

  fireEvent(screen.getByText('New leaf'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onDelete).toHaveBeenCalledTimes(expectedCallCount);
});
