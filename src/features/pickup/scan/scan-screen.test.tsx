import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import type { Order } from '@/src/api/schema';
import { selectAllBranches } from '@/src/stores/selection-store';
import { buildBranch, buildNextVersion, buildOrder } from '@/src/testing/factories';
import { buildErrorResponse, neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import type { FakeDeviceOptions } from '@/src/testing/fake-services';
import { advanceTime, changeAppState, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { scanCode } from '@/src/testing/scan-code';
import { pressButton } from '@/src/testing/user-actions';

function buildPayload(orderId: string): string {
  return JSON.stringify({ orderId, pickupToken: 'token' });
}

async function renderScan(overrides: Partial<Order> = {}, deviceOptions: FakeDeviceOptions = {}) {
  const order = buildOrder({ id: randomUUID(), code: 'A-1042', status: 'ready', ...overrides });
  const branches = [buildBranch(), buildBranch({ id: 'branch-2', nameEn: 'Lusail' })];
  const api = installFakeRestaurant({ orders: [order], branches });
  const verifyRoute = `POST /orders/${order.id}/verify`;
  api.setRoute(verifyRoute, () => api.saveOrder(buildNextVersion(order, { status: 'picked_up' })));
  const device = await renderApp({ path: '/scan', ...deviceOptions });
  const getSentBodies = () => api.getRequests(verifyRoute).map((request) => request.body);
  return { api, order, device, verifyRoute, getSentBodies, payload: buildPayload(order.id) };
}

async function scanOrder(overrides: Partial<Order> = {}) {
  const context = await renderScan(overrides);
  await scanCode(context.payload);
  return context;
}

describe('camera', () => {
  test('it asks for permission and opens without a tap', async () => {
    await renderScan({}, { cameraPermission: 'undetermined' });

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('without permission, a ready order leads to its PIN entry', async () => {
    await renderScan({}, { cameraPermission: 'denied' });
    await pressButton('Enter a PIN instead');

    await pressButton(/Maryam/);

    expect(screen.getByLabelText('Pickup PIN')).toBeOnTheScreen();
  });

  test('after a first refusal, "Allow the camera" asks again', async () => {
    const { device } = await renderScan({}, { cameraPromptAnswer: 'undetermined' });
    device.state.cameraPromptAnswer = 'granted';

    await pressButton('Allow the camera');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('without a ready order, PIN entry says so', async () => {
    await renderScan({ status: 'preparing' });

    await pressButton('Enter a PIN instead');

    expect(screen.getByText('No order is ready for pickup')).toBeOnTheScreen();
  });

  test('it opens after permission is granted in the system settings', async () => {
    const { device } = await renderScan({}, { cameraPermission: 'denied' });
    await changeAppState('background');
    device.state.cameraPermission = 'granted';

    await changeAppState('active');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('Retry restarts it after a failure', async () => {
    await renderScan();
    fireEvent(screen.getByTestId('camera'), 'error');

    await pressButton('Retry');

    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('offline, it is replaced by an explanation', async () => {
    const { device } = await renderScan();

    act(() => device.setOnline(false));

    expect(screen.getByRole('heading', { name: 'Scanning needs a connection' })).toBeOnTheScreen();
  });
});

describe('a ready order', () => {
  test('the scan shows its code, customer, items and amount to collect', async () => {
    await scanOrder({ paymentStatus: 'pay_at_pickup' });

    expect(screen.getByRole('heading', { name: /A-1042/ })).toBeOnTheScreen();
    expect(screen.getByText('Maryam')).toBeOnTheScreen();
    expect(screen.getByText('Chicken machboos')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/Collect .51\.00.QAR/);
  });

  test('the scan alone completes nothing', async () => {
    const { getSentBodies } = await scanOrder();

    expect(getSentBodies()).toEqual([]);
  });

  test('three taps on the confirmation send the token once', async () => {
    const { getSentBodies } = await scanOrder();
    const button = screen.getByRole('button', { name: 'Confirm pickup' });

    for (let tap = 0; tap < 3; tap++) fireEvent.press(button);
    await advanceTime();

    expect(getSentBodies()).toEqual([{ token: 'token' }]);
  });

  test('the confirmation reports the pickup and reopens the camera', async () => {
    await scanOrder();

    await pressButton('Confirm pickup');

    expect(screen.getByRole('alert')).toHaveTextContent(/Picked up.*A-1042/);
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });

  test('a code that stays in view after its pickup is not read again', async () => {
    const { payload } = await scanOrder();
    await pressButton('Confirm pickup');

    await scanCode(payload, 5);

    expect(screen.getByRole('alert')).toHaveTextContent(/Picked up/);
  });

  test('a code that is presented again later reports the earlier pickup', async () => {
    const { payload } = await scanOrder();
    await pressButton('Confirm pickup');
    await advanceTime(3000);

    await scanCode(payload);

    expect(screen.getByRole('heading', { name: 'Already picked up' })).toBeOnTheScreen();
  });

  test('a wrong token shows the mismatch', async () => {
    const { api, verifyRoute } = await scanOrder();
    api.setRoute(verifyRoute, () => buildErrorResponse(422, { code: 'code_mismatch' }));

    await pressButton('Confirm pickup');

    expect(screen.getByRole('alert')).toHaveTextContent(/Code does not match this order/);
  });

  test('a pickup that another device completed first is reported', async () => {
    const { api, order, verifyRoute } = await scanOrder();
    const pickedUpOrder = buildNextVersion(order, { status: 'picked_up' });
    api.setRoute(verifyRoute, () => buildErrorResponse(409, { code: 'order_changed', order: pickedUpOrder }));

    await pressButton('Confirm pickup');

    expect(screen.getByRole('heading', { name: 'Already picked up' })).toBeOnTheScreen();
  });

  test('Retry after a timeout does not repeat a pickup that was applied', async () => {
    const { api, order, verifyRoute, getSentBodies } = await scanOrder();
    api.setRoute(verifyRoute, neverRespond);
    await pressButton('Confirm pickup');
    await advanceTime(REQUEST_TIMEOUT_MS);
    api.saveOrder(buildNextVersion(order, { status: 'picked_up', verifiedBy: api.data.user.id }));

    await pressButton('Retry');

    expect(getSentBodies()).toHaveLength(1);
    expect(screen.getByText('Picked up')).toBeOnTheScreen();
  });

  test("Retry after a timeout does not report another user's pickup as a match", async () => {
    const { api, order, verifyRoute } = await scanOrder();
    api.setRoute(verifyRoute, neverRespond);
    await pressButton('Confirm pickup');
    await advanceTime(REQUEST_TIMEOUT_MS);
    const pickedUpOrder = api.saveOrder(buildNextVersion(order, { status: 'picked_up', verifiedBy: 'user-2' }));
    api.setRoute(verifyRoute, () => buildErrorResponse(409, { code: 'order_changed', order: pickedUpOrder }));

    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Already picked up' })).toBeOnTheScreen();
  });

  test('the confirmation is disabled while offline', async () => {
    const { device } = await scanOrder();

    act(() => device.setOnline(false));

    expect(screen.getByRole('button', { name: 'Confirm pickup' })).toBeDisabled();
  });
});

describe('an order that cannot be handed over', () => {
  test.each([
    ['preparing', 'This order is not ready yet'],
    ['picked_up', 'Already picked up'],
    ['cancelled', 'This order is closed'],
  ] as const)('status %s says "%s"', async (status, title) => {
    await scanOrder({ status });

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Confirm pickup' })).toBeNull();
  });

  test('it can be confirmed as soon as the kitchen marks it ready', async () => {
    const { api, order } = await scanOrder({ status: 'preparing' });

    await sendStreamEvent('order.updated', api.saveOrder(buildNextVersion(order, { status: 'ready' })));

    expect(screen.getByRole('button', { name: 'Confirm pickup' })).toBeEnabled();
  });

  test("another of the user's branches is named", async () => {
    await scanOrder({ branchId: 'branch-2' });

    expect(screen.getByText(/Send the customer to .Lusail/)).toBeOnTheScreen();
  });

  test('switching to its branch allows the confirmation', async () => {
    await scanOrder({ branchId: 'branch-2' });

    await pressButton(/Switch to .Lusail/);

    expect(screen.getByRole('button', { name: 'Confirm pickup' })).toBeEnabled();
  });

  test('with all branches selected, no branch of the user is refused', async () => {
    const { payload } = await renderScan({ branchId: 'branch-2' });
    act(selectAllBranches);

    await scanCode(payload);

    expect(screen.getByRole('button', { name: 'Confirm pickup' })).toBeEnabled();
  });

  test.each([
    [403, 'permission_denied', 'This order is at another branch'],
    [404, 'not_found', 'This order is not for this restaurant'],
  ])('status code %i with %s says "%s"', async (status, code, title) => {
    const { api } = await renderScan();
    const orderId = randomUUID();
    api.setRoute(`GET /orders/${orderId}`, () => buildErrorResponse(status, { code }));

    await scanCode(buildPayload(orderId));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  test("an order of the user's other restaurant is refused", async () => {
    await scanOrder({ workspaceId: 'workspace-2' });

    expect(screen.getByRole('heading', { name: 'This order is not for this restaurant' })).toBeOnTheScreen();
  });

  test.each(['https://example.com/menu', buildPayload('summary')])('%s is not a pickup code', async (payload) => {
    await renderScan();

    await scanCode(payload);

    expect(screen.getByRole('alert')).toHaveTextContent(/This is not a pickup code/);
  });
});
