import { expect } from '@playwright/test';

import { SECOND_MS } from '@/src/lib/duration';

import { test } from '../fixtures/test';
import { VIEWPORTS } from '../harness/viewports';
import { getAvailabilitySwitch, getMenuRow, openMenuTab } from '../steps/menu';
import { waitForLiveStream } from '../steps/orders';
import {
  addSizeGroup,
  chooseDuration,
  getOptionSwitch,
  openStockSheet,
  orderWithOption,
  rejectAsSoldOut,
  switchOff,
} from '../steps/stock';

test('intake refuses an option that staff switched off, at that branch only', async ({ app, restaurant }) => {
  const { product, large } = await addSizeGroup(restaurant, restaurant.products[0].id);
  await app.open({ account: restaurant.staff, path: '/menu' });
  await openStockSheet(app, product);

  await getOptionSwitch(app, large).click();

  await expect(app.getText('1 option off')).toBeVisible();
  await expect(orderWithOption(restaurant, product, large)).rejects.toThrow('option_unavailable');
  expect(await orderWithOption(restaurant, product, large, restaurant.branches[1].id)).toMatchObject({ status: 'new' });
});

test('a product switched off until tomorrow says so after a restart', async ({ app, restaurant }) => {
  const { product } = await addSizeGroup(restaurant, restaurant.products[0].id);
  await app.open({ account: restaurant.owner, path: '/menu' });
  await openStockSheet(app, product);
  const response = app.page.waitForResponse((candidate) => candidate.request().method() === 'PUT');

  await chooseDuration(app, product, 'tomorrow');
  await response;
  await app.open({ account: restaurant.owner, path: '/menu' });

  await expect(getMenuRow(app, product.nameEn)).toContainText('Back tomorrow');
});

test('a product returns by itself at its expiry, in the app and in intake', async ({ app, restaurant }) => {
  const { product, regular } = await addSizeGroup(restaurant, restaurant.products[0].id);
  await app.open({ account: restaurant.owner });
  await waitForLiveStream(app);
  await openMenuTab(app);
  await expect(getAvailabilitySwitch(app, product.nameEn)).toBeChecked();

  await switchOff(restaurant, product, new Date(Date.now() + 6 * SECOND_MS).toISOString());

  await expect(getMenuRow(app, product.nameEn)).toContainText('Back at');
  await expect(getAvailabilitySwitch(app, product.nameEn)).toBeChecked({ timeout: 15 * SECOND_MS });
  expect(await orderWithOption(restaurant, product, regular)).toMatchObject({ status: 'new' });
});

test('rejecting as sold out and switching the option off refuses the next order', async ({ app, restaurant }) => {
  const { product, large } = await addSizeGroup(restaurant, restaurant.products[0].id);
  const order = await orderWithOption(restaurant, product, large);
  await app.open({ account: restaurant.staff });
  await rejectAsSoldOut(app, order);

  await app.page.getByRole('checkbox', { name: large.nameEn }).click();
  await app.getDialogButton('Switch off').click();

  await expect(app.getText('1 item switched off')).toBeVisible();
  await expect(orderWithOption(restaurant, product, large)).rejects.toThrow('option_unavailable');
});

test('a tablet shows the menu in two columns', async ({ app, restaurant }) => {
  await app.page.setViewportSize(VIEWPORTS.tablet);

  await app.open({ account: restaurant.owner, path: '/menu' });

  const firstBox = await getMenuRow(app, restaurant.products[0].name.en).boundingBox();
  const secondBox = await getMenuRow(app, restaurant.products[1].name.en).boundingBox();
  expect(secondBox?.y).toBe(firstBox?.y);
});
