import type { Invite, Membership, ReceivedInvite, Role } from '@/src/api/schema';

import { buildBranch, buildWorkspace, getInstantInMinutes } from './factories';
import { installFakeRestaurant } from './fake-restaurant';

export function buildMembership(overrides: Partial<Membership> = {}): Membership {
  return {
    id: 'membership-2',
    workspaceId: 'workspace-1',
    userId: 'user-2',
    displayName: 'Maria Santos',
    photoUrl: null,
    email: 'maria@example.com',
    role: 'staff',
    branchIds: ['branch-1'],
    status: 'active',
    canEdit: true,
    createdAt: '2027-01-02T09:00:00.000Z',
    ...overrides,
  };
}

export function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    id: 'invite-1',
    workspaceId: 'workspace-1',
    email: 'sami@example.com',
    role: 'staff',
    branchIds: ['branch-1'],
    canEdit: true,
    createdAt: getInstantInMinutes(-10),
    resendAt: getInstantInMinutes(-9),
    ...overrides,
  };
}

export function buildReceivedInvite(overrides: Partial<ReceivedInvite> = {}): ReceivedInvite {
  return {
    id: 'invite-1',
    workspace: { id: 'workspace-2', nameEn: 'Corniche Grill', nameAr: 'مشويات الكورنيش', logoUrl: null },
    role: 'manager',
    branches: [{ id: 'branch-3', nameEn: 'Katara', nameAr: 'كتارا' }],
    invitedByName: 'Omar Haddad',
    createdAt: getInstantInMinutes(-10),
    ...overrides,
  };
}

interface TeamOptions {
  /** The signed-in user's role. */
  role?: Role;
  /** The members other than the signed-in user. */
  members?: Membership[];
  invites?: Invite[];
}

/** A fake restaurant with two branches that answers the reads of the Team tab from `team`, which a test may change. */
export function installFakeTeam({ role = 'owner', members = [buildMembership()], invites = [] }: TeamOptions = {}) {
  const api = installFakeRestaurant({
    workspaces: [buildWorkspace({ role })],
    branches: [buildBranch(), buildBranch({ id: 'branch-2', nameEn: 'Lusail', nameAr: 'لوسيل' })],
  });
  const { id: userId, displayName, email } = api.data.user;
  const ownMembership = buildMembership({ id: 'membership-1', userId, displayName, email, role, canEdit: false });
  const team = { members, invites };

  api.setRoute('GET /workspaces/workspace-1/memberships', () => [ownMembership, ...team.members]);
  api.setRoute('GET /workspaces/workspace-1/invites', () => team.invites);
  return { ...api, team };
}
