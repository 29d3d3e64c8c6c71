import { act, fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import type { Order, OrderStatusUpdateRequest } from '@/src/api/schema';
import { buildNextVersion, buildOrder, getInstantInMinutes } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp } from '@/src/testing/render-app';
import { fillField, pressButton, pressElement } from '@/src/testing/user-actions';

function installOrder(overrides: Partial<Order> = {}) {
  const order = buildOrder(overrides);
  const api = installFakeRestaurant({ orders: [order] });
  const statusRoute = `PATCH /orders/${order.id}/status`;
  const applyChange = ({ body }: { body: unknown }) =>
    api.saveOrder(buildNextVersion(order, body as OrderStatusUpdateRequest));
  api.setRoute(statusRoute, applyChange);
  const getSentBodies = () => api.getRequests(statusRoute).map((request) => request.body);
  return { order, api, statusRoute, applyChange, getSentBodies, path: `/orders/${order.id}` };
}

test.each([
  ['new', /^Accept/, 'accepted'],
  ['accepted', /^Start preparing/, 'preparing'],
  ['preparing', /^Mark ready/, 'ready'],
] as const)('the action of a %s order sends the next status with its version', async (status, action, nextStatus) => {
  const { order, path, getSentBodies } = installOrder({ status });
  await renderApp({ path });

  await pressButton(action);

  expect(getSentBodies()).toEqual([{ status: nextStatus, updatedAt: order.updatedAt }]);
});

test('an accepted order moves from New to Preparing', async () => {
  installOrder();
  await renderApp();

  await pressButton(/^Accept/);

  expect(screen.getByText('No orders yet')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: /^Preparing.*1$/ })).toBeOnTheScreen();
});

test('three taps before the response send one request', async () => {
  const { api, statusRoute, getSentBodies } = installOrder();
  api.setRoute(statusRoute, neverRespond);
  await renderApp();
  const acceptButton = screen.getByRole('button', { name: /^Accept/ });

  for (let tapCount = 0; tapCount < 3; tapCount++) fireEvent.press(acceptButton);
  await advanceTime();

  expect(getSentBodies()).toHaveLength(1);
});

test('a second tap right after a fast response does not trigger the next action', async () => {
  const { path, getSentBodies } = installOrder();
  await renderApp({ path });
  await pressButton(/^Accept/);

  await pressButton(/^Start preparing/);

  expect(getSentBodies()).toHaveLength(1);
});

test('a conflict shows "Order already changed" and the fresh order', async () => {
  const { order, api, statusRoute, path } = installOrder();
  const cancelledOrder = buildNextVersion(order, { status: 'cancelled' });
  api.setRoute(statusRoute, () =>
    buildErrorResponse(409, { code: 'order_changed', message: 'Order already changed', order: cancelledOrder }),
  );
  await renderApp({ path });

  await pressButton(/^Accept/);

  expect(screen.getByText('Order already changed')).toBeOnTheScreen();
  expect(screen.getByText('The customer cancelled this order')).toBeOnTheScreen();
});

describe('after a write times out', () => {
  async function timeOutAccept() {
    const context = installOrder();
    context.api.setRoute(context.statusRoute, neverRespond);
    await renderApp({ path: context.path });
    await pressButton(/^Accept/);
    await advanceTime(REQUEST_TIMEOUT_MS);
    return context;
  }

  test('nothing is sent again by itself', async () => {
    const { getSentBodies } = await timeOutAccept();

    await advanceTime(60_000);

    expect(getSentBodies()).toHaveLength(1);
  });

  test('Retry repeats a write that was not applied', async () => {
    const { api, statusRoute, applyChange } = await timeOutAccept();
    api.setRoute(statusRoute, applyChange);

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /^Start preparing/ })).toBeOnTheScreen();
  });

  test('Retry does not repeat a write that was applied', async () => {
    const { api, order, getSentBodies } = await timeOutAccept();
    api.saveOrder(buildNextVersion(order, { status: 'accepted' }));

    await pressButton('Retry');

    expect(getSentBodies()).toHaveLength(1);
    expect(screen.getByRole('button', { name: /^Start preparing/ })).toBeOnTheScreen();
  });
});

test('actions are disabled while offline', async () => {
  installOrder();
  const device = await renderApp();

  act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: /^Accept/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: /^Reject/ })).toBeDisabled();
});

describe('rejecting', () => {
  async function openRejectSheet() {
    const context = installOrder();
    await renderApp();
    await pressButton(/^Reject A-/);
    return context;
  }

  test('sends the chosen preset as the reason', async () => {
    const { order, getSentBodies } = await openRejectSheet();
    fireEvent.press(screen.getByText('The kitchen is too busy'));

    await pressButton('Reject order');

    expect(getSentBodies()).toEqual([
      { status: 'rejected', rejectReason: 'The kitchen is too busy', updatedAt: order.updatedAt },
    ]);
  });

  test.each([
    ['blank', '  ', 'Choose or write a reason'],
    ['501-character', 'x'.repeat(501), 'Use 500 characters or fewer'],
  ])('refuses a %s reason', async (_description, reason, expectedError) => {
    const { getSentBodies } = await openRejectSheet();
    await fillField('Rejection reason', reason);

    await pressButton('Reject order');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(getSentBodies()).toEqual([]);
  });

  test('keeps the typed reason after a failure', async () => {
    const { api, statusRoute } = await openRejectSheet();
    api.setRoute(statusRoute, () => buildErrorResponse(500, { code: 'server_error' }));
    await fillField('Rejection reason', 'The oven is broken');

    await pressButton('Reject order');

    expect(screen.getByLabelText('Rejection reason')).toHaveDisplayValue('The oven is broken');
  });
});

describe('no-show', () => {
  test('is disabled and names its start time until it is allowed', async () => {
    const { path } = installOrder({ status: 'ready', noShowAllowedAt: '2099-01-14T10:30:00.000Z' });

    await renderApp({ path });

    expect(screen.getByRole('button', { name: 'Mark as no-show' })).toBeDisabled();
    expect(screen.getByText('No-show is available from 14 Jan 2099, 13:30')).toBeOnTheScreen();
  });

  test('is sent after a confirmation', async () => {
    const { order, getSentBodies } = installOrder({ status: 'ready', noShowAllowedAt: getInstantInMinutes(-1) });
    await renderApp();
    await pressElement('tab', /^Ready/);
    await pressElement('link', /Maryam/);
    await pressButton('Mark as no-show');

    await pressButton('Confirm no-show');

    expect(getSentBodies()).toEqual([{ status: 'no_show', updatedAt: order.updatedAt }]);
  });
});
