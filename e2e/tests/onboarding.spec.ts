import { expect, type Page } from '@playwright/test';

import type { Branch, Workspace } from '@/src/api/schema';

import { callApi } from '../fixtures/api-requests';
import { waitForMail } from '../fixtures/mailbox';
import { createAccount, type Account } from '../fixtures/restaurant';
import { test } from '../fixtures/test';
import {
  chooseImage,
  denyPhotoAccess,
  fillBranchDetails,
  fillRestaurantDetails,
  getField,
  getImageButton,
  NOT_AN_IMAGE,
  setWorkspaceStatus,
  submitRestaurant,
  uploadImage,
} from '../steps/onboarding';
import { waitForLiveStream } from '../steps/orders';

async function getWorkspace({ token }: Account): Promise<Workspace> {
  const [workspace] = await callApi<[Workspace]>('GET', '/workspaces', { token });
  return workspace;
}

async function createPng(page: Page, width: number, height: number) {
  const dataUrl = await page.evaluate(
    (size) => Object.assign(document.createElement('canvas'), size).toDataURL('image/png'),
    { width, height },
  );
  return { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from(dataUrl.replace(/^.*,/, ''), 'base64') };
}

function measureImage(page: Page, url: string | null): Promise<number[]> {
  return page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    return [image.naturalWidth, image.naturalHeight];
  }, url);
}

test('acceptance check 2: a new workspace is pending review, and Orders shows the banner', async ({ app }) => {
  const account = await createAccount();
  await app.open({ account });
  await fillRestaurantDetails(app);
  await uploadImage(app, 'logo');

  await submitRestaurant(app);
  await app.getButton('Skip for now').click();

  await expect(app.getText(app.t('orders.banners.pending_review.detail'))).toBeVisible();
  await expect(app.getText('1 of 5 done')).toBeVisible();
  await app.getTab('Settings').click();
  await expect(app.getText('Pending review').last()).toBeVisible();
  expect(await getWorkspace(account)).toMatchObject({
    status: 'pending_review',
    role: 'owner',
    phone: '+97444123456',
    logoUrl: expect.stringMatching(/\.jpg$/),
  });
});

test('a large PNG is stored at 1600 px on its long edge', async ({ app, page }) => {
  const account = await createAccount();
  await app.open({ account });
  await fillRestaurantDetails(app);

  await uploadImage(app, 'banner', await createPng(page, 4000, 2000));
  await submitRestaurant(app);

  expect(await measureImage(page, (await getWorkspace(account)).bannerUrl)).toEqual([1600, 800]);
});

test('a file that is not an image is explained', async ({ app }) => {
  await app.open({ account: await createAccount() });

  await chooseImage(app, 'logo', NOT_AN_IMAGE);

  await expect(app.getText('This photo could not be opened')).toBeVisible();
});

test('a photo can be chosen after access is allowed in the settings', async ({ app }) => {
  await app.open({ account: await createAccount() });
  await denyPhotoAccess(app);
  await getImageButton(app, 'logo', 'choose').click();
  await app.getButton('Open settings').click();

  await uploadImage(app, 'logo');

  await expect(app.getText('Photo access is off')).toBeHidden();
});

test('the first branch is saved with its hours and completes two steps', async ({ app, page }) => {
  const account = await createAccount();
  await app.open({ account });
  await fillRestaurantDetails(app);
  await submitRestaurant(app);
  await fillBranchDetails(app);
  await page.getByRole('radio', { name: '02:00' }).click();

  await app.getButton('Add branch').click();

  await expect(app.getText('2 of 5 done')).toBeVisible();
  const { id } = await getWorkspace(account);
  expect(await callApi<Branch[]>('GET', `/workspaces/${id}/branches`, account)).toMatchObject([
    { nameEn: 'Lusail Marina', area: 'Lusail', hours: { 5: { open: '10:00', close: '02:00' } } },
  ]);
});

test('the owner renames the restaurant', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.owner, path: '/restaurant' });
  await getField(app, 'Name in English').fill('Karak House');

  await app.getButton('Save changes').click();

  await expect(app.getText('Karak House')).toBeVisible();
});

test('suspension shows the banner without a refresh and mails the owner', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.owner });
  await waitForLiveStream(app);

  await setWorkspaceStatus(restaurant.workspaceId, 'suspended');

  await expect(app.getText('Restaurant suspended')).toBeVisible();
  expect((await waitForMail(restaurant.owner.email)).subject).toMatch(/suspended/i);
});

test.describe('a pending workspace', () => {
  test.use({ restaurantOptions: { status: 'pending_review' } });

  test('approval removes the banner without a refresh and mails the owner', async ({ app, restaurant }) => {
    await app.open({ account: restaurant.owner });
    const banner = app.getText(app.t('orders.banners.pending_review.detail'));
    await expect(banner).toBeVisible();
    await waitForLiveStream(app);

    await setWorkspaceStatus(restaurant.workspaceId, 'active');

    await expect(banner).toBeHidden();
    expect((await waitForMail(restaurant.owner.email)).subject).toMatch(/approved/i);
  });
});
