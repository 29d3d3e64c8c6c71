import type { Locator } from '@playwright/test';

import type { Product } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';
import type { Restaurant } from '../fixtures/restaurant';
import { getField } from './onboarding';

export function fetchProducts({ workspaceId, owner }: Restaurant): Promise<Product[]> {
  return callApi<Product[]>('GET', `/workspaces/${workspaceId}/products`, { token: owner.token });
}

/** Matches by substring, because the name of a card or group header includes its summary. */
export function getDisclosure(app: App, title: string): Locator {
  return app.page.locator('[aria-expanded]').filter({ hasText: title }).last();
}

/** Adds a required group with two options. */
export async function addSizeGroup(app: App): Promise<void> {
  await app.getButton(app.t('product.groups.add')).click();
  await getField(app, app.t('product.groups.name.en')).fill('Size');
  await getField(app, app.t('product.groups.name.ar')).fill('الحجم');
  await app.getTab(app.t('product.groups.required')).click();
  await getField(app, app.t('product.options.name.en', { number: 1 })).fill('Regular');
  await getField(app, app.t('product.options.name.ar', { number: 1 })).fill('عادي');
  await app.getButton(app.t('product.options.add')).click();
  await getField(app, app.t('product.options.name.en', { number: 2 })).fill('Large');
  await getField(app, app.t('product.options.name.ar', { number: 2 })).fill('كبير');
  await getField(app, app.t('product.options.priceLabel', { number: 2 })).fill('12.50');
}

/** Acts as the owner on another device. */
export async function deleteMenu(restaurant: Restaurant): Promise<void> {
  const { token } = restaurant.owner;
  const products = await fetchProducts(restaurant);
  for (const { id } of products) await callApi('DELETE', `/products/${id}`, { token });
  for (const id of new Set(products.map(({ categoryId }) => categoryId))) {
    await callApi('DELETE', `/categories/${id}`, { token });
  }
}

/** Gives the product 20 groups of 100 options. */
export function saveLargestGroups({ owner }: Restaurant, productId: string): Promise<void> {
  const options = Array.from({ length: 100 }, (_, index) => ({
    nameEn: `Topping ${index + 1}`,
    nameAr: `إضافة ${index + 1}`,
    priceDeltaQar: `${index % 4}.00`,
  }));
  const variantGroups = Array.from({ length: 20 }, (_, index) => ({
    nameEn: `Layer ${index + 1}`,
    nameAr: `طبقة ${index + 1}`,
    required: false,
    min: 0,
    max: 5,
    options,
  }));
  return callApi('PATCH', `/products/${productId}`, { token: owner.token, body: { variantGroups } });
}
