import { expect } from '@playwright/test';

import { getWrongPin } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import { exhaustPinAttempts, getPinInput, getSuccessButton, getVerifyPath, openScanner } from '../steps/pickup';

describeInEachLanguage(() => {
  test('PIN', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('ready', 'Omar');
    await app.open({ account: restaurant.staff, path: getVerifyPath(order) });
    await getPinInput(app).fill('481');
    await capture('pickup-pin');

    await getPinInput(app).fill(getWrongPin(order));
    await expect(app.getText(app.t('pickup.mismatch'))).toBeVisible();
    await capture('pickup-wrong-pin');

    await getPinInput(app).fill(order.pickupPin);
    await expect(getSuccessButton(app)).toBeVisible();
    await capture('pickup-success');

    await app.page.reload();
    await expect(app.getText(app.t('pickup.alreadyPickedUp.title'))).toBeVisible();
    await capture('pickup-already-picked-up');
  });

  test('locked', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('ready', 'ريم');
    await app.open({ account: restaurant.staff, path: getVerifyPath(order) });
    await exhaustPinAttempts(app, order);
    await expect(app.getText(app.t('pickup.locked.title'))).toBeVisible();
    await capture('pickup-locked');
  });

  test('scanner', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('ready', 'ريم');
    await app.open({ account: restaurant.staff, path: getVerifyPath(order) });
    await openScanner(app);
    await capture('pickup-scanner');

    await app.getButton(app.t('pickup.torchOn')).click();
    await app.scanQrCode(await restaurant.findOrder('ready', 'Omar'));
    await expect(app.getText(app.t('pickup.mismatch'))).toBeVisible();
    await capture('pickup-wrong-qr-code');

    await app.page.setViewportSize(VIEWPORTS.smallPhone);
    await capture('pickup-scanner-small-phone');
  });

  test('camera denied', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('ready', 'ريم');
    await app.open({ account: restaurant.staff, path: getVerifyPath(order), cameraState: 'denied' });
    await app.getText(app.t('pickup.noCode.question')).click();
    await capture('pickup-camera-denied');
  });

  test('camera failure, then offline', async ({ app, restaurant, capture, context }) => {
    const order = await restaurant.findOrder('ready', 'ريم');
    await app.open({ account: restaurant.staff, path: getVerifyPath(order), cameraState: 'unavailable' });
    await app.getButton(app.t('pickup.scan')).click();
    const toast = app.getText(app.t('pickup.cameraFailed'));
    await expect(toast).toBeVisible();
    await capture('pickup-camera-failed');

    await expect(toast).toBeHidden();
    await context.setOffline(true);
    await expect(app.getText(app.t('pickup.offline'))).toBeVisible();
    await capture('pickup-offline');
  });

  for (const [name, status, customerFirstName, titleKey] of [
    ['not-ready', 'preparing', 'Leila', 'pickup.notReady.title'],
    ['closed', 'no_show', 'Joseph', 'pickup.closed.title'],
  ] as const) {
    test(name, async ({ app, restaurant, capture }) => {
      const order = await restaurant.findOrder(status, customerFirstName);
      await app.open({ account: restaurant.staff, path: getVerifyPath(order) });
      await expect(app.getText(app.t(titleKey))).toBeVisible();
      await capture(`pickup-${name}`);
    });
  }
});
