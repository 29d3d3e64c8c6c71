import { expect, type Locator } from '@playwright/test';

import type { MarketplaceOrder } from '@/src/api/schema';

import type { App } from '../fixtures/app';

export function getConfirmPickupButton(app: App): Locator {
  return app.getButton(app.t('pickup.scanFirst.confirm'));
}

/** Scans `order` and waits for the result whose text is `expectedText`. */
export async function scanOrder(app: App, order: MarketplaceOrder, expectedText: string): Promise<void> {
  await expect(app.getText(app.t('pickup.scanHint'))).toBeVisible();
  await app.scanQrCode(order);
  await expect(app.getText(expectedText).first()).toBeVisible();
}

export async function returnToCamera(app: App): Promise<void> {
  await app.getButton(app.t('pickup.scanFirst.scanAnother')).click();
}
