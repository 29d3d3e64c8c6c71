import { expect } from '@playwright/test';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { VIEWPORTS } from '../harness/viewports';
import { getMemberRow } from '../steps/team';

describeInEachLanguage(() => {
  test('narrow and expanded rail', async ({ app, restaurant, capture }) => {
    await app.page.setViewportSize(VIEWPORTS.largeTablet);
    await app.open({ account: restaurant.owner, path: '/team' });
    await expect(getMemberRow(app, restaurant.staff)).toBeVisible();
    await capture('rail-expanded');

    await app.page.setViewportSize(VIEWPORTS.smallTablet);
    await capture('rail-single-column');
  });
});
