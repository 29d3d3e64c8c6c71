import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReceivedInvite } from '@/src/api/schema';
import { Avatar } from '@/src/components/avatar';
import { Card } from '@/src/components/card';
import type { IconName } from '@/src/components/icon';
import { IconTile } from '@/src/components/icon-tile';
import { Text } from '@/src/components/text';
import { formatBranchNames } from '@/src/i18n/format-branch-names';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { colors } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import { InvitationActions } from './invitation-actions';

function InvitationFact({ icon, label, value }: { icon: IconName; label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
      <View style={styles.lines}>
        <Text variant="detail">{label}</Text>
        <Text variant="rowTitle">{value}</Text>
      </View>
    </View>
  );
}

export function InvitationCard({ invite }: { invite: ReceivedInvite }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { workspace, role, branches, invitedByName } = invite;
  const restaurantName = localizeName(workspace, language);

  return (
    <Card>
      <View style={[styles.row, styles.header]}>
        <Avatar shape="tile" size={52} name={restaurantName} imageUrl={workspace.logoUrl} seed={workspace.id} />
        <View style={styles.lines}>
          <Text variant="sectionTitle" role="heading">
            {restaurantName}
          </Text>
          {!!invitedByName && (
            <Text variant="detail">{t('team.received.invitedBy', { name: isolateText(invitedByName) })}</Text>
          )}
        </View>
      </View>
      <InvitationFact icon="key-outline" label={t('team.access.role')} value={t(`common.roles.${role}`)} />
      <InvitationFact
        icon="storefront-outline"
        label={t('team.access.branches')}
        value={formatBranchNames(branches, language)}
      />
      <InvitationActions inviteId={invite.id} restaurantName={restaurantName} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  header: { paddingBottom: spacing.md, borderBottomWidth: 1, borderBottomColor: colors.separator },
  lines: { flex: 1 },
});
