import { expect, type Locator } from '@playwright/test';

import type { MarketplaceOrder } from '@/src/api/schema';

import type { App } from '../fixtures/app';
import { getWrongPin } from '../fixtures/restaurant';

export function getVerifyPath({ id }: MarketplaceOrder): string {
  return `/orders/${id}/verify`;
}

export function getPinInput(app: App): Locator {
  return app.page.getByRole('textbox', { name: app.t('pickup.pin') });
}

export function getSuccessButton(app: App): Locator {
  return app.getButton(app.t('pickup.success.done'));
}

export async function openScanner(app: App): Promise<void> {
  await app.getButton(app.t('pickup.scan')).click();
  await expect(app.getText(app.t('pickup.scanHint'))).toBeVisible();
}

/** Enters a wrong PIN five times, and waits for the count of remaining attempts after each of the first four. */
export async function exhaustPinAttempts(app: App, order: MarketplaceOrder): Promise<void> {
  for (const count of [4, 3, 2, 1]) {
    await getPinInput(app).fill(getWrongPin(order));
    await expect(app.getText(app.t('pickup.attemptsRemaining', { count }))).toBeVisible();
  }
  await getPinInput(app).fill(getWrongPin(order));
}
