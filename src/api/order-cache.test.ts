import { buildNextVersion, buildOrder } from '@/src/testing/factories';

import { mergeFetchedOrders } from './order-cache';

const order = buildOrder();

test('an order that is missing from the response is dropped', () => {
  expect(mergeFetchedOrders([], { [order.id]: order }, { [order.id]: order })).toEqual({});
});

test('an order that arrived during the request is kept', () => {
  expect(mergeFetchedOrders([], {}, { [order.id]: order })).toEqual({ [order.id]: order });
});

test('an order that closed during the request is not reopened', () => {
  const cancelledOrder = buildNextVersion(order, { status: 'cancelled' });

  const merged = mergeFetchedOrders([order], { [order.id]: order }, { [order.id]: cancelledOrder });

  expect(merged).toEqual({ [order.id]: cancelledOrder });
});

test('a newer version in the response replaces the cached one', () => {
  const acceptedOrder = buildNextVersion(order, { status: 'accepted' });

  const merged = mergeFetchedOrders([acceptedOrder], { [order.id]: order }, { [order.id]: order });

  expect(merged).toEqual({ [order.id]: acceptedOrder });
});
