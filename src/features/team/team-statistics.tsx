import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Membership, Role } from '@/src/api/schema';
import { Text } from '@/src/components/text';
import { colors, tones, type Tone } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

function StatisticTile({ label, count, tone }: { label: string; count: number; tone: Tone }) {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('components.labelWithCount', { label, total: count })} style={styles.tile}>
      <Text variant="detail" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="figure" color={count > 0 ? tones[tone].foreground : colors.tertiary}>
        {count}
      </Text>
    </View>
  );
}

interface TeamStatisticsProps {
  members: Membership[];
  /** Undefined while it loads, and for staff. */
  inviteCount: number | undefined;
}

export function TeamStatistics({ members, inviteCount }: TeamStatisticsProps) {
  const { t } = useTranslation();
  const countMembers = (role: Role) => members.filter((member) => member.role === role).length;

  return (
    <View style={styles.row}>
      <StatisticTile label={t('team.statistics.managers')} count={countMembers('manager')} tone="info" />
      <StatisticTile label={t('team.statistics.staff')} count={countMembers('staff')} tone="success" />
      {inviteCount !== undefined && (
        <StatisticTile label={t('team.statistics.invites')} count={inviteCount} tone="warning" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    justifyContent: 'space-between',
    padding: 10,
    borderRadius: radii.tile,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
});
