import { expect } from '@playwright/test';

import { test } from '../fixtures/test';
import { printTicket } from '../steps/ticket';

test('a ticket has right-to-left Arabic names and no PIN', async ({ app, restaurant }) => {
  const order = await restaurant.placeOrder();
  await app.open({ account: restaurant.staff, path: `/orders/${order.id}` });
  await app.getButton('Kitchen ticket').click();

  const ticketPage = await printTicket(app);

  await expect(ticketPage.getByText('شاورما دجاج')).toHaveCSS('direction', 'rtl');
  expect(await ticketPage.content()).not.toContain(order.pickupPin);
});
