import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderComponent } from '@/src/testing/render-component';
import { timings } from '@/src/theme/motion';

import { Sheet } from './sheet';
import { Text } from './text';

function RejectSheet({ isVisible = true, onClose = jest.fn() }) {
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title="Reject order">
      <Text>Reason</Text>
    </Sheet>
  );
}

beforeEach(() => jest.useFakeTimers());

function dragDown(translationY: number) {
  act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 0 }, { translationY }]));
}

test('a closed sheet renders nothing', () => {
  renderComponent(<RejectSheet isVisible={false} />);

  expect(screen.queryByText('Reason', { includeHiddenElements: true })).toBeNull();
});

test('the close button requests closing', async () => {
  const onClose = jest.fn();
  renderComponent(<RejectSheet onClose={onClose} />);

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the system back action requests closing', () => {
  const onClose = jest.fn();
  renderComponent(<RejectSheet onClose={onClose} />);

  fireEvent(screen.getByText('Reason'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([
  [120, 1],
  [40, 0],
])('a drag of %i points requests closing %i times', (distance, expectedCallCount) => {
  const onClose = jest.fn();
  renderComponent(<RejectSheet onClose={onClose} />);

  dragDown(distance);

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});

test('the content unmounts after the closing animation', async () => {
  renderComponent(<RejectSheet />);

  screen.rerender(<RejectSheet isVisible={false} />);

  await act(() => jest.advanceTimersByTimeAsync(2 * timings.sheetClose.duration));

  expect(screen.queryAllByText('Reason', { includeHiddenElements: true })).toHaveLength(0);
});
