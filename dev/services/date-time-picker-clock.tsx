import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/text';
import type { PickerViewProps } from '@/src/services/date-time-picker';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { PickerCell } from './date-time-picker-cell';

const HEADINGS = { en: { Hour: 'Hour', Minute: 'Minute' }, ar: { Hour: 'الساعة', Minute: 'الدقيقة' } };

function listTwoDigitNumbers(length: number, step: number): string[] {
  return Array.from({ length }, (_, index) => String(index * step).padStart(2, '0'));
}

export function ClockView({ value, language, onChange }: PickerViewProps) {
  const [hour, minute] = value.split(':') as [string, string];

  function renderGrid(unit: 'Hour' | 'Minute', numbers: string[], selected: string, toTime: (text: string) => string) {
    return (
      <View>
        <Text variant="label">{HEADINGS[language][unit]}</Text>
        <View style={styles.grid}>
          {numbers.map((text) => (
            <PickerCell
              key={text}
              text={text}
              label={`${unit} ${text}`}
              width="16.66%"
              isSelected={text === selected}
              onPress={() => onChange(toTime(text))}
            />
          ))}
        </View>
      </View>
    );
  }

  return (
    <>
      <Text variant="screenTitle" align="center" isLtr style={styles.time}>
        {value}
      </Text>
      {renderGrid('Hour', listTwoDigitNumbers(24, 1), hour, (text) => `${text}:${minute}`)}
      {renderGrid('Minute', listTwoDigitNumbers(12, 5), minute, (text) => `${hour}:${text}`)}
    </>
  );
}

const styles = StyleSheet.create({
  time: { paddingVertical: spacing.sm, borderRadius: radii.note, backgroundColor: colors.cream },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
