import type { Locator } from '@playwright/test';

import type { MarketplaceOrder, Order, Product, VariantGroup, VariantOption } from '@/src/api/schema';
import { localizeName } from '@/src/lib/language';
import type { StockDuration } from '@/src/lib/stock-duration';

import { callApi } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';
import type { Restaurant } from '../fixtures/restaurant';
import { getOrderAction } from './orders';

const SIZE_GROUP = {
  nameEn: 'Size',
  nameAr: 'الحجم',
  required: true,
  min: 1,
  max: 1,
  options: [
    { nameEn: 'Regular', nameAr: 'عادي', priceDeltaQar: '0.00' },
    { nameEn: 'Large', nameAr: 'كبير', priceDeltaQar: '5.00' },
  ],
};

/** Replaces the variant groups of the product with one required group of two options. */
export async function addSizeGroup({ owner }: Restaurant, productId: string) {
  const body = { variantGroups: [SIZE_GROUP] };
  const product = await callApi<Product>('PATCH', `/products/${productId}`, { token: owner.token, body });
  const [group] = product.variantGroups as [VariantGroup];
  const [regular, large] = group.options as [VariantOption, VariantOption];
  return { product, regular, large };
}

/** Acts as the owner on another device, at the first branch. */
export function switchOff(
  { owner, branches }: Restaurant,
  item: Product | VariantOption,
  unavailableUntil?: string,
): Promise<Product> {
  const path = `/${'variantGroups' in item ? 'products' : 'variant-options'}/${item.id}/availability`;
  const body = { branchId: branches[0].id, available: false, unavailableUntil };
  return callApi<Product>('PUT', path, { token: owner.token, body });
}

export function orderWithOption(
  restaurant: Restaurant,
  product: Product,
  option: VariantOption,
  branchId = restaurant.branches[0].id,
): Promise<MarketplaceOrder> {
  return restaurant.placeOrder({ branchId, items: [{ productId: product.id, qty: 1, optionIds: [option.id] }] });
}

export async function openStockSheet(app: App, product: Product): Promise<void> {
  await app.getButton(app.t('stock.openFor', { product: localizeName(product, app.language) })).click();
}

export function getOptionSwitch(app: App, option: VariantOption): Locator {
  return app.page.getByRole('dialog').getByRole('switch', { name: localizeName(option, app.language) });
}

export async function chooseDuration(app: App, item: Product | VariantOption, duration: StockDuration): Promise<void> {
  await app.page
    .getByRole('radiogroup', { name: app.t('stock.durationFor', { name: localizeName(item, app.language) }) })
    .getByRole('radio', { name: app.t(`stock.durations.${duration}`) })
    .click();
}

export async function rejectAsSoldOut(app: App, order: Order): Promise<void> {
  await getOrderAction(app, app.t('orders.reject.action'), order).click();
  await app.getText(app.t('orders.reject.presets.soldOut')).click();
  await app.getDialogButton(app.t('orders.reject.confirm')).click();
}
