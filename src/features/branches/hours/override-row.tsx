import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { HoursOverride } from '@/src/api/schema';
import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { DateField } from '@/src/components/date-field';
import { IconButton } from '@/src/components/icon-button';
import { getQatarDate } from '@/src/lib/qatar-time';
import { tones } from '@/src/theme/colors';

import { DayHoursFields } from './day-hours-fields';
import { FieldPair } from './field-pair';
import { formatDayLines, formatOverrideDates } from './format-hours';
import { findDayError, findErrorMessage, getErrorsAt, type FormErrors } from './hours-errors';
import { DEFAULT_HOURS } from './hours-presets';
import { hasDates, type DatesProblem } from './hours-rules';
import { ScheduleRow } from './schedule-row';

interface OverrideRowProps {
  value: HoursOverride;
  datesProblem?: DatesProblem;
  errors: FormErrors;
  nowMs: number;
  isExpanded: boolean;
  onPress(): void;
  onChange(value: HoursOverride): void;
  onRemove(): void;
}

export function OverrideRow({ value, datesProblem, errors, nowMs, onChange, onRemove, ...rowProps }: OverrideRowProps) {
  const { t } = useTranslation();
  const { startDate, endDate, hours } = value;
  const [hoursBeforeClosing, setHoursBeforeClosing] = useState(DEFAULT_HOURS);
  const today = getQatarDate(nowMs);
  const hasEnded = !datesProblem && endDate < today;
  const hoursErrors = getErrorsAt(errors, 'hours');
  // A new period has no dates yet, which becomes an error only on saving.
  const datesError =
    datesProblem && datesProblem !== 'missingDates'
      ? t(`hours.problems.${datesProblem}`)
      : findErrorMessage([getErrorsAt(errors, 'startDate'), getErrorsAt(errors, 'endDate')]);

  function toggleClosed(): void {
    if (hours) setHoursBeforeClosing(hours);
    onChange({ ...value, hours: hours ? null : hoursBeforeClosing });
  }

  return (
    <ScheduleRow
      {...rowProps}
      title={hasDates(value) ? formatOverrideDates(t, value, nowMs) : t('hours.overrides.untitled')}
      summaryLines={hasEnded ? [t('hours.overrides.ended')] : formatDayLines(t, hours)}
      error={datesError ?? findDayError(t, hours, hoursErrors)}
      trailing={
        <IconButton
          icon="trash-outline"
          color={tones.error.foreground}
          label={t('hours.overrides.remove')}
          onPress={onRemove}
        />
      }
    >
      <FieldPair error={datesError}>
        <DateField
          label={t('hours.overrides.firstDay')}
          value={startDate}
          minimumDate={startDate && startDate < today ? startDate : today}
          isInvalid={!!datesError}
          onChange={(date) => onChange({ ...value, startDate: date })}
        />
        <DateField
          label={t('hours.overrides.lastDay')}
          value={endDate}
          minimumDate={startDate || today}
          isInvalid={!!datesError}
          onChange={(date) => onChange({ ...value, endDate: date })}
        />
      </FieldPair>
      <ChipGroup>
        <Chip isMultiSelect label={t('hours.overrides.closedAllDay')} isSelected={!hours} onPress={toggleClosed} />
      </ChipGroup>
      {hours && (
        <DayHoursFields
          value={hours}
          onChange={(newHours) => onChange({ ...value, hours: newHours })}
          errors={hoursErrors}
        />
      )}
    </ScheduleRow>
  );
}
