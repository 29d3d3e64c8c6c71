import { expect } from '@playwright/test';

import { callApi } from '../fixtures/api-requests';
import { createRestaurant } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import {
  AVAILABILITY_ROUTE,
  createCategory,
  dragCategory,
  listCategories,
  listProducts,
  PRODUCT_LIST_ROUTE,
  updateProduct,
} from '../steps/menu';
import { getOfflineBar, openBranchPicker } from '../steps/orders';

const LONG_NAMES = {
  nameEn: 'Slow-cooked lamb shoulder with saffron rice, roasted nuts and daqoos for four',
  nameAr: 'كتف غنم مطهو ببطء مع أرز الزعفران والمكسرات المحمصة وصلصة الدقوس Family size',
};

describeInEachLanguage(() => {
  test('menu', async ({ app, restaurant, apiProxy, capture }) => {
    const [category] = await listCategories(restaurant);
    const products = (await listProducts(restaurant)).filter(({ categoryId }) => categoryId === category?.id);
    const changes = [{ dailyLimit: 80 }, { dailyLimit: 0 }, { dailyLimit: 9 }, { availableBranchIds: [] }];
    for (const [index, { id }] of products.slice(0, changes.length).entries()) {
      await updateProduct(restaurant, id, { ...changes[index] });
    }
    await app.open({ account: restaurant.owner, path: '/menu' });
    await expect(app.page.getByRole('switch').first()).toBeVisible();
    await capture('menu');

    await openBranchPicker(app, restaurant.branches[0].name[app.language]);
    await capture('menu-branch-picker');

    await app.getDialogButton(app.t('components.close')).click();
    await app.page.getByRole('searchbox').fill(app.language === 'ar' ? 'دجاج' : 'chicken');
    await capture('menu-search');

    await app.page.getByRole('searchbox').fill('sushi');
    await capture('menu-no-results');

    await app.getButton(app.t('menu.noResults.showAll')).click();
    await app.page.route(AVAILABILITY_ROUTE, (route) => route.fulfill({ status: 500 }));
    await app.page.getByRole('switch').first().click();
    await expect(app.page.getByRole('alert')).toBeVisible();
    await capture('menu-switch-rollback');

    apiProxy.disconnect();
    await app.page.reload();
    await expect(getOfflineBar(app).first()).toBeVisible();
    await capture('menu-offline');
  });

  test('categories', async ({ app, restaurant, capture }) => {
    await createCategory(restaurant, 'Ramadan specials', 'أطباق رمضان');
    await app.open({ account: restaurant.owner, path: '/categories' });
    const deleteButtons = app.getButton(new RegExp(`^${app.t('menu.categories.delete')} `));
    await expect(deleteButtons.first()).toBeVisible();
    await capture('categories');

    await dragCategory(app, 0, 1);
    await capture('categories-dragging');

    await app.page.mouse.up();
    await deleteButtons.first().click();
    await capture('categories-delete-refused');

    await app.getDialogButton(app.t('common.ok')).click();
    await deleteButtons.last().click();
    await capture('categories-delete');

    await app.getDialogButton(app.t('menu.categories.keep')).click();
    await app.getButton(app.t('menu.addCategory')).click();
    await app.getDialogButton(app.t('menu.categories.save')).click();
    await capture('categories-add-error');

    await app.page.getByLabel(app.t('forms.name.en')).fill('Salads');
    await app.getDialogButton(app.t('components.close')).click();
    await capture('categories-discard');
  });

  test('staff, long names and an empty category', async ({ app, capture }) => {
    const restaurant = await createRestaurant();
    await createCategory(restaurant, 'Desserts', 'الحلويات');
    await updateProduct(restaurant, restaurant.products[0].id, {
      ...LONG_NAMES,
      dailyLimit: 0,
      availableBranchIds: [],
    });
    await app.open({ account: restaurant.staff, path: '/menu' });
    await expect(app.page.getByRole('switch').first()).toBeVisible();
    await capture('menu-staff');

    await app.open({ account: restaurant.staff, path: '/categories' });
    await expect(app.getText(app.t('common.forbidden.title'))).toBeVisible();
    await capture('categories-forbidden');

    await app.page.setViewportSize(VIEWPORTS.smallPhone);
    await app.open({ account: restaurant.owner, path: '/menu' });
    await expect(app.page.getByRole('switch').first()).toBeVisible();
    await capture('menu-small-phone');
  });

  test('loading, failed, without a branch and empty', async ({ app, capture }) => {
    const restaurant = await createRestaurant({ branches: 'archived' });
    const { token } = restaurant.owner;
    await app.page.route(PRODUCT_LIST_ROUTE, () => {});
    await app.open({ account: restaurant.owner, path: '/menu' });
    await expect(app.getButton(app.t('menu.addProduct'))).toBeVisible();
    await capture('menu-loading');

    await app.page.route(PRODUCT_LIST_ROUTE, (route) => route.fulfill({ status: 500 }));
    await app.page.reload();
    await expect(app.getText(app.t('common.loadFailed'))).toBeVisible();
    await capture('menu-error');

    await app.page.unroute(PRODUCT_LIST_ROUTE);
    await app.getButton(app.t('common.retry')).click();
    await expect(app.getText(app.t('menu.noBranch'))).toBeVisible();
    await capture('menu-no-branch');

    for (const { id } of restaurant.products) await callApi('DELETE', `/products/${id}`, { token });
    for (const { id } of await listCategories(restaurant)) await callApi('DELETE', `/categories/${id}`, { token });
    await expect(app.getText(app.t('menu.empty.title'))).toBeVisible();
    await capture('menu-empty');
  });
});
