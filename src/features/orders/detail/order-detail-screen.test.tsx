import { screen } from '@testing-library/react-native';

import type { Order } from '@/src/api/schema';
import { isolateText } from '@/src/lib/bidi';
import { buildNextVersion, buildOrder, buildOrderItem } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { renderApp, sendStreamEvent } from '@/src/testing/render-app';

function renderOrderDetail(order: Order) {
  installFakeRestaurant({ orders: [order] });
  return renderApp({ path: `/orders/${order.id}` });
}

test('an item shows its options, note and line total', async () => {
  const option = {
    id: 'large',
    groupName: { en: 'Size', ar: '' },
    name: { en: 'Large', ar: '' },
    priceDeltaQar: '1.50',
  };
  const item = buildOrderItem({ options: [option], note: 'No onions', lineTotalQar: '64.47' });

  await renderOrderDetail(buildOrder({ items: [item] }));

  expect(screen.getByText(/Size: Large .\(\+1\.50\)/)).toBeOnTheScreen();
  expect(screen.getByText(isolateText('No onions'))).toBeOnTheScreen();
  expect(screen.getByText('64.47 QAR')).toBeOnTheScreen();
});

test('a pickup on another date shows that date in Qatar time', async () => {
  await renderOrderDetail(buildOrder({ pickupAt: '2099-01-14T21:01:00.000Z' }));

  expect(screen.getByText('15 Jan 2099, 00:01')).toBeOnTheScreen();
});

test('a rejected order shows its reason and no action', async () => {
  await renderOrderDetail(buildOrder({ status: 'rejected', rejectReason: 'The oven is broken' }));

  expect(screen.getByRole('alert')).toHaveTextContent(/The oven is broken/);
  expect(screen.queryByRole('button', { name: /Accept|Reject/ })).toBeNull();
});

test('the timeline names who made each change', async () => {
  const order = buildOrder({ status: 'accepted' });
  installFakeRestaurant({ orders: [order] }).setRoute(`GET /orders/${order.id}/history`, () => [
    { id: 'first', status: 'new', actorName: null, createdAt: order.createdAt },
    { id: 'second', status: 'accepted', actorName: 'Omar Haddad', createdAt: order.updatedAt },
  ]);

  await renderApp({ path: `/orders/${order.id}` });

  expect(screen.getByText('by the customer')).toBeOnTheScreen();
  expect(screen.getByText(/by .Omar Haddad/)).toBeOnTheScreen();
});

test('a change on another phone updates the open order', async () => {
  const order = buildOrder();
  await renderOrderDetail(order);

  await sendStreamEvent('order.updated', buildNextVersion(order, { status: 'preparing' }));

  expect(screen.getByRole('button', { name: /^Mark ready/ })).toBeOnTheScreen();
});

test.each([
  [403, 'permission_denied', 'You do not have permission to see this'],
  [404, 'not_found', 'Nothing was found here'],
])('a link to an order that returns %i explains it', async (status, code, expectedTitle) => {
  installFakeRestaurant().setRoute('GET /orders/other', () => buildErrorResponse(status, { code }));

  await renderApp({ path: '/orders/other' });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
