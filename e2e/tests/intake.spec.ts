import { expect } from '@playwright/test';

import { MINUTE_MS } from '@/src/lib/duration';

import { test } from '../fixtures/test';
import { fetchBranch } from '../steps/branches';
import { addPreparationTime, getIntakeControl, pauseOrders } from '../steps/intake';

test('a pause refuses intake', async ({ app, restaurant }) => {
  await app.open({ account: restaurant.manager });
  await getIntakeControl(app, 'open').click();

  await pauseOrders(app, 15);

  await expect(app.getText(/^Paused until .*\d\d:\d\d/)).toBeVisible();
  await expect(restaurant.placeOrder()).rejects.toThrow('branch_paused');
});

test.describe('a paused branch', () => {
  test.use({ restaurantOptions: { branches: 'paused' } });

  test('resuming allows intake again', async ({ app, restaurant }) => {
    await app.open({ account: restaurant.owner });
    await getIntakeControl(app, 'paused').click();

    await app.getButton(app.t('intake.pause.end')).click();

    await expect(getIntakeControl(app, 'open')).toBeVisible();
    expect((await restaurant.placeOrder()).status).toBe('new');
  });
});

test('a busy kitchen moves the pickup time of a new order', async ({ app, restaurant }) => {
  const { prepMinutes } = await fetchBranch(restaurant, restaurant.branches[0].id);
  await app.open({ account: restaurant.manager });
  await getIntakeControl(app, 'open').click();

  await addPreparationTime(app, 20);

  const { pickupAt, createdAt } = await restaurant.placeOrder();
  expect(Math.round((Date.parse(pickupAt) - Date.parse(createdAt)) / MINUTE_MS)).toBe(prepMinutes + 20);
});
