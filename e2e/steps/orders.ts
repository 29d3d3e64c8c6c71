import { expect, type Locator } from '@playwright/test';

import type { Order } from '@/src/api/schema';

import type { App } from '../fixtures/app';

export const STATUS_ROUTE = '**/orders/*/status';
export const ORDER_LIST_ROUTE = /\/orders\?/;
/** The app's request timeout of 15 seconds, plus a margin. */
export const TIMEOUT_TOAST_WAIT_MS = 25_000;

export function getOrderCard(app: App, { code }: Order): Locator {
  return app.page.getByRole('link').filter({ hasText: code });
}

export function getOrderAction(app: App, action: string, { code }: Order): Locator {
  return app.getButton(app.t('orders.actionForOrder', { action, code }));
}

export function getAcceptButton(app: App, order: Order): Locator {
  return getOrderAction(app, app.t('orders.advance.accepted'), order);
}

export function getOfflineBar(app: App): Locator {
  return app.page.getByRole('status').filter({ hasText: app.t('components.offline') });
}

export async function selectSegment(app: App, segment: 'new' | 'preparing' | 'ready' | 'done'): Promise<void> {
  await app.getTab(app.t(`orders.segments.${segment}`)).click();
}

export async function openBranchPicker(app: App, currentBranchName: string): Promise<void> {
  await app.getButton(app.t('orders.changeBranch', { branch: currentBranchName })).click();
}

export async function waitForLiveStream(app: App): Promise<void> {
  await expect(app.page.getByRole('status').filter({ hasText: app.t('orders.stream.live') })).toBeVisible();
}

/** The app persists its cache with a delay, so a restart right after a load would find it empty. */
export async function waitForCachedOrder(app: App, order: Order): Promise<void> {
  await expect.poll(() => app.readStorage()).toContain(order.id);
}

/** Runs `change` on the server after the page sends a status write and before the server receives it. */
export async function interceptStatusWrite(app: App, change: () => Promise<unknown>): Promise<void> {
  await app.page.route(STATUS_ROUTE, async (route) => {
    await change();
    await route.continue();
  });
}
