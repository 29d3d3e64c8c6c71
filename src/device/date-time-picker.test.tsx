import { DateTimePickerAndroid, type AndroidNativeProps } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { PickerOptions } from '@/src/services/date-time-picker';

import { dateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

/** Shows the picker of the platform under test. `chooseDate` resolves to what the app receives. */
function showPicker(options: PickerOptions) {
  if (dateTimePicker.presentation === 'dialog') {
    const result = dateTimePicker.open(options);
    const [nativeProps] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall!;
    const chooseDate = (date: Date) => {
      nativeProps.onValueChange?.(EVENT, date);
      return result;
    };
    return { nativeProps, chooseDate, result };
  }
  const onChange = jest.fn<void, [string]>();
  render(<dateTimePicker.View {...options} language="ar" onChange={onChange} />);
  const chooseDate = (date: Date) => {
    fireEvent(screen.root, 'valueChange', EVENT, date);
    return Promise.resolve(onChange.mock.lastCall?.[0]);
  };
  return { nativeProps: screen.root.props as AndroidNativeProps, chooseDate };
}

test('Android opens a dialog, and iOS supplies a view', () => {
  expect(dateTimePicker.presentation).toBe(Platform.OS === 'android' ? 'dialog' : 'inline');
});

test('shows a time in UTC, whatever the zone of the device', () => {
  const { nativeProps } = showPicker({ mode: 'time', value: '02:30' });

  expect(nativeProps).toMatchObject({ mode: 'time', timeZoneName: 'UTC', value: new Date('2000-01-01T02:30:00Z') });
});

test.each(['00:00', '09:05', '23:59'])('returns the chosen time %s', async (time) => {
  const { chooseDate } = showPicker({ mode: 'time', value: '08:00' });

  expect(await chooseDate(new Date(`2000-01-01T${time}:00Z`))).toBe(time);
});

test('shows a date and its limits at noon in the zone of the device', () => {
  const { nativeProps } = showPicker({
    mode: 'date',
    value: '2027-02-08',
    minimumDate: '2027-01-01',
    maximumDate: '2027-12-31',
  });

  expect(nativeProps).toMatchObject({
    value: new Date(2027, 1, 8, 12),
    minimumDate: new Date(2027, 0, 1, 12),
    maximumDate: new Date(2027, 11, 31, 12),
  });
});

test('sets no limit that was not given', () => {
  const { nativeProps } = showPicker({ mode: 'date', value: '2027-02-08' });

  expect([nativeProps.minimumDate, nativeProps.maximumDate]).toEqual([undefined, undefined]);
});

test.each([0, 23])('returns the calendar day of a date chosen at local hour %i', async (hour) => {
  const { chooseDate } = showPicker({ mode: 'date', value: '2027-02-08' });

  expect(await chooseDate(new Date(2027, 2, 9, hour, 30))).toBe('2027-03-09');
});

if (Platform.OS === 'android') {
  test('the dialog has a 24-hour clock', () => {
    expect(showPicker({ mode: 'time', value: '08:00' }).nativeProps.is24Hour).toBe(true);
  });

  test('a dismissed dialog resolves to null', async () => {
    const { nativeProps, result } = showPicker({ mode: 'time', value: '08:00' });

    nativeProps.onDismiss?.();

    expect(await result).toBeNull();
  });

  test('a dialog that cannot open rejects', async () => {
    const { nativeProps, result } = showPicker({ mode: 'time', value: '08:00' });

    nativeProps.onError?.(new Error('No activity'));

    await expect(result).rejects.toThrow('No activity');
  });
} else {
  test('the Arabic wheels use the Gregorian calendar, Western digits and 24 hours', () => {
    expect(showPicker({ mode: 'date', value: '2027-02-08' }).nativeProps).toMatchObject({
      display: 'spinner',
      locale: 'ar_QA@calendar=gregorian;numbers=latn;hours=h23',
    });
  });
}
