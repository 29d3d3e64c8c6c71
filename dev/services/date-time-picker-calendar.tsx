import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/src/components/icon-button';
import { Text } from '@/src/components/text';
import type { PickerViewProps } from '@/src/services/date-time-picker';

import { PickerCell } from './date-time-picker-cell';

const COLUMN_WIDTH = '14.28%';
/** Six weeks hold any month, and keep the height constant. */
const CELL_COUNT = 42;

export function CalendarView({ value, minimumDate, maximumDate, language, onChange }: PickerViewProps) {
  const [firstDay, setFirstDay] = useState(new Date(`${value.slice(0, 7)}-01`));
  const year = firstDay.getUTCFullYear();
  const month = firstDay.getUTCMonth();
  const days = Array.from(
    { length: CELL_COUNT },
    (_, index) => new Date(Date.UTC(year, month, 1 + index - firstDay.getUTCDay())),
  );
  const [previousIcon, nextIcon] =
    language === 'ar' ? (['chevron-forward', 'chevron-back'] as const) : (['chevron-back', 'chevron-forward'] as const);

  function formatDay(day: Date, options: Intl.DateTimeFormatOptions): string {
    return day.toLocaleDateString(language, { ...options, timeZone: 'UTC', numberingSystem: 'latn' });
  }

  function moveMonth(monthCount: number): void {
    setFirstDay(new Date(Date.UTC(year, month + monthCount)));
  }

  function renderDay(day: Date) {
    const date = day.toISOString().slice(0, 10);
    if (day.getUTCMonth() !== month) return <View key={date} style={styles.emptyCell} />;
    return (
      <PickerCell
        key={date}
        text={String(day.getUTCDate())}
        label={date}
        width={COLUMN_WIDTH}
        isSelected={date === value}
        disabled={date < (minimumDate ?? date) || date > (maximumDate ?? date)}
        onPress={() => onChange(date)}
      />
    );
  }

  return (
    <View>
      <View style={styles.header}>
        <IconButton icon={previousIcon} label="Previous month" onPress={() => moveMonth(-1)} />
        <Text variant="cardTitle">{formatDay(firstDay, { month: 'long', year: 'numeric' })}</Text>
        <IconButton icon={nextIcon} label="Next month" onPress={() => moveMonth(1)} />
      </View>
      <View style={styles.grid}>
        {days.slice(0, 7).map((day) => (
          <Text key={day.getUTCDay()} variant="detail" align="center" style={styles.weekday}>
            {formatDay(day, { weekday: 'narrow' })}
          </Text>
        ))}
        {days.map(renderDay)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: COLUMN_WIDTH, paddingVertical: 6 },
  emptyCell: { width: COLUMN_WIDTH, height: 44 },
});
