import { expect } from '@playwright/test';

import logins from '@/dev/logins.json';
import type { Workspace } from '@/src/api/schema';
import { isolateText } from '@/src/lib/bidi';

import { callApi, sendRequest } from '../fixtures/api-requests';
import { waitForMail } from '../fixtures/mailbox';
import { createAccount } from '../fixtures/restaurant';
import { test } from '../fixtures/test';
import { signIn } from '../steps/auth';
import { getOrderCard, openBranchPicker, waitForCachedOrder, waitForLiveStream } from '../steps/orders';
import {
  createInvite,
  fillInviteForm,
  getAccessRemovedDialog,
  getInviteAction,
  getMemberRow,
  removeMember,
} from '../steps/team';

test('an invited manager signs in, accepts, and sees only the assigned branches', async ({ app, restaurant }) => {
  const [otherBranch, secondBranch, thirdBranch] = restaurant.branches;
  const invitee = await createAccount();
  const assignedOrder = await restaurant.placeOrder({ branchId: secondBranch.id });
  const otherOrder = await restaurant.placeOrder({ branchId: otherBranch.id });
  await app.open({ account: restaurant.owner, path: '/team' });
  await app.getButton('Invite a member').click();
  await fillInviteForm(app, invitee.email, 'manager', secondBranch.name.en);
  await app.page.getByRole('checkbox', { name: thirdBranch.name.en }).click();
  await app.getButton('Send invitation').click();
  await expect(getInviteAction(app, 'Revoke')).toBeVisible();
  const mail = await waitForMail(invitee.email, '/invitations');
  expect(mail.text).toContain('Noora Al-Kuwari');
  await app.page.goto(mail.links[0]!);
  await expect(app.page.locator('a[href="tafaddal-partner://invitations"]').first()).toBeVisible();

  await app.open({ path: '/sign-in' });
  await signIn(app, invitee.email, logins.password);
  await getInviteAction(app, 'Accept').click();

  await waitForCachedOrder(app, assignedOrder);
  await openBranchPicker(app, secondBranch.name.en);
  await expect(app.page.getByRole('dialog').getByRole('radio')).toContainText([
    'All my branches',
    secondBranch.name.en,
    thirdBranch.name.en,
  ]);
  await expect(app.page.getByRole('dialog').getByRole('radio')).toHaveCount(3);
  expect(await app.readStorage()).not.toContain(otherOrder.id);
});

test('a member who is removed on another device loses the orders and is told why', async ({ app, restaurant }) => {
  const { workspaceId, staff } = restaurant;
  const { nameEn } = await callApi<Workspace>('GET', `/workspaces/${workspaceId}`, { token: staff.token });
  const earlierOrder = await restaurant.placeOrder();
  await app.open({ account: staff });
  await waitForLiveStream(app);
  await waitForCachedOrder(app, earlierOrder);

  await removeMember(restaurant, staff);
  const laterOrder = await restaurant.placeOrder();

  await expect(getAccessRemovedDialog(app)).toContainText(
    app.t('common.accessRemoved.title', { name: isolateText(nameEn) }),
  );
  const deletedIds = [earlierOrder.id, laterOrder.id, restaurant.branches[0].id];
  await expect.poll(() => app.readStorage()).not.toMatch(new RegExp(deletedIds.join('|')));
  await expect(getOrderCard(app, earlierOrder)).toHaveCount(0);
  await expect(getOrderCard(app, laterOrder)).toHaveCount(0);
  expect((await sendRequest('GET', `/orders/${laterOrder.id}`, { token: staff.token })).status).toBe(404);
});

test("an accepted invite appears in the owner's list without a refresh", async ({ app, restaurant }) => {
  const invitee = await createAccount();
  const invite = await createInvite(restaurant, invitee.email);
  await app.open({ account: restaurant.owner });
  await waitForLiveStream(app);
  await app.getTab('Team').click();
  await expect(app.getTab('Invites, 1')).toBeVisible();

  await callApi('POST', `/invites/${invite.id}/accept`, { token: invitee.token });

  await expect(getMemberRow(app, invitee)).toBeVisible();
  await expect(app.getTab('Invites, 0')).toBeVisible();
});

test('the owner promotes a staff member', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.owner, path: '/team' });
  await getMemberRow(app, restaurant.staff).click();

  await app.page.getByRole('radio', { name: 'Manager' }).click();
  await app.getButton('Save changes').click();

  await expect(getMemberRow(app, restaurant.staff)).toContainText('Manager');
});

test('a manager removes a staff member', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.manager, path: '/team' });
  await getMemberRow(app, restaurant.staff).click();

  await app.getButton('Remove from team').click();
  await app.getButton('Remove').click();

  await expect(app.getTab('Members, 2')).toBeVisible();
});
