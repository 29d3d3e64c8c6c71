import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@/src/testing/render-component';
import { durationsMs } from '@/src/theme/motion';

import { Sheet } from './sheet';
import { showToast } from './show-toast';
import { ToastHost } from './toast-host';

function PageWithSheet({ isSheetVisible }: { isSheetVisible: boolean }) {
  return (
    <>
      <Sheet isVisible={isSheetVisible} onClose={jest.fn()} title="Reject order">
        {null}
      </Sheet>
      <ToastHost />
    </>
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('a toast is announced to screen readers each time it is shown', () => {
  renderComponent(<ToastHost />);
  act(() => showToast({ tone: 'success', title: 'Saved' }));

  act(() => showToast({ tone: 'success', title: 'Saved' }));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([['Saved'], ['Saved']]);
});

test('a toast disappears after its timeout', () => {
  renderComponent(<ToastHost />);
  act(() => showToast({ tone: 'success', title: 'Saved' }));
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(durationsMs.toast));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('the action runs once and dismisses the toast', () => {
  const onPress = jest.fn();
  renderComponent(<ToastHost />);
  act(() => showToast({ tone: 'error', title: 'Timed out', action: { label: 'Retry', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Timed out')).toBeNull();
});

test('a toast appears inside an open sheet', () => {
  renderComponent(<PageWithSheet isSheetVisible />);

  act(() => showToast({ tone: 'error', title: 'Timed out' }));

  expect(screen.getByLabelText('Reject order')).toContainElement(screen.getByText('Timed out'));
});

test('a toast stays visible when its sheet closes', () => {
  renderComponent(<PageWithSheet isSheetVisible />);
  act(() => showToast({ tone: 'success', title: 'Rejected' }));

  screen.rerender(<PageWithSheet isSheetVisible={false} />);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByText('Rejected')).toBeOnTheScreen();
});
