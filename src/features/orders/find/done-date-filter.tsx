import { useTranslation } from 'react-i18next';

import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { useDateTimePicker } from '@/src/components/use-date-time-picker';
import { formatDate } from '@/src/i18n/format-date';
import { DAY_MS, MINUTE_MS } from '@/src/lib/duration';
import { getQatarDate } from '@/src/lib/qatar-time';
import { useServerTime } from '@/src/lib/use-server-time';

interface DoneDateFilterProps {
  /** Undefined for all days. */
  date: string | undefined;
  onChange: (date: string | undefined) => void;
}

export function DoneDateFilter({ date, onChange }: DoneDateFilterProps) {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const today = getQatarDate(nowMs);
  const presets = [
    { label: t('orders.find.allDays'), value: undefined },
    { label: t('orders.find.today'), value: today },
    { label: t('orders.find.yesterday'), value: getQatarDate(nowMs - DAY_MS) },
  ];
  const pickedDate = presets.some(({ value }) => value === date) ? undefined : date;
  const { openPicker, pickerSheet } = useDateTimePicker(
    t('orders.find.date'),
    { mode: 'date', value: date ?? today, maximumDate: today },
    onChange,
  );

  return (
    <>
      <ChipGroup>
        {presets.map(({ label, value }) => (
          <Chip key={label} label={label} isSelected={value === date} onPress={() => onChange(value)} />
        ))}
        <Chip
          icon="calendar-outline"
          label={pickedDate ? formatDate(pickedDate, nowMs) : t('orders.find.date')}
          isSelected={pickedDate !== undefined}
          onPress={openPicker}
        />
      </ChipGroup>
      {pickerSheet}
    </>
  );
}
