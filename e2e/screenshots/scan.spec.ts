import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createRestaurant } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { getConfirmPickupButton, returnToCamera, scanOrder } from '../steps/scan';

describeInEachLanguage(() => {
  test('handover', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('ready', 'Omar');
    await app.open({ account: restaurant.staff, path: '/scan' });
    await expect(app.getText(app.t('pickup.scanHint'))).toBeVisible();
    await capture('scan-camera');

    await scanOrder(app, { ...order, pickupToken: 'wrong-token' }, order.code);
    await capture('scan-order');

    await getConfirmPickupButton(app).click();
    await expect(app.getText(app.t('pickup.mismatch'))).toBeVisible();
    await capture('scan-wrong-token');

    await returnToCamera(app);
    await scanOrder(app, order, order.code);
    await getConfirmPickupButton(app).click();
    await expect(app.getText(app.t('pickup.scanHint'))).toBeVisible();
    await capture('scan-picked-up');

    await app.page.reload();
    await scanOrder(app, order, app.t('pickup.alreadyPickedUp.title'));
    await capture('scan-already-picked-up');
  });

  test('refusals', async ({ app, restaurant, capture, context }) => {
    const order = await restaurant.findOrder('preparing', 'Leila');
    const [, assignedBranch, unassignedBranch] = restaurant.branches;
    const refusals = [
      ['not-ready', order, 'pickup.notReady.title'],
      ['closed', await restaurant.findOrder('no_show', 'Joseph'), 'pickup.closed.title'],
      [
        'other-branch',
        await restaurant.placeOrder({ branchId: assignedBranch.id }),
        'pickup.scanFirst.otherBranch.title',
      ],
      [
        'unassigned-branch',
        await restaurant.placeOrder({ branchId: unassignedBranch.id }),
        'pickup.scanFirst.otherBranch.title',
      ],
      ['other-restaurant', { ...order, id: randomUUID() }, 'pickup.scanFirst.otherRestaurant.title'],
    ] as const;
    await app.open({ account: restaurant.manager, path: '/scan' });
    for (const [name, refusedOrder, titleKey] of refusals) {
      await scanOrder(app, refusedOrder, app.t(titleKey));
      await capture(`scan-${name}`);
      await returnToCamera(app);
    }

    await scanOrder(app, { ...order, id: 'unrelated' }, app.t('pickup.scanFirst.unrelated.title'));
    await capture('scan-unrelated');

    await context.setOffline(true);
    await expect(app.getText(app.t('pickup.scanFirst.offline'))).toBeVisible();
    await capture('scan-offline');
  });

  test('no camera', async ({ app, restaurant, capture }) => {
    await app.open({ account: restaurant.staff, path: '/scan', cameraState: 'unavailable' });
    await expect(app.getText(app.t('pickup.scanFirst.cameraFailed.title'))).toBeVisible();
    await capture('scan-camera-failed');

    await app.open({ account: restaurant.staff, path: '/scan', cameraState: 'denied' });
    await expect(app.getText(app.t('pickup.cameraDenied.title'))).toBeVisible();
    await capture('scan-camera-denied');

    await app.getButton(app.t('pickup.scanFirst.enterPin')).click();
    await capture('scan-choose-order');
  });

  test('first camera refusal without a ready order', async ({ app, capture }) => {
    const { staff } = await createRestaurant({ content: 'minimal' });
    await app.open({ account: staff, path: '/scan', cameraState: 'dismissed' });
    await expect(app.getButton(app.t('pickup.scanFirst.allowCamera'))).toBeVisible();
    await capture('scan-camera-needed');

    await app.getButton(app.t('pickup.scanFirst.enterPin')).click();
    await expect(app.getText(app.t('pickup.scanFirst.noReadyOrders'))).toBeVisible();
    await capture('scan-no-ready-order');
  });
});
