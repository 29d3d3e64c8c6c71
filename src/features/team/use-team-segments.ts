import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useMembers, useWorkspaceInvites } from '@/src/api/team';
import type { Segment } from '@/src/components/segmented-control';

import type { TeamSegment } from './team-navigation';

/** On a wide window the members segment also shows the invites. */
export function useTeamSegments(isWide: boolean) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ segment?: string }>();
  const memberCount = useMembers().data?.length;
  const inviteCount = useWorkspaceInvites().data?.length;
  const peopleSegments: Segment<TeamSegment>[] = isWide
    ? [{ value: 'members', label: t('team.segments.people') }]
    : [
        { value: 'members', label: t('team.segments.members'), count: memberCount },
        { value: 'invites', label: t('team.segments.invites'), count: inviteCount },
      ];
  const segments: Segment<TeamSegment>[] = [...peopleSegments, { value: 'activity', label: t('activity.title') }];
  const requestedSegment = segments.find(({ value }) => value === params.segment)?.value ?? 'members';
  return { segments, requestedSegment };
}
