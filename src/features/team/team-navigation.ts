import { router } from 'expo-router';

export type TeamSegment = 'members' | 'invites' | 'activity';

export function openInviteForm(): void {
  router.navigate('/team/invite');
}

export function returnToTeam(segment: TeamSegment): void {
  router.dismissTo({ pathname: '/team', params: { segment } });
}
