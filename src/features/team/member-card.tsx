import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Membership } from '@/src/api/schema';
import { Avatar } from '@/src/components/avatar';
import { Card } from '@/src/components/card';
import { Text } from '@/src/components/text';
import { formatDate } from '@/src/i18n/format-date';
import { MINUTE_MS } from '@/src/lib/duration';
import { getQatarDate } from '@/src/lib/qatar-time';
import { useServerTime } from '@/src/lib/use-server-time';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { AssignedBranches } from './assigned-branches';

export function MemberCard({ member }: { member: Membership }) {
  const { t } = useTranslation();
  const date = formatDate(getQatarDate(member.createdAt), useServerTime(MINUTE_MS));

  return (
    <Card style={styles.card}>
      <Avatar name={member.displayName} imageUrl={member.photoUrl} seed={member.userId} size={52} />
      <View style={styles.lines}>
        <Text variant="sectionTitle">{member.displayName}</Text>
        {!!member.email && (
          <Text variant="caption" isLtr>
            {member.email}
          </Text>
        )}
        <Text variant="detail">{`${t(`common.roles.${member.role}`)} · ${t('team.member.addedOn', { date })}`}</Text>
        <AssignedBranches role={member.role} branchIds={member.branchIds} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radii.ticket,
    borderWidth: 0,
    backgroundColor: colors.cream,
  },
  lines: { flex: 1 },
});
