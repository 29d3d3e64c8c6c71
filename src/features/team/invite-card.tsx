import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invite } from '@/src/api/schema';
import { Card } from '@/src/components/card';
import { IconTile } from '@/src/components/icon-tile';
import { PillButton } from '@/src/components/pill-button';
import { Text } from '@/src/components/text';
import { formatDateTime } from '@/src/i18n/format-date';
import { MINUTE_MS } from '@/src/lib/duration';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServerTime } from '@/src/lib/use-server-time';
import { spacing } from '@/src/theme/spacing';

import { AssignedBranches } from './assigned-branches';
import { ResendButton } from './resend-button';
import { RolePill } from './role-pill';

export function InviteCard({ invite, onRevoke }: { invite: Invite; onRevoke(): void }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const time = formatDateTime(invite.createdAt, useServerTime(MINUTE_MS));
  const revokeLabel = t('team.invites.revoke');

  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <IconTile icon="mail-outline" tone="info" />
        <View style={styles.lines}>
          <Text variant="rowTitle" isLtr>
            {invite.email}
          </Text>
          <View style={styles.facts}>
            <RolePill role={invite.role} />
            <Text variant="detail">{t('team.invites.invitedAt', { time })}</Text>
          </View>
          <AssignedBranches role={invite.role} branchIds={invite.branchIds} />
        </View>
      </View>
      {invite.canEdit && (
        <View style={styles.actions}>
          <ResendButton invite={invite} />
          <PillButton
            tone="error"
            icon="close-circle-outline"
            label={revokeLabel}
            accessibilityLabel={t('team.invites.actionForEmail', { action: revokeLabel, email: invite.email })}
            disabled={!isOnline}
            onPress={onRevoke}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: spacing.sm },
});
