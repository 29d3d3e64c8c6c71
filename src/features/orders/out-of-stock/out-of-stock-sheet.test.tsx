import { screen } from '@testing-library/react-native';

import type { OrderItem } from '@/src/api/schema';
import { getStockExpiry } from '@/src/lib/stock-duration';
import { buildBranch, buildOrder, buildOrderItem, getInstantInMinutes } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { buildProduct } from '@/src/testing/menu-factories';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton, pressElement } from '@/src/testing/user-actions';

const PRODUCT_ROUTE = 'PUT /products/product-1/availability';
const OPTION_ROUTE = 'PUT /variant-options/option-2/availability';
const LARGE_ITEM = buildOrderItem({
  options: [
    {
      id: 'option-2',
      groupName: { en: 'Size', ar: 'الحجم' },
      name: { en: 'Large', ar: 'كبير' },
      priceDeltaQar: '5.00',
    },
  ],
});

/** The order is at the second branch, while the first is the selected one. */
async function rejectOrder(items: OrderItem[], reason = 'An item is sold out') {
  const order = buildOrder({ branchId: 'branch-2', items });
  const branches = [buildBranch(), buildBranch({ id: 'branch-2', nameEn: 'Lusail' })];
  const api = installFakeRestaurant({ branches, orders: [order] });
  api.setRoute(`PATCH /orders/${order.id}/status`, () =>
    api.saveOrder({ ...order, status: 'rejected', rejectReason: reason, updatedAt: getInstantInMinutes(1) }),
  );
  api.setRoute(PRODUCT_ROUTE, () => buildProduct());
  api.setRoute(OPTION_ROUTE, () => buildProduct());
  await renderApp({ path: `/orders/${order.id}` });
  await pressButton(/^Reject A-/);
  await pressElement('radio', reason);
  await pressButton('Reject order');
  await advanceTime(1000);
  return api;
}

test('another reason does not offer to switch items off', async () => {
  await rejectOrder([LARGE_ITEM], 'The kitchen is too busy');

  expect(screen.queryByText('What ran out?')).toBeNull();
});

test('the chosen option is switched off until tomorrow at the branch of the order', async () => {
  const api = await rejectOrder([LARGE_ITEM]);
  await pressElement('checkbox', /Large/);

  await pressButton('Switch off');

  expect(api.getRequests(OPTION_ROUTE).map(({ body }) => body)).toEqual([
    { branchId: 'branch-2', available: false, unavailableUntil: getStockExpiry('tomorrow', Date.now()) },
  ]);
  expect(api.getRequests(PRODUCT_ROUTE)).toEqual([]);
});

test('the chosen duration applies', async () => {
  const api = await rejectOrder([buildOrderItem()]);
  await pressElement('radio', 'Indefinitely');

  await pressButton('Switch off');

  expect(api.getRequests(PRODUCT_ROUTE)[0]?.body).toEqual({ branchId: 'branch-2', available: false });
});

test('the only item of an order is preselected', async () => {
  await rejectOrder([buildOrderItem()]);

  expect(screen.getByRole('checkbox', { name: /machboos/ })).toBeChecked();
});

test('a product and an option on several lines are each listed once', async () => {
  await rejectOrder([LARGE_ITEM, buildOrderItem(), LARGE_ITEM]);

  expect(screen.getAllByRole('checkbox')).toHaveLength(2);
});

test('switching off without a selection is refused', async () => {
  await rejectOrder([LARGE_ITEM]);

  await pressButton('Switch off');

  expect(screen.getByText('Choose what ran out')).toBeOnTheScreen();
});

test('Not now switches nothing off', async () => {
  const api = await rejectOrder([buildOrderItem()]);

  await pressButton('Not now');

  expect(api.getRequests(PRODUCT_ROUTE)).toEqual([]);
});

test('a failure keeps the selection and offers Retry', async () => {
  const api = await rejectOrder([LARGE_ITEM]);
  api.setRoute(OPTION_ROUTE, () => new Response(null, { status: 500 }));
  await pressElement('checkbox', /Large/);

  await pressButton('Switch off');

  expect(screen.getByRole('checkbox', { name: /Large/ })).toBeChecked();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('an item that was deleted meanwhile counts as switched off', async () => {
  const api = await rejectOrder([buildOrderItem()]);
  api.setRoute(PRODUCT_ROUTE, () => buildErrorResponse(404, { code: 'not_found' }));

  await pressButton('Switch off');

  expect(screen.getByText('1 item switched off')).toBeOnTheScreen();
});
