import { act, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import { MAX_BACKOFF_MS } from '@/src/api/order-stream';
import { DISCONNECTED_POLL_INTERVAL_MS } from '@/src/api/use-live-updates';
import { buildNextVersion, buildOrder, buildWorkspace, getInstantInMinutes } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { getOpenStreams } from '@/src/testing/fake-event-source';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, changeAppState, renderApp, sendStreamEvent } from '@/src/testing/render-app';

import * as orderUrgency from './order-urgency';

const CACHE_WRITE_DELAY_MS = 1000;

test('an order appears when its event arrives', async () => {
  installFakeRestaurant();
  await renderApp();

  await sendStreamEvent('order.created', buildOrder());

  expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
});

test('an event older than the shown order is ignored', async () => {
  const order = buildOrder();
  installFakeRestaurant({ orders: [order] });
  await renderApp();
  await sendStreamEvent('order.updated', buildNextVersion(order, { status: 'cancelled' }));

  await sendStreamEvent('order.created', order);

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
});

test('with 200 open orders, one event re-renders one ticket', async () => {
  const changedOrder = buildOrder({ pickupAt: getInstantInMinutes(1) });
  installFakeRestaurant({ orders: [changedOrder, ...Array.from({ length: 199 }, () => buildOrder())] });
  await renderApp();
  // Each render of a ticket computes its urgency once.
  const getOrderUrgency = jest.spyOn(orderUrgency, 'getOrderUrgency');

  await sendStreamEvent('order.updated', buildNextVersion(changedOrder, { paymentStatus: 'pay_at_pickup' }));

  expect(getOrderUrgency.mock.calls.map(([order]) => order.id)).toEqual([changedOrder.id]);
});

test('two orders that arrive while the stream is down are each shown once after it returns', async () => {
  const { data } = installFakeRestaurant();
  await renderApp();
  await sendStreamEvent('error');
  await advanceTime(MAX_BACKOFF_MS);
  data.orders = [buildOrder(), buildOrder()];

  await sendStreamEvent('ready');
  await sendStreamEvent('order.created', data.orders[1]);

  expect(screen.getAllByRole('link')).toHaveLength(2);
});

test('a request that predates the subscription is replaced by a new one', async () => {
  const api = installFakeRestaurant();
  api.setRoute('GET /orders', neverRespond);
  await renderApp();
  api.setRoute('GET /orders', () => ({ results: [buildOrder()], next: null }));

  await sendStreamEvent('ready');

  expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
});

test('orders are polled while the stream is down', async () => {
  const { data } = installFakeRestaurant();
  await renderApp();
  await sendStreamEvent('error');
  data.orders = [buildOrder()];

  await advanceTime(DISCONNECTED_POLL_INTERVAL_MS);

  expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
});

test.each([
  ['ready', 'Live'],
  ['error', 'Reconnecting'],
])('after the stream event %s the header says %s', async (event, expectedStatus) => {
  installFakeRestaurant();
  await renderApp();

  await sendStreamEvent(event);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('the stream closes in the background', async () => {
  installFakeRestaurant();
  await renderApp();

  await changeAppState('background');

  expect(getOpenStreams()).toEqual([]);
});

test('a push message refetches the orders', async () => {
  const { saveOrder } = installFakeRestaurant();
  const device = await renderApp();

  device.sendPushMessage({ type: 'order.created', orderId: saveOrder(buildOrder()).id });
  await advanceTime();

  expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
});

test('a workspace change updates the banner', async () => {
  const { data } = installFakeRestaurant();
  await renderApp();
  data.workspaces = [buildWorkspace({ status: 'suspended' })];

  await sendStreamEvent('resource.changed', { resource: 'workspace', workspaceId: 'workspace-1' });

  expect(screen.getByText('Restaurant suspended')).toBeOnTheScreen();
});

test('a list that times out shows a toast with Retry', async () => {
  const api = installFakeRestaurant();
  await renderApp();
  api.setRoute('GET /orders/summary', neverRespond);
  await sendStreamEvent('ready');

  await advanceTime(REQUEST_TIMEOUT_MS);

  expect(screen.getByText('The server is taking too long to answer')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

describe('a cold start offline', () => {
  test('shows the cached orders and the offline bar, even after a failed refetch', async () => {
    const api = installFakeRestaurant({ orders: [buildOrder()] });
    await renderApp();
    api.setRoute('GET /orders', () => buildErrorResponse(503, { code: 'unavailable' }));
    await sendStreamEvent('ready');
    await advanceTime(3 * CACHE_WRITE_DELAY_MS);
    act(() => screen.unmount());

    await renderApp({ isOnline: false });

    expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('without a cache explains that nothing is available', async () => {
    installFakeRestaurant();

    await renderApp({ isOnline: false });

    expect(screen.getByText('Not available offline')).toBeOnTheScreen();
  });
});
