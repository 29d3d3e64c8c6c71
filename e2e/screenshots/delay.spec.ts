import { expect } from '@playwright/test';

import { describeInEachLanguage, test } from '../fixtures/screenshot-test';
import { chooseDelay, confirmDelay } from '../steps/delay';

describeInEachLanguage(() => {
  test('running late', async ({ app, restaurant, capture }) => {
    const order = await restaurant.findOrder('preparing', 'Leila');
    await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
    await chooseDelay(app, 10);
    await capture('delay-sheet');

    await confirmDelay(app, 10);
    await expect(app.page.getByRole('dialog')).toBeHidden();
    await capture('delay-saved');
  });
});
