import { expect, type Locator } from '@playwright/test';

import type { MarketplaceOrder } from '@/src/api/schema';
import { formatMoney } from '@/src/lib/money';

import { callApi } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';
import type { Restaurant } from '../fixtures/restaurant';

export const SALES_REPORT_ROUTE = /\/reports\/sales\?/;
export const ORDER_EXPORT_ROUTE = /\/orders\/export\?/;

export function getTakingsButton(app: App, totalQar: string): Locator {
  return app.getButton(app.t('reports.takings', { amount: formatMoney(totalQar) }));
}

export function getSalesFigure(app: App): Locator {
  return app.page.getByRole('group', { name: new RegExp(`^${app.t('reports.sales')},`) });
}

export function getExportButton(app: App): Locator {
  return app.getButton(app.t('reports.export.action'));
}

export function getChart(app: App, title: string): Locator {
  return app.page.getByRole('radiogroup', { name: title });
}

export async function selectPeriod(app: App, period: 'today' | 'week' | 'month' | 'custom'): Promise<void> {
  await app.getTab(app.t(`reports.periods.${period}`)).click();
}

/** Picks `date` as the first day of the custom range. The calendar opens on the month of `currentDate`. */
export async function pickRangeStart(app: App, currentDate: string, date: string): Promise<void> {
  const getMonthIndex = (value: string) => new Date(value).getUTCFullYear() * 12 + new Date(value).getUTCMonth();
  await app.getButton(new RegExp(`^${app.t('reports.from')},`)).click();
  for (let month = getMonthIndex(currentDate); month > getMonthIndex(date); month--) {
    await app.getDialogButton('Previous month').click();
  }
  await app.page.getByRole('dialog').getByLabel(date).click();
  await app.getDialogButton(app.t('common.ok')).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** Verifies the pickup as the staff member on another device. */
export async function pickUpOrder({ staff }: Restaurant, { id, pickupPin }: MarketplaceOrder): Promise<void> {
  await callApi('POST', `/orders/${id}/verify`, { token: staff.token, body: { pin: pickupPin } });
}
