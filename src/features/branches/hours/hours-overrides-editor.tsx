import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayHours, HoursOverride } from '@/src/api/schema';
import { FieldError } from '@/src/components/field-error';
import { FormCard } from '@/src/components/form-card';
import { Note } from '@/src/components/note';
import { PillButton } from '@/src/components/pill-button';
import { MINUTE_MS } from '@/src/lib/duration';
import { useServerTime } from '@/src/lib/use-server-time';
import { spacing } from '@/src/theme/spacing';

import { findErrorMessage, getErrorsAt, type FormErrors } from './hours-errors';
import { createOverride, RAMADAN_HOURS } from './hours-presets';
import { listDatesProblems, MAX_OVERRIDE_COUNT } from './hours-rules';
import { OverrideRow } from './override-row';

interface HoursOverridesEditorProps {
  value: HoursOverride[];
  onChange(value: HoursOverride[]): void;
  errors?: FormErrors;
}

export function HoursOverridesEditor({ value, onChange, errors }: HoursOverridesEditorProps) {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const datesProblems = listDatesProblems(value);
  const hasRowErrors = value.some((_, index) => getErrorsAt(errors, index));

  function addOverride(hours: DayHours | null): void {
    onChange([...value, createOverride(hours)]);
    setExpandedIndex(value.length);
  }

  function replaceOverride(overrideIndex: number, replacement: HoursOverride): void {
    onChange(value.map((override, index) => (index === overrideIndex ? replacement : override)));
  }

  function removeOverride(overrideIndex: number): void {
    onChange(value.filter((_, index) => index !== overrideIndex));
    setExpandedIndex(null);
  }

  return (
    <FormCard title={t('hours.overrides.title')} icon="calendar-outline" description={t('hours.overrides.description')}>
      {value.length > 0 && (
        <View>
          {value.map((override, index) => (
            <OverrideRow
              key={index}
              value={override}
              datesProblem={datesProblems[index]}
              errors={getErrorsAt(errors, index)}
              nowMs={nowMs}
              isExpanded={index === expandedIndex}
              onPress={() => setExpandedIndex(index === expandedIndex ? null : index)}
              onChange={(replacement) => replaceOverride(index, replacement)}
              onRemove={() => removeOverride(index)}
            />
          ))}
        </View>
      )}
      {!hasRowErrors && <FieldError message={findErrorMessage(errors)} />}
      {value.length >= MAX_OVERRIDE_COUNT ? (
        <Note text={t('hours.overrides.limit', { max: MAX_OVERRIDE_COUNT })} />
      ) : (
        <View style={styles.presets}>
          <PillButton
            icon="moon-outline"
            label={t('hours.overrides.addRamadan')}
            onPress={() => addOverride(RAMADAN_HOURS)}
            style={styles.preset}
          />
          <PillButton
            icon="lock-closed-outline"
            label={t('hours.overrides.addClosed')}
            onPress={() => addOverride(null)}
            style={styles.preset}
          />
        </View>
      )}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, paddingHorizontal: spacing.md },
});
