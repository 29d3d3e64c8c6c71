import { expect, type Locator } from '@playwright/test';

import type { App } from '../fixtures/app';

export function getIntakeControl(app: App, state: 'open' | 'paused' | 'busy'): Locator {
  const label = state === 'busy' ? app.t('intake.busyState') : app.t(`common.branchState.${state}`);
  return app.getButton(app.t('intake.control', { state: label }));
}

/** Requires the open sheet. */
export async function pauseOrders(app: App, minutes: number): Promise<void> {
  await app.getButton(app.t('intake.pause.option', { duration: app.t('common.minutes', { minutes }) })).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}

/** Requires the open sheet. */
export async function addPreparationTime(app: App, minutes: number): Promise<void> {
  await app.getButton(app.t('intake.busy.option', { duration: app.t('common.minutes', { minutes }) })).click();
  await expect(app.page.getByRole('dialog')).toBeHidden();
}
