import { expect, type Locator } from '@playwright/test';

import type { Branch } from '@/src/api/schema';
import type { Weekday } from '@/src/features/branches/hours/hours-rules';

import { callApi } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';
import type { Restaurant } from '../fixtures/restaurant';

/** Opens the first branch as the owner. */
export async function openHoursEditor(app: App, { owner, branches }: Restaurant): Promise<void> {
  await app.open({ account: owner, path: `/branches/${branches[0].id}` });
  await app.page.getByRole('radio', { name: app.t('branches.sections.hours') }).click();
}

/** A day, a period or a field, whose name continues with its value. */
export function getLabelledButton(app: App, label: string): Locator {
  return app.getButton(new RegExp(`^${label},`));
}

export function getDayRow(app: App, day: Weekday): Locator {
  return getLabelledButton(app, app.t(`hours.weekdays.${day}`));
}

export function getDaySwitch(app: App, day: Weekday): Locator {
  return app.page.getByRole('switch', { name: app.t('hours.openOnDay', { day: app.t(`hours.weekdays.${day}`) }) });
}

async function pickOptions(app: App, fieldLabel: string, optionNames: string[]): Promise<void> {
  await getLabelledButton(app, fieldLabel).click();
  for (const name of optionNames) await app.page.getByRole('radio', { name }).click();
  await app.getDialogButton(app.t('common.ok')).click();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
}

export function pickTime(app: App, fieldLabel: string, time: string): Promise<void> {
  return pickOptions(app, fieldLabel, [`Hour ${time.slice(0, 2)}`, `Minute ${time.slice(3)}`]);
}

/** `date` must be in the month on which the picker opens. */
export function pickDate(app: App, fieldLabel: string, date: string): Promise<void> {
  return pickOptions(app, fieldLabel, [date]);
}

/** Saves the form, and resolves to the first branch as the API returns it afterwards. */
export async function saveAndReadBranch(app: App, { owner, workspaceId, branches }: Restaurant): Promise<Branch> {
  await app.getButton(app.t('branches.save')).click();
  await expect(app.getText(app.t('branches.saved')).first()).toBeVisible();
  const savedBranches = await callApi<Branch[]>('GET', `/workspaces/${workspaceId}/branches`, { token: owner.token });
  return savedBranches.find(({ id }) => id === branches[0].id)!;
}

/** Changes the first branch as the owner on another device. */
export function setSchedule(restaurant: Restaurant, body: Pick<Branch, 'hours' | 'hoursOverrides'>): Promise<void> {
  return callApi('PATCH', `/branches/${restaurant.branches[0].id}`, { token: restaurant.owner.token, body });
}
