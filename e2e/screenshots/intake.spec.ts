import { expect } from '@playwright/test';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { getBranchLink } from '../steps/branches';
import { addPreparationTime, getIntakeControl, pauseOrders } from '../steps/intake';

describeInEachLanguage(() => {
  test('busy, then paused', async ({ app, restaurant, capture, context }) => {
    await app.open({ account: restaurant.manager });
    await getIntakeControl(app, 'open').click();
    await capture('intake-sheet');

    await addPreparationTime(app, 20);
    await capture('intake-busy');

    await app.getTab(app.t('common.tabs.branches')).click();
    await expect(getBranchLink(app, app.t('intake.busyState'))).toBeVisible();
    await capture('intake-branches');

    await app.getTab(app.t('common.tabs.orders')).click();
    await getIntakeControl(app, 'busy').click();
    await pauseOrders(app, 30);
    await capture('intake-paused');

    await getIntakeControl(app, 'paused').click();
    await capture('intake-sheet-active');

    await context.setOffline(true);
    await expect(app.getText(app.t('intake.offline'))).toBeVisible();
    await capture('intake-sheet-offline');
  });
});
