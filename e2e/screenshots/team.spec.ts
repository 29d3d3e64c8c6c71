import { expect } from '@playwright/test';

import { callApi } from '../fixtures/api-requests';
import { createAccount, createRestaurant } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { getOfflineBar, waitForLiveStream } from '../steps/orders';
import {
  createInvite,
  fillInviteForm,
  getAccessRemovedDialog,
  getInviteAction,
  getMemberRow,
  removeMember,
} from '../steps/team';

const MEMBERS_ROUTE = '**/workspaces/*/memberships';
const LONG_NAME = 'Abdulrahman bin Mohammed bin Abdulaziz Al-Mohannadi عبد الرحمن بن محمد المهندي';

test.use({ restaurantOptions: { content: 'minimal' } });

describeInEachLanguage(() => {
  test('members and invites', async ({ app, restaurant, apiProxy, capture }) => {
    await app.open({ account: restaurant.owner, path: '/team' });
    await expect(getMemberRow(app, restaurant.staff)).toBeVisible();
    await app.getTab(app.t('team.segments.invites')).click();
    await capture('team-invites-empty');

    await createInvite(restaurant, 'sami.khalil@example.com', 'manager');
    await createInvite(restaurant, 'front.counter.evening.shift@restaurants.example.com');
    await expect(getInviteAction(app, app.t('team.invites.revoke'))).toHaveCount(2);
    await capture('team-invites');

    await getInviteAction(app, app.t('team.invites.revoke')).first().click();
    await capture('team-revoke-confirmation');

    await app.getDialogButton(app.t('team.invites.keep')).click();
    await app.getTab(app.t('team.segments.members')).click();
    await capture('team-members');

    apiProxy.disconnect();
    await expect(getOfflineBar(app).first()).toBeVisible();
    await capture('team-offline');
  });

  test('invite form', async ({ app, restaurant, capture }) => {
    await createInvite(restaurant, 'sami.khalil@example.com');
    await app.open({ account: restaurant.owner, path: '/team/invite' });
    await app.getButton(app.t('team.invite.send')).click();
    await capture('team-invite-errors');

    await fillInviteForm(app, 'sami.khalil@example.com', 'manager', restaurant.branches[0].name[app.language]);
    await capture('team-invite');

    await app.getButton(app.t('team.invite.send')).click();
    await expect(app.page.getByRole('alert')).toBeVisible();
    await capture('team-invite-duplicate');
  });

  test('member form', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.owner, path: '/team' });
    await getMemberRow(app, restaurant.manager).click();
    await capture('team-member');

    await app.getButton(app.t('team.member.remove')).click();
    await capture('team-member-removal');

    await removeMember(restaurant, restaurant.manager);
    await expect(app.getText(app.t('team.member.missing.title'))).toBeVisible();
    await capture('team-member-removed');

    await removeMember(restaurant, restaurant.staff);
    await app.getButton(app.t('team.member.missing.action')).click();
    await expect(app.getText(app.t('team.ownerOnly.title'))).toBeVisible();
    await capture('team-owner-only');
  });

  test('manager', async ({ app, restaurant, capture }) => {
    await callApi('PATCH', '/me', { token: restaurant.staff.token, body: { displayName: LONG_NAME } });
    await app.open({ account: restaurant.manager, path: '/team' });
    await expect(getMemberRow(app, restaurant.staff)).toBeVisible();
    await capture('team-manager-long-name');

    await app.getButton(app.t('team.invite.title')).click();
    await capture('team-invite-manager');
  });

  test('staff', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.staff });
    await waitForLiveStream(app);
    await app.getTab(app.t('common.tabs.team')).click();
    await expect(app.getText(app.t('team.readOnly'))).toBeVisible();
    await capture('team-staff');

    await removeMember(restaurant, restaurant.staff);
    await expect(getAccessRemovedDialog(app)).toBeVisible();
    await capture('team-access-removed');
  });

  test('no branch', async ({ app, capture }) => {
    const { owner } = await createRestaurant({ branches: 'archived' });
    await app.open({ account: owner, path: '/team/invite' });
    await expect(app.getText(app.t('team.invite.noBranch.title'))).toBeVisible();
    await capture('team-invite-no-branch');
  });

  test('loading and failure', async ({ app, restaurant, capture }) => {
    await app.page.route(MEMBERS_ROUTE, () => {});
    await app.open({ account: restaurant.owner, path: '/team' });
    await expect(app.getTab(app.t('team.segments.members'))).toBeVisible();
    await capture('team-loading');

    await app.page.route(MEMBERS_ROUTE, (route) => route.fulfill({ status: 500 }));
    await app.page.reload();
    await expect(app.getText(app.t('common.loadFailed'))).toBeVisible();
    await capture('team-error');
  });

  test('received invitations', async ({ app, restaurant, capture }) => {
    const invitee = await createAccount();
    const otherRestaurant = await createRestaurant();
    const { token } = otherRestaurant.owner;
    const body = { nameEn: 'Corniche Grill', nameAr: 'مشويات الكورنيش', logoUrl: null };
    await callApi('PATCH', `/workspaces/${otherRestaurant.workspaceId}`, { token, body });
    await createInvite(restaurant, invitee.email, 'manager');
    const otherInvite = await createInvite(otherRestaurant, invitee.email);
    const declineButtons = getInviteAction(app, app.t('team.received.decline'));
    await app.open({ account: invitee });
    await expect(declineButtons).toHaveCount(2);
    await capture('invitations-several');

    await callApi('DELETE', `/invites/${otherInvite.id}`, { token });
    await expect(declineButtons).toHaveCount(1);
    await capture('invitations');

    await declineButtons.click();
    await expect(app.getText(app.t('team.received.empty.title'))).toBeVisible();
    await capture('invitations-last-declined');
  });

  test('invitations of a member', async ({ app, restaurant, capture }) => {
    await createInvite(await createRestaurant(), restaurant.staff.email);
    await app.open({ account: restaurant.staff, path: '/invitations' });
    await expect(getInviteAction(app, app.t('team.received.accept'))).toBeVisible();
    await capture('invitations-from-settings');
  });
});
