import type { Locator } from '@playwright/test';

import type { Invite, Membership } from '@/src/api/schema';
import type { AssignableRole } from '@/src/lib/roles';

import { callApi } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';
import type { Account, Restaurant } from '../fixtures/restaurant';

/** Acts as the owner on another device, and assigns the first two branches. */
export function createInvite(restaurant: Restaurant, email: string, role: AssignableRole = 'staff'): Promise<Invite> {
  const body = { email, role, branchIds: restaurant.branches.slice(0, 2).map(({ id }) => id) };
  const { token } = restaurant.owner;
  return callApi<Invite>('POST', `/workspaces/${restaurant.workspaceId}/invites`, { token, body });
}

export async function findMembership({ workspaceId, owner }: Restaurant, account: Account): Promise<Membership> {
  const members = await callApi<Membership[]>('GET', `/workspaces/${workspaceId}/memberships`, { token: owner.token });
  const membership = members.find(({ userId }) => userId === account.id);
  if (!membership) throw new Error(`No membership has userId ${account.id}`);
  return membership;
}

/** Acts as the owner on another device. */
export async function removeMember(restaurant: Restaurant, account: Account): Promise<void> {
  const { id } = await findMembership(restaurant, account);
  await callApi('DELETE', `/memberships/${id}`, { token: restaurant.owner.token });
}

export function getMemberRow(app: App, { email }: Account): Locator {
  return app.page.getByRole('link').filter({ hasText: email });
}

/** Matches by prefix, because the name of the button ends with the invite's address or restaurant. */
export function getInviteAction(app: App, action: string): Locator {
  return app.getButton(new RegExp(`^${action}[,،] `));
}

export function getAccessRemovedDialog(app: App): Locator {
  return app.page.getByRole('dialog').filter({ hasText: app.t('common.accessRemoved.title', { name: '' }).trim() });
}

export async function fillInviteForm(app: App, email: string, role: AssignableRole, branchName: string): Promise<void> {
  await app.page.getByLabel(app.t('team.invite.email'), { exact: true }).fill(email);
  await app.page.getByRole('radio', { name: app.t(`common.roles.${role}`) }).click();
  await app.page.getByRole('checkbox', { name: branchName }).click();
}
