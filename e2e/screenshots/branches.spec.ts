import { expect } from '@playwright/test';

import { callApi } from '../fixtures/api-requests';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { archiveBranch, getBranchLink, getMap, selectSection, setLocationState, updateBranch } from '../steps/branches';
import { getOfflineBar } from '../steps/orders';

const BRANCHES_ROUTE = '**/workspaces/*/branches';
const LONG_NAME = 'Doha Festival City, Ground Floor Food Court by Gate 4 دوحة فستيفال سيتي البوابة';
const EARLY_DAY = { open: '04:00', close: '04:05', breaks: [] };

test.use({ restaurantOptions: { content: 'minimal' } });

describeInEachLanguage(() => {
  test('list', async ({ app, restaurant, apiProxy, capture }) => {
    const [, second, third] = restaurant.branches;
    const hours = { 0: EARLY_DAY, 1: null, 2: null, 3: null, 4: null, 5: null, 6: null };
    await updateBranch(restaurant, second.id, { pickupPaused: true });
    await updateBranch(restaurant, third.id, { hours });
    await app.open({ account: restaurant.owner, path: '/branches' });
    await expect(getBranchLink(app, third.name[app.language])).toBeVisible();
    await capture('branches');

    await updateBranch(restaurant, second.id, { nameEn: LONG_NAME, nameAr: '' });
    for (const nameEn of ['Katara', 'Al Khor', 'Duhail', 'Najma']) {
      const request = { token: restaurant.owner.token, body: { nameEn } };
      await callApi('POST', `/workspaces/${restaurant.workspaceId}/branches`, request);
    }
    await app.page.getByRole('searchbox').fill('Dukhan');
    await capture('branches-no-results');

    await app.page.getByRole('searchbox').clear();
    apiProxy.disconnect();
    await expect(getOfflineBar(app).first()).toBeVisible();
    await capture('branches-offline');
  });

  test('loading, failure and no branches', async ({ app, restaurant, capture }) => {
    await app.page.route(BRANCHES_ROUTE, () => {});
    await app.open({ account: restaurant.owner, path: '/branches' });
    await expect(app.getButton(app.t('branches.add'))).toBeVisible();
    await capture('branches-loading');

    await app.page.route(BRANCHES_ROUTE, (route) => route.fulfill({ status: 500 }));
    await app.page.reload();
    await expect(app.getText(app.t('common.loadFailed'))).toBeVisible();
    await capture('branches-error');

    await app.page.route(BRANCHES_ROUTE, (route) => route.fulfill({ json: [] }));
    await app.getButton(app.t('common.retry')).click();
    await capture('branches-empty');
  });

  test('edit and archive', async ({ app, restaurant, capture }) => {
    await restaurant.placeOrder();
    await app.open({ account: restaurant.owner, path: `/branches/${restaurant.branches[0].id}` });
    await expect(app.getButton(app.t('branches.save'))).toBeVisible();
    await capture('branch-general');

    await selectSection(app, 'hours');
    await capture('branch-hours');

    await selectSection(app, 'general');
    await app.getButton(app.t('branches.archive.label')).click();
    await capture('branch-archive-confirmation');

    await app.getButton(app.t('branches.archive.keep')).click();
    await archiveBranch(app);
    await expect(app.getText(app.t('branches.archive.openOrders.title'))).toBeVisible();
    await capture('branch-archive-refused');
  });

  test('new branch and pin', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.owner, path: '/branches/new?section=location' });
    await expect(getMap(app)).toBeVisible();
    await capture('branch-no-pin');

    await getMap(app).click({ position: { x: 150, y: 70 } });
    await capture('branch-pin');

    for (const state of ['denied', 'unavailable'] as const) {
      await setLocationState(app, state);
      await app.getButton(app.t('branches.pin.locate')).click();
      await capture(`branch-location-${state}`);
    }

    await app.getButton(app.t('branches.add')).click();
    await capture('branch-new-errors');

    await app.getButton(app.t('components.back')).click();
    await capture('branch-discard');
  });

  test('staff', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.staff, path: `/branches/${restaurant.branches[0].id}` });
    await expect(getMap(app)).toBeVisible();
    await capture('branch-read-only');

    await app.open({ account: restaurant.staff, path: `/branches/${restaurant.branches[2].id}` });
    await expect(app.getText(app.t('branches.missing.title'))).toBeVisible();
    await capture('branch-missing');

    await app.open({ account: restaurant.staff, path: '/branches/new' });
    await expect(app.getText(app.t('branches.ownerOnly'))).toBeVisible();
    await capture('branch-new-forbidden');
  });
});
