import { expect } from '@playwright/test';

import type { Invite } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import { createRestaurant } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { getRunSettings } from '../harness/run-settings';

describeInEachLanguage(() => {
  test.use({ restaurantOptions: { content: 'minimal' } });

  test('settings and profile', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.owner, path: '/settings' });
    await expect(app.getText(restaurant.owner.email)).toBeVisible();
    await capture('settings');

    await app.getButton(app.t('settings.signOut')).click();
    await capture('settings-sign-out-confirmation');

    await app.getDialogButton(app.t('common.cancel')).click();
    await app.getButton(app.t('settings.profile.edit')).click();
    await capture('settings-profile');
  });

  test('member of two restaurants', async ({ app, restaurant, capture }) => {
    const other = await createRestaurant();
    const invite = await callApi<Invite>('POST', `/workspaces/${other.workspaceId}/invites`, {
      token: other.owner.token,
      body: { email: restaurant.staff.email, role: 'manager', branchIds: [other.branches[0].id] },
    });
    await app.open({ account: restaurant.staff, path: '/settings' });
    await expect(app.getText(app.t('settings.restaurant.invitations'))).toBeVisible();
    await capture('settings-staff');

    await app.getButton(app.t('settings.leave.action')).click();
    await capture('settings-leave-confirmation');

    await callApi('POST', `/invites/${invite.id}/accept`, { token: restaurant.staff.token });
    await app.getDialogButton(app.t('common.cancel')).click();
    await app.getText(app.t('settings.restaurant.switch')).click();
    await capture('settings-switcher');
  });

  test('ownership and deletion', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.owner, path: '/ownership' });
    await app.getText(restaurant.manager.email).click();
    await capture('settings-ownership');

    await app.open({ account: restaurant.owner, path: '/delete-account' });
    await expect(app.getText(restaurant.manager.email)).toBeVisible();
    await capture('settings-delete-account-owner');

    await app.open({ account: restaurant.staff, path: '/delete-account' });
    await app.getButton(app.t('settings.deletion.action')).click();
    await capture('settings-delete-account-confirmation');

    await app.page.goto(`${getRunSettings().apiUrl}/delete-account`);
    await capture('page-delete-account');
  });
});
