import { expect, type Locator } from '@playwright/test';

import type { Order } from '@/src/api/schema';

import type { App } from '../fixtures/app';

export function getAlarmBanner(app: App, { code }: Order, count = 1): Locator {
  return app.getButton(app.t('alarm.openOrder', { orders: app.t('orders.newCount', { count }), code }));
}

export async function expectAlarmSound(app: App, state: 'playing' | 'stopped'): Promise<void> {
  await expect(app.page.locator('html')).toHaveAttribute('data-alarm-sound', state);
}
