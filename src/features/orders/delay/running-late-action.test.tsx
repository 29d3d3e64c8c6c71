import { act, fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import type { OrderStatus } from '@/src/api/schema';
import { buildNextVersion, buildOrder } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { pressButton, pressElement } from '@/src/testing/user-actions';

const SAVED_MESSAGE = /^New ready time for .*14:35$/;

async function renderOrder(status: OrderStatus = 'preparing') {
  const order = buildOrder({ status, estimatedReadyAt: '2099-03-05T11:30:00.000Z' });
  const api = installFakeRestaurant({ orders: [order] });
  const delayRoute = `POST /orders/${order.id}/delay`;
  const applyDelay = () => api.saveOrder(buildNextVersion(order, { estimatedReadyAt: '2099-03-05T11:35:00.000Z' }));
  api.setRoute(delayRoute, applyDelay);
  const device = await renderApp({ path: `/orders/${order.id}` });
  const getSentBodies = () => api.getRequests(delayRoute).map((request) => request.body);
  return { api, order, device, delayRoute, applyDelay, getSentBodies };
}

async function openDelaySheet() {
  const context = await renderOrder();
  await pressButton('Running late');
  return context;
}

test.each([
  ['new', 0],
  ['accepted', 1],
  ['preparing', 1],
  ['ready', 0],
] as const)('status %s has %i Running late buttons', async (status, buttonCount) => {
  await renderOrder(status);

  expect(screen.queryAllByRole('button', { name: 'Running late' })).toHaveLength(buttonCount);
});

test('the chosen delay previews the new ready time', async () => {
  await openDelaySheet();

  await pressElement('radio', '+15 min');

  expect(screen.getByLabelText('New ready time 5 Mar 2099, 14:45')).toBeOnTheScreen();
});

test('the request carries the minutes and the version of the order', async () => {
  const { order, getSentBodies } = await openDelaySheet();
  await pressElement('radio', '+10 min');

  await pressButton('Add 10 min');

  expect(getSentBodies()).toEqual([{ minutes: 10, updatedAt: order.updatedAt }]);
});

test('a saved delay reports the new time', async () => {
  await openDelaySheet();

  await pressButton('Add 5 min');

  expect(screen.getByText(SAVED_MESSAGE)).toBeOnTheScreen();
});

test('repeated taps add one delay', async () => {
  const { getSentBodies } = await openDelaySheet();
  const button = screen.getByRole('button', { name: 'Add 5 min' });

  for (let tap = 0; tap < 3; tap++) fireEvent.press(button);
  await advanceTime();

  expect(getSentBodies()).toHaveLength(1);
});

test('a conflict is reported and the fresh order is shown', async () => {
  const { api, order, delayRoute } = await openDelaySheet();
  const conflict = { code: 'order_changed', message: 'Order already changed' };
  api.setRoute(delayRoute, () =>
    buildErrorResponse(409, { ...conflict, order: buildNextVersion(order, { status: 'ready' }) }),
  );

  await pressButton('Add 5 min');

  expect(screen.getByText('Order already changed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Verify pickup' })).toBeOnTheScreen();
});

describe('after a timeout', () => {
  async function timeOutDelay() {
    const context = await openDelaySheet();
    context.api.setRoute(context.delayRoute, neverRespond);
    await pressButton('Add 5 min');
    await advanceTime(REQUEST_TIMEOUT_MS + 1000);
    return context;
  }

  test('Retry repeats a delay that was not applied', async () => {
    const { api, delayRoute, applyDelay } = await timeOutDelay();
    api.setRoute(delayRoute, applyDelay);

    await pressButton('Retry');

    expect(screen.getByText(SAVED_MESSAGE)).toBeOnTheScreen();
  });

  test('Retry does not repeat a delay that was applied', async () => {
    const { applyDelay, getSentBodies } = await timeOutDelay();
    applyDelay();

    await pressButton('Retry');

    expect(getSentBodies()).toHaveLength(1);
    expect(screen.getByText(SAVED_MESSAGE)).toBeOnTheScreen();
  });
});

test('the action is disabled while offline', async () => {
  const { device } = await renderOrder();

  act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Running late' })).toBeDisabled();
});
