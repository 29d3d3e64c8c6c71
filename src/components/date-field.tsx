import { useTranslation } from 'react-i18next';

import { formatDate } from '@/src/i18n/format-date';
import { MINUTE_MS } from '@/src/lib/duration';
import { getQatarDate } from '@/src/lib/qatar-time';
import { useServerTime } from '@/src/lib/use-server-time';

import { PickerField, type PickerFieldProps } from './picker-field';

interface DateFieldProps extends PickerFieldProps {
  /** `YYYY-MM-DD`, or empty until a date is chosen. */
  value: string;
  minimumDate?: string;
  maximumDate?: string;
}

function clampDate(date: string, minimumDate?: string, maximumDate?: string): string {
  if (minimumDate && date < minimumDate) return minimumDate;
  if (maximumDate && date > maximumDate) return maximumDate;
  return date;
}

export function DateField({ value, minimumDate, maximumDate, ...props }: DateFieldProps) {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const initialDate = clampDate(value || getQatarDate(nowMs), minimumDate, maximumDate);
  return (
    <PickerField
      {...props}
      options={{ mode: 'date', value: initialDate, minimumDate, maximumDate }}
      text={value ? formatDate(value, nowMs) : t('hours.chooseDate')}
      isPlaceholder={!value}
    />
  );
}
