import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayHours, WeeklyHours } from '@/src/api/schema';
import { FormCard } from '@/src/components/form-card';
import { Note } from '@/src/components/note';
import { showToast } from '@/src/components/show-toast';
import { Switch } from '@/src/components/switch';
import { TextLink } from '@/src/components/text-link';

import { DayHoursFields } from './day-hours-fields';
import { formatDayLines } from './format-hours';
import { findDayError, getErrorsAt, type FormErrors } from './hours-errors';
import { copyToAllDays, suggestDayHours } from './hours-presets';
import { FRIDAY, WEEKDAYS, type Weekday } from './hours-rules';
import { ScheduleRow } from './schedule-row';

interface HoursEditorProps {
  value: WeeklyHours;
  onChange(value: WeeklyHours): void;
  errors?: FormErrors;
}

export function HoursEditor({ value, onChange, errors }: HoursEditorProps) {
  const { t } = useTranslation();
  const [expandedDay, setExpandedDay] = useState<Weekday | null>(null);
  // A day that is switched off and on again gets its hours back.
  const [hoursBeforeClosing, setHoursBeforeClosing] = useState<Partial<WeeklyHours>>({});

  function setDayHours(day: Weekday, hours: DayHours | null): void {
    onChange({ ...value, [day]: hours });
  }

  function openDay(day: Weekday): void {
    setDayHours(day, hoursBeforeClosing[day] ?? suggestDayHours(value));
    setExpandedDay(day);
  }

  function closeDay(day: Weekday): void {
    setHoursBeforeClosing({ ...hoursBeforeClosing, [day]: value[day] });
    setDayHours(day, null);
  }

  function copyDay(day: Weekday): void {
    onChange(copyToAllDays(value, day));
    showToast({ tone: 'success', title: t('hours.copied') });
  }

  function renderDay(day: Weekday) {
    const hours = value[day];
    const dayName = t(`hours.weekdays.${day}`);
    const dayErrors = getErrorsAt(errors, day);
    const isExpanded = hours !== null && day === expandedDay;
    return (
      <ScheduleRow
        key={day}
        title={dayName}
        summaryLines={formatDayLines(t, hours)}
        error={findDayError(t, hours, dayErrors)}
        isExpanded={isExpanded}
        onPress={() => (hours ? setExpandedDay(isExpanded ? null : day) : openDay(day))}
        trailing={
          <Switch
            label={t('hours.openOnDay', { day: dayName })}
            value={hours !== null}
            onValueChange={(isOpen) => (isOpen ? openDay(day) : closeDay(day))}
          />
        }
      >
        {hours && (
          <DayHoursFields
            value={hours}
            onChange={(newHours) => setDayHours(day, newHours)}
            errors={dayErrors}
            isFriday={day === FRIDAY}
            extraAction={<TextLink icon="copy-outline" label={t('hours.copyToAll')} onPress={() => copyDay(day)} />}
          />
        )}
      </ScheduleRow>
    );
  }

  return (
    <FormCard title={t('hours.title')} icon="time-outline" description={t('hours.description')}>
      <View>{WEEKDAYS.map(renderDay)}</View>
      {WEEKDAYS.every((day) => value[day] === null) && <Note tone="warning" text={t('hours.allClosed')} />}
    </FormCard>
  );
}
