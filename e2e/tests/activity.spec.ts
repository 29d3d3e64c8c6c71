import { expect } from '@playwright/test';

import { callApi } from '../fixtures/api-requests';
import { test } from '../fixtures/test';
import { getActivityRows } from '../steps/activity';
import { updateProduct } from '../steps/menu';

test("a manager sees the owner's changes arrive, except those at another branch", async ({ app, restaurant }) => {
  const [ownBranch, , otherBranch] = restaurant.branches;
  const pauseRequest = { token: restaurant.owner.token, body: { minutes: null } };
  await app.open({ account: restaurant.manager, path: '/team' });
  await app.getTab('Activity').click();
  await expect(app.getText('No changes yet')).toBeVisible();

  await callApi('PUT', `/branches/${otherBranch.id}/pause`, pauseRequest);
  await callApi('PUT', `/branches/${ownBranch.id}/pause`, pauseRequest);
  await updateProduct(restaurant, restaurant.products[0].id, { priceQar: '22.50' });

  await expect(getActivityRows(app)).toHaveText([
    /Noora Al-Kuwari.* changed the price of .*Chicken shawarma.*19\.99 QAR.*22\.50 QAR/,
    /Noora Al-Kuwari.* paused orders.*Al Sadd.*Until resumed/,
  ]);
});
