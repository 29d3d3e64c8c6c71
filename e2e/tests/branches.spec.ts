import { expect } from '@playwright/test';

import { test } from '../fixtures/test';
import {
  archiveBranch,
  fetchBranch,
  getBranchLink,
  getMap,
  getPauseSwitch,
  saveBranch,
  selectSection,
  setLocationState,
  updateBranch,
} from '../steps/branches';
import { getOrderCard } from '../steps/orders';

test('the owner creates a branch', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.owner, path: '/branches' });
  await app.getButton('Add branch').click();
  await app.page.getByLabel('Name in English').fill('Porto Arabia');
  await app.page.getByRole('radio', { name: 'The Pearl' }).click();
  await app.page.getByRole('textbox', { name: 'Preparation time' }).fill('٢٥');

  await app.getButton('Add branch').click();

  await expect(getBranchLink(app, 'Porto Arabia')).toContainText(/The Pearl.*25 min/);
});

test('switching every day off closes the branch', async ({ app, restaurant }) => {
  const [branch] = restaurant.branches;
  await app.open({ account: restaurant.owner, path: '/branches' });
  await getBranchLink(app, branch.name.en).filter({ hasText: 'Taking orders' }).click();
  await selectSection(app, 'hours');
  for (const day of Object.values(app.t('hours.weekdays', { returnObjects: true }))) {
    await app.page.getByRole('switch', { name: `Open on ${day}` }).click();
  }

  await saveBranch(app);

  await expect(getBranchLink(app, branch.name.en)).toContainText(/Closed.*No opening time set/);
});

test('a branch that a manager paused refuses new orders', async ({ app, restaurant }) => {
  const [branch] = restaurant.branches;
  await app.open({ account: restaurant.manager, path: `/branches/${branch.id}` });
  await getPauseSwitch(app).click();

  await saveBranch(app);

  await expect(getBranchLink(app, branch.name.en)).toContainText('Paused');
  await expect(restaurant.placeOrder()).rejects.toThrow('branch_paused');
});

test('a save keeps a pause that was set on another device meanwhile', async ({ app, restaurant }) => {
  const [branch] = restaurant.branches;
  await app.open({ account: restaurant.owner, path: `/branches/${branch.id}` });
  await app.page.getByLabel('Name in English').fill('Al Sadd Plaza');
  await updateBranch(restaurant, branch.id, { pickupPaused: true });
  await expect(getPauseSwitch(app)).toBeChecked();

  await saveBranch(app);

  expect(await fetchBranch(restaurant, branch.id)).toMatchObject({ nameEn: 'Al Sadd Plaza', pickupPaused: true });
});

test('archiving is refused with an open order, and the refusal leads to it', async ({ app, restaurant }) => {
  const [, branch] = restaurant.branches;
  const order = await restaurant.placeOrder({ branchId: branch.id });
  await app.open({ account: restaurant.owner, path: `/branches/${branch.id}` });

  await archiveBranch(app);

  await expect(app.getText('This branch still has open orders')).toBeVisible();
  await app.getButton('View orders').click();
  await expect(getOrderCard(app, order)).toBeVisible();
});

test('an archived branch leaves the list', async ({ app, restaurant }) => {
  const [firstBranch, , branch] = restaurant.branches;
  await app.open({ account: restaurant.owner, path: `/branches/${branch.id}` });

  await archiveBranch(app);

  await expect(getBranchLink(app, firstBranch.name.en)).toBeVisible();
  await expect(getBranchLink(app, branch.name.en)).toHaveCount(0);
});

test('with location granted, the pin takes the position of the device', async ({ app, restaurant }) => {
  const [branch] = restaurant.branches;
  await app.open({ account: restaurant.owner, path: `/branches/${branch.id}?section=location` });
  await app.getButton('Use my location').click();
  await expect(app.getText('25.32250, 51.52680')).toBeVisible();

  await saveBranch(app);

  expect(await fetchBranch(restaurant, branch.id)).toMatchObject({ lat: 25.3225, lng: 51.5268 });
});

test('with location denied, the pin is dragged by hand', async ({ app, restaurant }) => {
  const [branch] = restaurant.branches;
  await updateBranch(restaurant, branch.id, { lat: 25.3, lng: 51.5 });
  await app.open({ account: restaurant.owner, path: `/branches/${branch.id}?section=location` });
  await setLocationState(app, 'denied');
  await app.getButton('Use my location').click();
  await expect(app.getText('Location access is off')).toBeVisible();
  await app.page.getByTestId('map-pin').dragTo(getMap(app), { targetPosition: { x: 260, y: 40 } });

  await saveBranch(app);

  const { lat, lng } = await fetchBranch(restaurant, branch.id);
  expect(lat).toBeGreaterThan(25.31);
  expect(lng).toBeGreaterThan(51.51);
});
