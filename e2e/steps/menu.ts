import { expect, type Locator } from '@playwright/test';

import type { Category, Product } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';
import type { Restaurant } from '../fixtures/restaurant';

const LIFT_TIMEOUT_MS = 2000;

export const PRODUCT_LIST_ROUTE = '**/workspaces/*/products';
export const AVAILABILITY_ROUTE = '**/products/*/availability';

export function getMenuRow(app: App, productName: string): Locator {
  return app.page.getByRole('link').filter({ hasText: productName });
}

export function getAvailabilitySwitch(app: App, productName: string): Locator {
  return app.page.getByRole('switch', { name: app.t('menu.availability', { product: productName }), exact: true });
}

export async function openMenuTab(app: App): Promise<void> {
  await app.getTab(app.t('common.tabs.menu')).click();
}

export function listCategories({ workspaceId, owner }: Restaurant): Promise<Category[]> {
  return callApi<Category[]>('GET', `/workspaces/${workspaceId}/categories`, { token: owner.token });
}

export function listProducts({ workspaceId, owner }: Restaurant): Promise<Product[]> {
  return callApi<Product[]>('GET', `/workspaces/${workspaceId}/products`, { token: owner.token });
}

export function createCategory({ workspaceId, owner }: Restaurant, nameEn: string, nameAr: string): Promise<Category> {
  const body = { nameEn, nameAr };
  return callApi<Category>('POST', `/workspaces/${workspaceId}/categories`, { token: owner.token, body });
}

export function updateProduct({ owner }: Restaurant, productId: string, body: Partial<Product>): Promise<Product> {
  return callApi<Product>('PATCH', `/products/${productId}`, { token: owner.token, body });
}

/** Presses the handle of the category at `fromIndex` and moves it over the one at `toIndex`, without releasing it. */
export async function dragCategory({ page }: App, fromIndex: number, toIndex: number): Promise<void> {
  const handles = page.getByTestId('drag-handle');
  await handles.nth(fromIndex).hover();
  const target = await handles.nth(toIndex).boundingBox();
  if (!target) throw new Error(`No category is visible at toIndex ${toIndex}`);
  const source = await handles.nth(fromIndex).boundingBox();
  // The list ignores a press until it has measured its rows, and cancels a drag that moves before the row is lifted.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect.poll(() => handles.nth(fromIndex).boundingBox(), { timeout: LIFT_TIMEOUT_MS }).not.toEqual(source);
  }).toPass();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height * 0.7, { steps: 12 });
  await expect.poll(() => handles.nth(toIndex).boundingBox()).not.toEqual(target);
}
