import { expect } from '@playwright/test';

import { MINUTE_MS } from '@/src/lib/duration';

import { test } from '../fixtures/test';
import { getOrderAction, selectSegment } from '../steps/orders';
import { exhaustPinAttempts, getPinInput, getSuccessButton, getVerifyPath, openScanner } from '../steps/pickup';

test('the right PIN marks the order as picked up', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.staff });
  await selectSegment(app, 'ready');
  await getOrderAction(app, app.t('orders.verify'), order).click();

  await getPinInput(app).pressSequentially(order.pickupPin);

  await expect(getSuccessButton(app)).toBeVisible();
  expect((await restaurant.getOrder(order.id)).status).toBe('picked_up');
});

test('five wrong PINs lock entry for 10 minutes', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.staff, path: getVerifyPath(order) });

  await exhaustPinAttempts(app, order);

  await expect(app.page.getByRole('timer')).toHaveAccessibleName(/ (10:00|0?9:[345]\d)$/);
  await expect(getPinInput(app)).not.toBeEditable();
  const { pinLockedUntil } = await restaurant.getOrder(order.id);
  expect(Math.ceil((Date.parse(String(pinLockedUntil)) - Date.now()) / MINUTE_MS)).toBe(10);
});

test('the QR code works while PIN entry is locked', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.staff, path: getVerifyPath(order) });
  await exhaustPinAttempts(app, order);
  await expect(app.getText(app.t('pickup.locked.title'))).toBeVisible();

  await openScanner(app);
  await app.scanQrCode(order);

  await expect(getSuccessButton(app)).toBeVisible();
});

test('scanning the QR code marks the order as picked up by the scanning user', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.staff, path: getVerifyPath(order) });

  await openScanner(app);
  await app.scanQrCode(order);

  await expect(getSuccessButton(app)).toBeVisible();
  expect(await restaurant.getOrder(order.id)).toMatchObject({ status: 'picked_up', verifiedBy: restaurant.staff.id });
});

test("scanning another order's QR code is refused", async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  const otherOrder = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.staff, path: getVerifyPath(order) });

  await openScanner(app);
  await app.scanQrCode(otherOrder);

  await expect(app.getText('Code does not match this order')).toBeVisible();
  expect((await restaurant.getOrder(otherOrder.id)).status).toBe('ready');
});

test('with the camera denied, the settings hint shows and the PIN works', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.staff, path: getVerifyPath(order), cameraState: 'denied' });
  await expect(app.getButton(app.t('common.openSettings'))).toBeVisible();

  await getPinInput(app).fill(order.pickupPin);

  await expect(getSuccessButton(app)).toBeVisible();
});

test('allowing the camera in the settings restores the scan button', async ({ app, restaurant }) => {
  const order = await restaurant.placeReadyOrder();
  await app.open({ account: restaurant.staff, path: getVerifyPath(order), cameraState: 'denied' });

  await app.getButton(app.t('common.openSettings')).click();

  await expect(app.getButton(app.t('pickup.scan'))).toBeVisible();
});

test('the preview scanner reads a pasted QR payload', async ({ app, restaurant, context }) => {
  const order = await restaurant.placeReadyOrder();
  const payload = JSON.stringify({ orderId: order.id, pickupToken: order.pickupToken });
  await context.grantPermissions(['clipboard-write']);
  await app.open({ account: restaurant.staff, path: getVerifyPath(order) });
  await openScanner(app);

  await app.page.evaluate((text) => navigator.clipboard.writeText(text), payload);
  await app.page.keyboard.press('ControlOrMeta+V');

  await expect(getSuccessButton(app)).toBeVisible();
});
