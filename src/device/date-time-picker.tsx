import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';

import type { Language } from '@/src/lib/language';
import type { DateTimePicker, PickerOptions, PickerViewProps } from '@/src/services/date-time-picker';

/** The app writes Gregorian dates, Western digits and 24-hour times in both languages. */
const IOS_LOCALES: Record<Language, string> = {
  en: 'en_GB',
  ar: 'ar_QA@calendar=gregorian;numbers=latn;hours=h23',
};

/**
 * Dates stay in the device's zone, because Android's calendar reads its limits there whatever `timeZoneName` is.
 * No daylight saving change skips noon.
 */
function toLocalNoon(date: string): Date {
  const [year, month, day] = date.split('-').map(Number) as [number, number, number];
  return new Date(year, month - 1, day, 12);
}

function toNativeProps({ mode, value, minimumDate, maximumDate }: PickerOptions) {
  // UTC has no daylight saving gap, so every clock time exists.
  if (mode === 'time') return { mode, value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: 'UTC' };
  return {
    mode,
    value: toLocalNoon(value),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}

function fromNativeValue(mode: PickerOptions['mode'], date: Date): string {
  if (mode === 'time') return date.toISOString().slice(11, 16);
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

function openAndroidDialog(options: PickerOptions): Promise<string | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...toNativeProps(options),
      is24Hour: true,
      onValueChange: (_event, date) => resolve(fromNativeValue(options.mode, date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function IosPickerView({ language, onChange, ...options }: PickerViewProps) {
  return (
    <NativePicker
      {...toNativeProps(options)}
      // The library supports `locale` with this display only.
      display="spinner"
      locale={IOS_LOCALES[language]}
      themeVariant="light"
      onValueChange={(_event, date) => onChange(fromNativeValue(options.mode, date))}
      style={styles.picker}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { presentation: 'dialog', open: openAndroidDialog }
    : { presentation: 'inline', View: IosPickerView };

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
