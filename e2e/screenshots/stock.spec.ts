import { expect } from '@playwright/test';

import type { Product } from '@/src/api/schema';
import { localizeName } from '@/src/lib/language';
import { getStockExpiry } from '@/src/lib/stock-duration';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { listProducts } from '../steps/menu';
import {
  addSizeGroup,
  chooseDuration,
  getOptionSwitch,
  openStockSheet,
  rejectAsSoldOut,
  switchOff,
} from '../steps/stock';

describeInEachLanguage(() => {
  test('stock', async ({ app, restaurant, context, capture }) => {
    const [first, second, third, fourth] = (await listProducts(restaurant)) as [Product, Product, Product, Product];
    const { product, regular, large } = await addSizeGroup(restaurant, first.id);
    await switchOff(restaurant, second, getStockExpiry('hour', Date.now()));
    await switchOff(restaurant, third, getStockExpiry('tomorrow', Date.now()));
    await switchOff(restaurant, (await addSizeGroup(restaurant, fourth.id)).large);
    await app.open({ account: restaurant.staff, path: '/menu' });
    await openStockSheet(app, product);
    await capture('stock-sheet');

    await getOptionSwitch(app, large).click();
    await chooseDuration(app, large, 'hour');
    await getOptionSwitch(app, regular).click();
    await expect(app.getText(app.t('stock.optionsOff', { count: 2 }))).toBeVisible();
    await capture('stock-sheet-unorderable');

    await app.getDialogButton(app.t('components.close')).click();
    await capture('stock-menu');

    await openStockSheet(app, third);
    await context.setOffline(true);
    await capture('stock-sheet-offline');
  });

  test('switch off after a rejection', async ({ app, restaurant, capture }) => {
    const { product, large } = await addSizeGroup(restaurant, restaurant.products[0].id);
    const items = [
      { productId: product.id, qty: 1, optionIds: [large.id] },
      { productId: restaurant.products[1].id, qty: 2 },
    ];
    const order = await restaurant.placeOrder({ items });
    await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
    await rejectAsSoldOut(app, order);
    await app.getDialogButton(app.t('stock.afterReject.confirm')).click();
    await capture('stock-after-reject-without-selection');

    await app.page.getByRole('checkbox', { name: localizeName(large, app.language) }).click();
    await capture('stock-after-reject');
  });
});
