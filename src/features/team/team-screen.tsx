import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useMembers, useWorkspaceInvites } from '@/src/api/team';
import { useWorkspace } from '@/src/api/workspaces';
import { RoundButton } from '@/src/components/round-button';
import { Screen } from '@/src/components/screen';
import { SegmentedControl, type Segment } from '@/src/components/segmented-control';
import { canManageTeam } from '@/src/lib/roles';
import { spacing } from '@/src/theme/spacing';

import { InviteList } from './invite-list';
import { MemberList } from './member-list';
import { openInviteForm, type TeamSegment } from './team-navigation';

const SEGMENT_LISTS = { members: MemberList, invites: InviteList };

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
  const SegmentList = SEGMENT_LISTS[segment];

  return (
    <Screen
      title={t('team.title')}
      isTab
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
        <View style={styles.segments}>
          <SegmentedControl
            segments={segments}
            value={segment}
            onChange={(value) => router.setParams({ segment: value })}
          />
        </View>
      )}
      <SegmentList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingTop: spacing.xs, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
