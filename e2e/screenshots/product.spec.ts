import { expect, type Locator } from '@playwright/test';

import { callApi } from '../fixtures/api-requests';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { getField } from '../steps/onboarding';
import { getOfflineBar } from '../steps/orders';
import { addSizeGroup, deleteMenu, getDisclosure, saveLargestGroups } from '../steps/product';

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

describeInEachLanguage(() => {
  test('saved product', async ({ app, restaurant, apiProxy, capture }) => {
    await app.open({ account: restaurant.owner, path: `/products/${restaurant.products[0].id}` });
    await expect(getField(app, app.t('product.details.price'))).toBeVisible();
    await capture('product-edit');

    await getDisclosure(app, app.t('product.details.title')).click();
    await scrollToTop(getDisclosure(app, app.t('product.details.title')));
    await capture('product-summaries');

    await app.getButton(app.t('product.copy.open')).click();
    await capture('product-copy-group');

    await app.page.getByRole('searchbox', { name: app.t('product.copy.search') }).fill('zzz');
    await capture('product-copy-group-no-result');

    await app.getDialogButton(app.t('components.close')).click();
    await addSizeGroup(app);
    await scrollToTop(getDisclosure(app, app.t('product.groups.required')));
    await capture('product-group');

    await getField(app, app.t('product.groups.max')).fill('3');
    await app.getButton(app.t('product.saveChanges')).click();
    await capture('product-group-error');

    await app.getButton(app.t('product.delete.label')).click();
    await capture('product-delete');

    await app.getButton(app.t('product.delete.keep')).click();
    await app.getButton(app.t('components.back')).click();
    await capture('product-discard');

    await app.getDialogButton(app.t('forms.discard.cancel')).click();
    apiProxy.disconnect();
    await expect(getOfflineBar(app).last()).toBeVisible();
    await capture('product-offline');
  });

  test.describe('small menu', () => {
    test.use({ restaurantOptions: { content: 'minimal' } });

    test('new product', async ({ app, restaurant, capture }) => {
      await deleteMenu(restaurant);
      await app.open({ account: restaurant.owner, path: '/products/new' });
      await expect(getField(app, app.t('product.details.price'))).toBeVisible();
      await capture('product-new');

      await getField(app, app.t('product.details.price')).fill('1.005');
      await app.getButton(app.t('product.save')).click();
      await scrollToTop(getDisclosure(app, app.t('product.details.title')));
      await capture('product-errors');

      await app.getButton(app.t('product.category.addFirst')).click();
      await capture('product-first-category');
    });

    test('limits and deletion on another device', async ({ app, restaurant, capture }) => {
      const path = `/products/${restaurant.products[0].id}`;
      await saveLargestGroups(restaurant, restaurant.products[0].id);
      await app.open({ account: restaurant.owner, path });
      await getDisclosure(app, app.language === 'en' ? 'Layer 20' : 'طبقة 20').click();
      await app.getText(app.t('product.groups.limit', { limit: 20 })).scrollIntoViewIfNeeded();
      await capture('product-limits');

      await callApi('DELETE', path, { token: restaurant.owner.token });
      await expect(app.getButton(app.t('product.saveAsNew'))).toBeVisible();
      await capture('product-deleted-meanwhile');

      await app.open({ account: restaurant.owner, path });
      await expect(app.getText(app.t('product.missing.title'))).toBeVisible();
      await capture('product-missing');
    });

    test('forbidden, duplicate and loading', async ({ app, restaurant, capture }) => {
      const path = `/products/new?duplicateOf=${restaurant.products[0].id}`;
      await app.open({ account: restaurant.staff, path });
      await expect(app.getText(app.t('product.forbidden'))).toBeVisible();
      await capture('product-forbidden');

      await app.open({ account: restaurant.owner, path });
      await expect(getField(app, app.t('product.details.price'))).toBeVisible();
      await capture('product-duplicate');

      await app.page.route('**/workspaces/*/products', () => undefined);
      await app.open({ account: restaurant.owner, path });
      await expect(app.getText(app.t('product.newTitle'))).toBeVisible();
      await capture('product-loading');
    });
  });
});
