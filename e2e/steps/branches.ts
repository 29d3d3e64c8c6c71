import type { Locator } from '@playwright/test';

import { STORAGE_KEYS } from '@/dev/services/storage-keys';
import type { BranchFields } from '@/src/api/branches';
import type { Branch } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';
import type { Restaurant } from '../fixtures/restaurant';

export function getBranchLink(app: App, name: string): Locator {
  return app.page.getByRole('link').filter({ hasText: name });
}

export function getMap(app: App): Locator {
  return app.page.getByRole('img', { name: app.t('branches.pin.mapLabel') });
}

export function getPauseSwitch(app: App): Locator {
  return app.page.getByRole('switch', { name: app.t('branches.pause.title') });
}

export async function selectSection(app: App, section: 'general' | 'hours' | 'location'): Promise<void> {
  await app.page.getByRole('radio', { name: app.t(`branches.sections.${section}`), exact: true }).click();
}

export async function saveBranch(app: App): Promise<void> {
  await app.getButton(app.t('branches.save')).click();
  await app.page.waitForURL('**/branches');
}

export async function archiveBranch(app: App): Promise<void> {
  await app.getButton(app.t('branches.archive.label')).click();
  await app.getButton(app.t('branches.archive.confirm')).click();
}

export async function setLocationState(app: App, state: 'denied' | 'unavailable'): Promise<void> {
  await app.page.evaluate(([key, value]) => localStorage.setItem(key, value), [
    STORAGE_KEYS.locationState,
    state,
  ] as const);
}

export function fetchBranch({ owner }: Restaurant, id: string): Promise<Branch> {
  return callApi<Branch>('GET', `/branches/${id}`, { token: owner.token });
}

/** Acts as the owner on another device. */
export function updateBranch({ owner }: Restaurant, id: string, body: Partial<BranchFields>): Promise<Branch> {
  return callApi<Branch>('PATCH', `/branches/${id}`, { token: owner.token, body });
}
