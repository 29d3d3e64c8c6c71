import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/src/components/chip';
import { FormCard } from '@/src/components/form-card';
import { Note } from '@/src/components/note';
import { SwitchRow } from '@/src/components/switch-row';
import { Text } from '@/src/components/text';
import { sizes, spacing } from '@/src/theme/spacing';

import { TIME_PRESETS, type DailyHours } from './daily-hours';

interface TimeChoiceProps {
  label: string;
  times: string[];
  value: string;
  onChange(time: string): void;
}

function TimeChoice({ label, times, value, onChange }: TimeChoiceProps) {
  return (
    <View role="radiogroup" aria-label={label}>
      <Text variant="label">{label}</Text>
      <View style={styles.grid}>
        {times.map((time) => (
          <View key={time} style={styles.cell}>
            <Chip label={time} isSelected={time === value} onPress={() => onChange(time)} />
          </View>
        ))}
      </View>
    </View>
  );
}

export function DailyHoursCard({ value, onChange }: { value: DailyHours; onChange(hours: DailyHours): void }) {
  const { t } = useTranslation();
  const { isAllDay, open, close } = value;
  const summary = t(close < open ? 'onboarding.hours.overnight' : 'onboarding.hours.sameDay', { open, close });

  return (
    <FormCard icon="time-outline" title={t('onboarding.hours.title')} description={t('onboarding.hours.description')}>
      <View style={styles.switchRow}>
        <SwitchRow
          title={t('onboarding.hours.allDay')}
          value={isAllDay}
          onValueChange={(isOn) => onChange({ ...value, isAllDay: isOn })}
        />
      </View>
      {!isAllDay && (
        <>
          {(['open', 'close'] as const).map((boundary) => (
            <TimeChoice
              key={boundary}
              label={t(`onboarding.hours.${boundary}`)}
              times={TIME_PRESETS[boundary]}
              value={value[boundary]}
              onChange={(time) => onChange({ ...value, [boundary]: time })}
            />
          ))}
          <Note icon={close < open ? 'moon-outline' : 'sunny-outline'} text={summary} />
        </>
      )}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  // The row has its own padding.
  switchRow: { marginHorizontal: -sizes.cardPadding, marginVertical: -spacing.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, paddingTop: spacing.xs },
  // Four in a row, and fewer at large font sizes.
  cell: { flexGrow: 1, minWidth: '22%' },
});
