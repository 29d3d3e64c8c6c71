import { act, screen } from '@testing-library/react-native';

import { SECOND_MS } from '@/src/lib/duration';
import { renderComponent } from '@/src/testing/render-component';

import { DeferredSheet } from './deferred-sheet';
import { Sheet } from './sheet';
import { Text } from './text';

function Sheets({ isOtherSheetVisible }: { isOtherSheetVisible: boolean }) {
  return (
    <>
      <Sheet isVisible={isOtherSheetVisible} onClose={jest.fn()} title="Reject order">
        <Text>Reason</Text>
      </Sheet>
      <DeferredSheet isVisible onClose={jest.fn()} title="Access removed">
        <Text>Notice</Text>
      </DeferredSheet>
    </>
  );
}

function advanceOneSecond(): void {
  act(() => jest.advanceTimersByTime(SECOND_MS));
}

beforeEach(() => jest.useFakeTimers());

test('opens when no other sheet is open', () => {
  renderComponent(<Sheets isOtherSheetVisible={false} />);

  advanceOneSecond();

  expect(screen.getByText('Notice')).toBeOnTheScreen();
});

test('stays closed while another sheet is open', () => {
  renderComponent(<Sheets isOtherSheetVisible />);

  advanceOneSecond();

  expect(screen.queryByText('Notice', { includeHiddenElements: true })).toBeNull();
});

test('opens after the other sheet has unmounted', () => {
  renderComponent(<Sheets isOtherSheetVisible />);
  screen.rerender(<Sheets isOtherSheetVisible={false} />);
  advanceOneSecond();

  advanceOneSecond();

  expect(screen.getByText('Notice')).toBeOnTheScreen();
});
