import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMembers, useWorkspaceInvites } from '@/src/api/team';
import { useWorkspace } from '@/src/api/workspaces';
import { RoundButton } from '@/src/components/round-button';
import { Screen } from '@/src/components/screen';
import { SegmentedControl, type Segment } from '@/src/components/segmented-control';
import { canManageTeam } from '@/src/lib/roles';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { sizes, spacing } from '@/src/theme/spacing';

import { InviteList } from './invite-list';
import { MemberList } from './member-list';
import { TeamColumn } from './team-column';
import { openInviteForm, type TeamSegment } from './team-navigation';
import { useRevokeSheet } from './use-revoke-sheet';

export function TeamScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ segment?: string }>();
  const canManage = canManageTeam(useWorkspace().role);
  const segments: Segment<TeamSegment>[] = [
    { value: 'members', label: t('team.segments.members'), count: useMembers().data?.length },
    { value: 'invites', label: t('team.segments.invites'), count: useWorkspaceInvites().data?.length },
  ];
  const requestedSegment = segments.find(({ value }) => value === params.segment)?.value;
  const segment = canManage && requestedSegment ? requestedSegment : 'members';
  const { isWide } = useWindowLayout();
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
      {canManage && !isWide && (
        <View style={styles.segments}>
          <SegmentedControl
            segments={segments}
            value={segment}
            onChange={(value) => router.setParams({ segment: value })}
          />
        </View>
      )}
      <View style={styles.columns}>
        {(showsBothLists || segment === 'members') && (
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
      {revokeSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  segments: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
