import { expect } from '@playwright/test';

import { createAccount } from '../fixtures/restaurant';
import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import {
  chooseImage,
  denyPhotoAccess,
  fillBranchDetails,
  fillRestaurantDetails,
  getField,
  getImageButton,
  NOT_AN_IMAGE,
  submitRestaurant,
  uploadImage,
} from '../steps/onboarding';

describeInEachLanguage(() => {
  test('create workspace', async ({ app, capture, context }) => {
    await app.open({ account: await createAccount() });
    const submitButton = app.getButton(app.t('onboarding.create.submit'));
    await expect(submitButton).toBeVisible();
    await capture('onboarding-create');

    await submitButton.click();
    await expect(app.getText(app.t('forms.name.required'))).toBeVisible();
    await capture('onboarding-create-field-errors');

    await fillRestaurantDetails(app);
    await uploadImage(app, 'logo');
    await uploadImage(app, 'banner');
    await app.page.setViewportSize(VIEWPORTS.smallPhone);
    await app.getButton(app.t('onboarding.create.signOut')).scrollIntoViewIfNeeded();
    await capture('onboarding-create-images-small-phone');

    await context.setOffline(true);
    await capture('onboarding-create-offline');
  });

  test('image failures', async ({ app, capture, page }) => {
    await app.open({ account: await createAccount() });
    const submitButton = app.getButton(app.t('onboarding.create.submit'));
    await page.route('**/media', () => undefined);
    await chooseImage(app, 'logo');
    await chooseImage(app, 'banner', NOT_AN_IMAGE);
    await expect(app.getText(app.t('forms.image.unreadable.title'))).toBeVisible();
    await submitButton.scrollIntoViewIfNeeded();
    await capture('onboarding-image-uploading-and-unreadable');

    await page.route('**/media', (route) => route.abort());
    await page.reload();
    await chooseImage(app, 'logo');
    await expect(app.getText(app.t('forms.image.uploadFailed'))).toBeVisible();
    await denyPhotoAccess(app);
    await getImageButton(app, 'banner', 'choose').click();
    await submitButton.scrollIntoViewIfNeeded();
    await capture('onboarding-image-failed-and-denied');
  });

  test('first branch and checklist', async ({ app, capture, page }) => {
    await app.open({ account: await createAccount() });
    await fillRestaurantDetails(app);
    await submitRestaurant(app);
    await capture('onboarding-branch');

    await app.getButton(app.t('onboarding.branch.skip')).click();
    await expect(app.getText(app.t('onboarding.checklist.title'))).toBeVisible();
    await capture('onboarding-checklist-no-branch');

    await app.getButton(app.t('onboarding.addBranch')).click();
    await fillBranchDetails(app);
    await page.getByRole('radio', { name: '02:00' }).click();
    await app.getText(app.t('onboarding.hours.overnight', { open: '10:00', close: '02:00' })).scrollIntoViewIfNeeded();
    await capture('onboarding-branch-hours');

    await page.getByRole('switch', { name: app.t('onboarding.hours.allDay') }).click();
    await capture('onboarding-branch-all-day');

    await app.getButton(app.t('onboarding.branch.submit')).click();
    await expect(app.getText(app.t('onboarding.checklist.progress', { done: 2, total: 5 }))).toBeVisible();
    await capture('onboarding-checklist');
  });

  test('restaurant profile', async ({ app, capture, restaurant }) => {
    await app.open({ account: restaurant.owner, path: '/restaurant' });
    await expect(getImageButton(app, 'logo', 'change')).toBeVisible();
    await capture('onboarding-restaurant');

    await getField(app, app.t('forms.name.en')).fill('The Old Dhow Harbour Seafood Kitchen and Karak House '.repeat(2));
    await app.getButton(app.t('onboarding.restaurant.save')).click();
    await app.getButton(app.t('components.back')).click();
    await expect(app.getText(app.t('forms.discard.title'))).toBeVisible();
    await capture('onboarding-restaurant-discard');
  });

  test('routes that do not apply', async ({ app, capture, restaurant }) => {
    await app.open({ account: restaurant.manager, path: '/restaurant' });
    await expect(app.getText(app.t('onboarding.restaurant.ownerOnly'))).toBeVisible();
    await capture('onboarding-restaurant-forbidden');

    await app.open({ account: restaurant.owner, path: '/create-workspace' });
    await expect(app.getText(app.t('onboarding.create.alreadyOwner.title'))).toBeVisible();
    await capture('onboarding-create-already-owner');

    await app.open({ account: restaurant.owner, path: '/first-branch' });
    await expect(app.getText(app.t('onboarding.branch.exists.title'))).toBeVisible();
    await capture('onboarding-branch-exists');
  });
});
