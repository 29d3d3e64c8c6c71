import { expect } from '@playwright/test';

import { App } from '../fixtures/app';
import { test } from '../fixtures/test';
import { getRunSettings } from '../harness/run-settings';
import {
  createCategory,
  dragCategory,
  getAvailabilitySwitch,
  getMenuRow,
  listCategories,
  listProducts,
  openMenuTab,
  updateProduct,
} from '../steps/menu';
import { getAcceptButton, getOfflineBar, openBranchPicker, waitForLiveStream } from '../steps/orders';

test('accepting the daily limit shows Sold out at that branch only', async ({ app, restaurant }) => {
  const [product] = restaurant.products;
  const [firstBranch, secondBranch] = restaurant.branches;
  await updateProduct(restaurant, product.id, { dailyLimit: 2 });
  const order = await restaurant.placeOrder({ items: [{ productId: product.id, qty: 2 }] });
  await app.open({ account: restaurant.owner, path: '/menu' });
  await expect(getMenuRow(app, product.name.en)).toContainText('2 left');

  await app.getTab('Orders').click();
  await getAcceptButton(app, order).click();
  await openMenuTab(app);

  await expect(getMenuRow(app, product.name.en)).toContainText('Sold out');
  await openBranchPicker(app, firstBranch.name.en);
  await app.page.getByRole('dialog').getByText(secondBranch.name.en).click();
  await expect(getMenuRow(app, product.name.en)).toContainText('2 left');
});

test('staff have working switches and no add or edit control', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.staff });
  await openMenuTab(app);

  await getAvailabilitySwitch(app, 'Karak tea').click();

  await expect
    .poll(async () => (await listProducts(restaurant)).find(({ nameEn }) => nameEn === 'Karak tea')?.availableBranchIds)
    .not.toContain(restaurant.branches[0].id);
  await expect(getAvailabilitySwitch(app, 'Karak tea')).not.toBeChecked();
  await expect(app.getButton(/Add product|Add category|Categories/)).toHaveCount(0);
  await expect(getMenuRow(app, 'Karak tea')).toHaveCount(0);
});

test('switching to Arabic mirrors the menu and shows the Arabic product names', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.owner, path: '/settings' });
  const reload = app.page.waitForEvent('load');

  await app.getText('العربية').click();
  await reload;
  await app.getTab('القائمة').click();

  const rowBox = await getMenuRow(app, 'شاورما دجاج').boundingBox();
  const switchBox = await app.page.getByRole('switch', { name: 'شاورما دجاج' }).boundingBox();
  expect(Number(switchBox?.x)).toBeLessThan(Number(rowBox?.x));
});

test('a switch changed on a second device changes without a refresh', async ({ app, restaurant, browser }) => {
  await app.open({ account: restaurant.owner });
  await waitForLiveStream(app);
  await openMenuTab(app);
  await expect(getAvailabilitySwitch(app, 'Karak tea')).toBeChecked();
  const secondDevice = new App(await browser.newPage(), 'en', getRunSettings().apiUrl);
  await secondDevice.open({ account: restaurant.staff, path: '/menu' });

  await getAvailabilitySwitch(secondDevice, 'Karak tea').click();

  await expect(getAvailabilitySwitch(app, 'Karak tea')).not.toBeChecked();
  await secondDevice.page.close();
});

test('dragging a category saves the new order', async ({ app, restaurant }) => {
  await createCategory(restaurant, 'Drinks', 'المشروبات');
  await app.open({ account: restaurant.manager, path: '/categories' });

  await dragCategory(app, 0, 1);
  await app.page.mouse.up();

  await expect
    .poll(async () => (await listCategories(restaurant)).map(({ nameEn }) => nameEn))
    .toEqual(['Drinks', 'Favourites']);
});

test('a start without a connection shows the cached menu', async ({ app, restaurant, apiProxy }) => {
  await app.open({ account: restaurant.staff, path: '/menu' });
  await expect.poll(() => app.readStorage()).toMatch(/Karak tea.*Favourites|Favourites.*Karak tea/);
  await expect.poll(() => app.readStorage()).toContain(restaurant.branches[0].name.en);
  apiProxy.disconnect();

  await app.page.reload();

  await expect(getOfflineBar(app).first()).toBeVisible();
  await expect(getAvailabilitySwitch(app, 'Karak tea')).toBeDisabled();
});
