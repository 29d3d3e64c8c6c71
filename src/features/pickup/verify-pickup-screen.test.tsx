import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { randomUUID } from 'node:crypto';

import type { Order } from '@/src/api/schema';
import { MINUTE_MS } from '@/src/lib/duration';
import { buildNextVersion, buildOrder, getInstantInMinutes } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import type { FakeDeviceOptions } from '@/src/testing/fake-services';
import { advanceTime, changeAppState, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { scanCode } from '@/src/testing/scan-code';
import { fillField, pressButton } from '@/src/testing/user-actions';

async function renderVerifyPickup(overrides: Partial<Order> = {}, deviceOptions: FakeDeviceOptions = {}) {
  const order = buildOrder({ id: randomUUID(), status: 'ready', ...overrides });
  const api = installFakeRestaurant({ orders: [order] });
  const verifyRoute = `POST /orders/${order.id}/verify`;
  api.setRoute(verifyRoute, () => api.saveOrder(buildNextVersion(order, { status: 'picked_up' })));
  const device = await renderApp({ path: `/orders/${order.id}/verify`, ...deviceOptions });
  return {
    order,
    device,
    refuseWith: (...refusal: Parameters<typeof buildErrorResponse>) =>
      api.setRoute(verifyRoute, () => buildErrorResponse(...refusal)),
    getSentBodies: () => api.getRequests(verifyRoute).map((request) => request.body),
  };
}

describe('PIN', () => {
  test('the sixth digit verifies the pickup', async () => {
    await renderVerifyPickup();

    await fillField('Pickup PIN', '123456');

    expect(screen.getByRole('heading', { name: 'Picked up' })).toBeOnTheScreen();
  });

  test('five digits send nothing', async () => {
    const { getSentBodies } = await renderVerifyPickup();

    await fillField('Pickup PIN', '12345');

    expect(getSentBodies()).toEqual([]);
  });

  test('Arabic-Indic digits are sent as Western digits', async () => {
    const { getSentBodies } = await renderVerifyPickup();

    await fillField('Pickup PIN', '١٢٣٤٥٦');

    expect(getSentBodies()).toEqual([{ pin: '123456' }]);
  });

  test('a wrong PIN shows the mismatch with the remaining attempts', async () => {
    const { refuseWith } = await renderVerifyPickup();
    refuseWith(422, { code: 'code_mismatch', attemptsRemaining: 3 });

    await fillField('Pickup PIN', '000000');

    expect(screen.getByRole('alert')).toHaveTextContent(/Code does not match this order.*3 attempts left/);
  });

  test('the last wrong PIN locks entry with a countdown', async () => {
    const { refuseWith } = await renderVerifyPickup();
    refuseWith(423, { code: 'pin_locked', lockedUntil: getInstantInMinutes(10) });

    await fillField('Pickup PIN', '000000');

    expect(screen.getByRole('timer', { name: 'Try again in 10:00' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Pickup PIN')).toHaveProp('readOnly', true);
  });

  test('entry unlocks when the lock expires', async () => {
    await renderVerifyPickup({ pinLockedUntil: getInstantInMinutes(1) });

    await advanceTime(MINUTE_MS + 1000);

    expect(screen.getByLabelText('Pickup PIN')).toHaveProp('readOnly', false);
  });
});

describe('QR code', () => {
  test('five frames of one code cause one request, one haptic and no error', async () => {
    const { order, getSentBodies } = await renderVerifyPickup();
    await pressButton('Scan QR');

    await scanCode(JSON.stringify({ orderId: order.id, pickupToken: 'token' }), 5);

    expect(getSentBodies()).toEqual([{ token: 'token' }]);
    expect(Haptics.notificationAsync).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a code that is presented again after a failed request is sent again', async () => {
    const { order, refuseWith, getSentBodies } = await renderVerifyPickup();
    const payload = JSON.stringify({ orderId: order.id, pickupToken: 'token' });
    refuseWith(503, { code: 'service_unavailable' });
    await pressButton('Scan QR');
    await scanCode(payload);
    await advanceTime(3000);

    await scanCode(payload);

    expect(getSentBodies()).toHaveLength(2);
  });

  test('works while PIN entry is locked', async () => {
    const { order } = await renderVerifyPickup({ pinLockedUntil: getInstantInMinutes(5) });
    await pressButton('Scan QR');

    await scanCode(JSON.stringify({ orderId: order.id, pickupToken: 'token' }));

    expect(screen.getByRole('heading', { name: 'Picked up' })).toBeOnTheScreen();
  });

  test.each([
    ["another order's code", JSON.stringify({ orderId: randomUUID(), pickupToken: 'token' })],
    ['an unrelated code', 'https://example.com'],
    ['JSON of another shape', 'null'],
  ])('%s is a mismatch without a request', async (_description, payload) => {
    const { getSentBodies } = await renderVerifyPickup();
    await pressButton('Scan QR');

    await scanCode(payload);

    expect(screen.getByText('Code does not match this order')).toBeOnTheScreen();
    expect(getSentBodies()).toEqual([]);
  });

  test('the torch button turns the torch on', async () => {
    await renderVerifyPickup();
    await pressButton('Scan QR');

    await pressButton('Turn the torch on');

    expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
  });
});

describe('camera permission', () => {
  test('denying the request shows the settings hint', async () => {
    const { device } = await renderVerifyPickup();
    device.state.cameraPromptAnswer = 'denied';

    await pressButton('Scan QR');

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
  });

  test('the PIN works without it', async () => {
    await renderVerifyPickup({}, { cameraPermission: 'denied' });

    await fillField('Pickup PIN', '123456');

    expect(screen.getByRole('heading', { name: 'Picked up' })).toBeOnTheScreen();
  });

  test('the hint opens the system settings', async () => {
    const { device } = await renderVerifyPickup({}, { cameraPermission: 'denied' });

    await pressButton('Open settings');

    expect(device.services.systemUi.openSettings).toHaveBeenCalledTimes(1);
  });

  test('granting it in the settings restores Scan QR on return', async () => {
    const { device } = await renderVerifyPickup({}, { cameraPermission: 'denied' });
    await changeAppState('background');
    device.state.cameraPermission = 'granted';

    await changeAppState('active');

    expect(screen.getByRole('button', { name: 'Scan QR' })).toBeEnabled();
  });
});

test('verification is disabled while offline', async () => {
  const { device } = await renderVerifyPickup();

  act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Scan QR' })).toBeDisabled();
  expect(screen.getByLabelText('Pickup PIN')).toHaveProp('readOnly', true);
});

test('a pickup verified on another phone is not shown as a success', async () => {
  const { order } = await renderVerifyPickup();

  await sendStreamEvent('order.updated', buildNextVersion(order, { status: 'picked_up' }));

  expect(screen.getByText('Already picked up')).toBeOnTheScreen();
});

test('an order that is not ready cannot be verified', async () => {
  await renderVerifyPickup({ status: 'preparing' });

  expect(screen.getByText('This order is not ready yet')).toBeOnTheScreen();
});

test('an unpaid order shows the amount to collect', async () => {
  await renderVerifyPickup({ paymentStatus: 'pay_at_pickup' });

  expect(screen.getByText(/Collect .51\.00 QAR/)).toBeOnTheScreen();
});
