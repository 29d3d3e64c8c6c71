import path from 'node:path';

import { expect, type FileChooser, type Locator } from '@playwright/test';

import { ROOT_DIRECTORY, SERVER_ENVIRONMENT } from '@/dev/runner/server-environment';
import { STORAGE_KEYS } from '@/dev/services/storage-keys';
import type { WorkspaceStatus } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import type { App } from '../fixtures/app';

type ImageName = 'logo' | 'banner';
type ChosenFile = Parameters<FileChooser['setFiles']>[0];

export const NOT_AN_IMAGE = { name: 'menu.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not an image') };

export function getField(app: App, label: string): Locator {
  return app.page.getByRole('textbox', { name: label, exact: true });
}

export function getImageButton(app: App, name: ImageName, action: 'choose' | 'change' | 'uploading'): Locator {
  const label = app.t(`onboarding.restaurant.${name}`);
  return app.getButton(app.t('forms.image.actionLabel', { action: app.t(`forms.image.${action}`), label }));
}

export async function chooseImage(app: App, name: ImageName, file?: ChosenFile): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await getImageButton(app, name, 'choose').click();
  await (await fileChooser).setFiles(file ?? path.join(ROOT_DIRECTORY, `dev/server/demo/images/${name}.jpg`));
}

export async function uploadImage(app: App, name: ImageName, file?: ChosenFile): Promise<void> {
  await chooseImage(app, name, file);
  await expect(getImageButton(app, name, 'change')).toBeVisible();
}

export function denyPhotoAccess(app: App): Promise<void> {
  return app.page.evaluate((key) => localStorage.setItem(key, 'denied'), STORAGE_KEYS.photoAccess);
}

export async function fillRestaurantDetails(app: App): Promise<void> {
  await getField(app, app.t('forms.name.en')).fill('Karak House');
  await getField(app, app.t('forms.name.ar')).fill('بيت الكرك');
  await getField(app, app.t('onboarding.restaurant.phone')).fill('4412 3456');
}

export async function submitRestaurant(app: App): Promise<void> {
  await app.getButton(app.t('onboarding.create.submit')).click();
  await expect(app.getButton(app.t('onboarding.branch.submit'))).toBeVisible();
}

export async function fillBranchDetails(app: App): Promise<void> {
  await getField(app, app.t('forms.name.en')).fill('Lusail Marina');
  await getField(app, app.t('forms.name.ar')).fill('مارينا لوسيل');
  await getField(app, app.t('forms.branch.area')).fill('lus');
  await app.page.getByRole('radio', { name: /^(Lusail|لوسيل)$/ }).click();
  await getField(app, app.t('forms.branch.address')).fill('Zone 69, Street 305, Building 12');
}

/** Acts as the marketplace operator. */
export function setWorkspaceStatus(workspaceId: string, status: WorkspaceStatus): Promise<void> {
  const token = SERVER_ENVIRONMENT.MARKETPLACE_API_KEY;
  return callApi('PUT', `/marketplace/workspaces/${workspaceId}/status`, { token, body: { status } });
}
