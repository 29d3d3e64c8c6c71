import type { App } from '../fixtures/app';

export async function chooseDelay(app: App, minutes: number): Promise<void> {
  await app.getButton(app.t('delay.action')).click();
  await app.page.getByRole('radio', { name: `+${app.t('common.minutes', { minutes })}` }).click();
}

export async function confirmDelay(app: App, minutes: number): Promise<void> {
  await app.getButton(app.t('delay.confirm', { duration: app.t('common.minutes', { minutes }) })).click();
}
