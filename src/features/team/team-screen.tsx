import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '@/src/api/workspaces';
import { RoundButton } from '@/src/components/round-button';
import { Screen } from '@/src/components/screen';
import { SegmentedControl } from '@/src/components/segmented-control';
import { canManageTeam } from '@/src/lib/roles';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { sizes, spacing } from '@/src/theme/spacing';

import { ActivityList } from './activity/activity-list';
import { InviteList } from './invite-list';
import { MemberList } from './member-list';
import { TeamColumn } from './team-column';
import { openInviteForm } from './team-navigation';
import { useRevokeSheet } from './use-revoke-sheet';
import { useTeamSegments } from './use-team-segments';

export function TeamScreen() {
  const { t } = useTranslation();
  const canManage = canManageTeam(useWorkspace().role);
  const { isWide } = useWindowLayout();
  const { segments, requestedSegment } = useTeamSegments(isWide);
  const segment = canManage ? requestedSegment : 'members';
  const showsBothLists = canManage && isWide;
  // Outside InviteList, which unmounts when the window narrows to the members segment.
  const { openRevokeSheet, revokeSheet } = useRevokeSheet();

  return (
    <Screen
      title={t('team.title')}
      isTab
      maxWidth={sizes.wideContentMaxWidth}
      isScrollable={false}
      action={
        canManage && (
          <RoundButton
            variant="brand"
            icon="person-add-outline"
            label={t('team.invite.title')}
            onPress={openInviteForm}
          />
        )
      }
    >
      {canManage && (
        <View style={[styles.segments, isWide && styles.wideSegments]}>
          <SegmentedControl
            segments={segments}
            value={segment}
            onChange={(value) => router.setParams({ segment: value })}
          />
        </View>
      )}
      {segment === 'activity' ? (
        <ActivityList />
      ) : (
        <View style={styles.columns}>
          {segment === 'members' && (
            <TeamColumn title={showsBothLists ? t('team.segments.members') : undefined}>
              <MemberList columnCount={isWide && !canManage ? 2 : 1} />
            </TeamColumn>
          )}
          {(showsBothLists || segment === 'invites') && (
            <TeamColumn title={showsBothLists ? t('team.segments.invites') : undefined}>
              <InviteList onRevoke={openRevokeSheet} />
            </TeamColumn>
          )}
        </View>
      )}
      {revokeSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  segments: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  wideSegments: { alignSelf: 'center', width: '100%', maxWidth: sizes.authMaxWidth },
});
