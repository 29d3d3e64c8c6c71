import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DayHours, HoursOverride, WeeklyHours } from '@/src/api/schema';
import { FormCard } from '@/src/components/form-card';
import { Text } from '@/src/components/text';
import { MINUTE_MS } from '@/src/lib/duration';
import { getQatarDate } from '@/src/lib/qatar-time';
import { useServerTime } from '@/src/lib/use-server-time';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import { formatDayLines, formatOverrideDates } from './format-hours';
import { WEEKDAYS } from './hours-rules';

function SummaryRow({ title, hours }: { title: string; hours: DayHours | null }) {
  const { t } = useTranslation();
  const lines = formatDayLines(t, hours);
  return (
    <View accessible aria-label={[title, ...lines].join(', ')} style={styles.row}>
      <Text variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      <View style={styles.lines}>
        {lines.map((line, index) => (
          <Text key={index} variant={index === 0 ? 'caption' : 'detail'} align="end">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function HoursSummary({ hours, overrides }: { hours: WeeklyHours; overrides: HoursOverride[] }) {
  const { t } = useTranslation();
  const nowMs = useServerTime(MINUTE_MS);
  const remainingOverrides = overrides
    .filter(({ endDate }) => endDate >= getQatarDate(nowMs))
    .sort((first, second) => first.startDate.localeCompare(second.startDate));

  return (
    <>
      <FormCard title={t('hours.title')} icon="time-outline">
        <View>
          {WEEKDAYS.map((day) => (
            <SummaryRow key={day} title={t(`hours.weekdays.${day}`)} hours={hours[day]} />
          ))}
        </View>
      </FormCard>
      {remainingOverrides.length > 0 && (
        <FormCard title={t('hours.overrides.title')} icon="calendar-outline">
          <View>
            {remainingOverrides.map((override) => (
              <SummaryRow
                key={override.startDate}
                title={formatOverrideDates(t, override, nowMs)}
                hours={override.hours}
              />
            ))}
          </View>
        </FormCard>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.separator,
  },
  title: { flexShrink: 1 },
  lines: { flexGrow: 1, flexShrink: 1 },
});
