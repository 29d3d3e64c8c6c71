import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayHours, HoursBreak } from '@/src/api/schema';
import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { IconButton } from '@/src/components/icon-button';
import { Text } from '@/src/components/text';
import { TextLink } from '@/src/components/text-link';
import { TimeField } from '@/src/components/time-field';
import { spacing } from '@/src/theme/spacing';

import { FieldPair } from './field-pair';
import { listBreakErrors, type FormErrors } from './hours-errors';
import { addBreak, canAddBreak, DEFAULT_HOURS, FRIDAY_PRAYER_BREAK, suggestBreak } from './hours-presets';
import { isAllDay, isClosingNextDay, MAX_BREAKS_PER_DAY } from './hours-rules';

interface BreakFieldsProps {
  value: HoursBreak;
  error?: string;
  onChange(value: HoursBreak): void;
  onRemove(): void;
}

function BreakFields({ value, error, onChange, onRemove }: BreakFieldsProps) {
  const { t } = useTranslation();
  const { start, end } = value;
  return (
    <FieldPair error={error}>
      <TimeField
        label={t('hours.breaks.start')}
        value={start}
        isInvalid={!!error}
        onChange={(time) => onChange({ start: time, end })}
      />
      <TimeField
        label={t('hours.breaks.end')}
        value={end}
        isInvalid={!!error}
        onChange={(time) => onChange({ start, end: time })}
      />
      <IconButton icon="trash-outline" label={t('hours.breaks.remove', { start, end })} onPress={onRemove} />
    </FieldPair>
  );
}

interface DayHoursFieldsProps {
  value: DayHours;
  onChange(value: DayHours): void;
  errors: FormErrors;
  isFriday?: boolean;
  /** Follows the links that add a break. */
  extraAction?: ReactNode;
}

export function DayHoursFields({ value, onChange, errors, isFriday, extraAction }: DayHoursFieldsProps) {
  const { t } = useTranslation();
  const { breaks } = value;
  const breakErrors = listBreakErrors(t, value, errors);
  const isAtBreakLimit = breaks.length >= MAX_BREAKS_PER_DAY;

  function toggleAllDay(): void {
    onChange(isAllDay(value) ? { ...DEFAULT_HOURS, breaks } : { open: '00:00', close: '00:00', breaks });
  }

  function replaceBreak(breakIndex: number, replacement: HoursBreak): void {
    onChange({ ...value, breaks: breaks.map((entry, index) => (index === breakIndex ? replacement : entry)) });
  }

  function removeBreak(breakIndex: number): void {
    onChange({ ...value, breaks: breaks.filter((_, index) => index !== breakIndex) });
  }

  return (
    <>
      <FieldPair>
        <TimeField label={t('hours.opens')} value={value.open} onChange={(open) => onChange({ ...value, open })} />
        <TimeField
          label={t('hours.closes')}
          labelDetail={isClosingNextDay(value) ? t('hours.nextDay') : undefined}
          value={value.close}
          onChange={(close) => onChange({ ...value, close })}
        />
      </FieldPair>
      <ChipGroup>
        <Chip isMultiSelect label={t('hours.allDay')} isSelected={isAllDay(value)} onPress={toggleAllDay} />
      </ChipGroup>
      {breaks.map((entry, index) => (
        <BreakFields
          key={index}
          value={entry}
          error={breakErrors[index]}
          onChange={(replacement) => replaceBreak(index, replacement)}
          onRemove={() => removeBreak(index)}
        />
      ))}
      {isAtBreakLimit && <Text variant="detail">{t('hours.breaks.limit', { max: MAX_BREAKS_PER_DAY })}</Text>}
      <View style={styles.actions}>
        {!isAtBreakLimit && isFriday && canAddBreak(value, FRIDAY_PRAYER_BREAK) && (
          <TextLink
            icon="add"
            label={t('hours.breaks.addFridayPrayer')}
            onPress={() => onChange(addBreak(value, FRIDAY_PRAYER_BREAK))}
          />
        )}
        {!isAtBreakLimit && (
          <TextLink
            icon="add"
            label={t('hours.breaks.add')}
            onPress={() => onChange(addBreak(value, suggestBreak(value)))}
          />
        )}
        {extraAction}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
