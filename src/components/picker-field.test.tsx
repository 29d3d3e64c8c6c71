import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import type { InlinePicker } from '@/src/services/date-time-picker';
import { renderComponent } from '@/src/testing/render-component';
import { PickerProvider, renderWithPicker } from '@/src/testing/render-with-picker';

import { DateField } from './date-field';
import { TimeField } from './time-field';

const inlinePicker: InlinePicker = { presentation: 'inline', View: (props) => <View testID="wheels" {...props} /> };
const onChange = jest.fn();

// 00:30 on 15 January in Qatar.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-14T21:30:00Z') }));

function turnWheelsTo(time: string): void {
  renderComponent(
    <PickerProvider picker={inlinePicker}>
      <TimeField label="Opens" value="08:00" onChange={onChange} />
    </PickerProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Opens, 08:00' }));
  fireEvent(screen.getByTestId('wheels'), 'change', time);
}

test('OK confirms the value of an inline picker', () => {
  turnWheelsTo('09:30');

  fireEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onChange.mock.calls).toEqual([['09:30']]);
});

test('closing the sheet discards the value of an inline picker', () => {
  turnWheelsTo('09:30');

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onChange).not.toHaveBeenCalled();
});

test('a cancelled dialog changes nothing', async () => {
  const { pickValue } = renderWithPicker(<TimeField label="Opens" value="08:00" onChange={onChange} />);

  await pickValue('Opens', null);

  expect(onChange).not.toHaveBeenCalled();
});

test.each([
  { limits: {}, expectedDate: '2027-01-15' },
  { limits: { minimumDate: '2027-02-08' }, expectedDate: '2027-02-08' },
  { limits: { maximumDate: '2026-12-31' }, expectedDate: '2026-12-31' },
])('an empty date field with $limits opens on $expectedDate', async ({ limits, expectedDate }) => {
  const { picker, pickValue } = renderWithPicker(<DateField label="From" value="" onChange={onChange} {...limits} />);

  await pickValue('From', null);

  expect(picker.open).toHaveBeenCalledWith({ mode: 'date', value: expectedDate, ...limits });
});
