import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '@/src/lib/duration';
import { MUTE_DURATION_MS } from '@/src/stores/alarm-store';
import { buildBranch, buildNextVersion, buildOrder, buildWorkspace } from '@/src/testing/factories';
import { buildErrorResponse } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, changeAppState, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { pressButton, pressElement } from '@/src/testing/user-actions';

import { ALARM_INTERVAL_MS } from './alarm-effects';

async function renderRingingApp(orders = [buildOrder()]) {
  const api = installFakeRestaurant({ orders });
  return { api, ...(await renderApp({ path: '/settings' })) };
}

test('the row and the alarm appear together', async () => {
  installFakeRestaurant();
  const { state } = await renderApp();

  await sendStreamEvent('order.created', buildOrder());

  expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
  expect(state.isAlarmPlaying).toBe(true);
});

test('the sound repeats, each time with a haptic', async () => {
  const { services } = await renderRingingApp();

  await advanceTime(2 * ALARM_INTERVAL_MS);

  expect(services.alarmSound.play).toHaveBeenCalledTimes(3);
  expect(Haptics.notificationAsync).toHaveBeenCalledTimes(3);
});

test.each(['accepted', 'rejected', 'cancelled'] as const)('an order %s elsewhere stops the alarm', async (status) => {
  const order = buildOrder();
  const { state } = await renderRingingApp([order]);

  await sendStreamEvent('order.updated', buildNextVersion(order, { status }));
  await advanceTime(ALARM_INTERVAL_MS);

  expect(state.isAlarmPlaying).toBe(false);
});

test('the alarm continues while a second order is unanswered', async () => {
  const order = buildOrder();
  const { state } = await renderRingingApp([order, buildOrder()]);

  await sendStreamEvent('order.updated', buildNextVersion(order, { status: 'accepted' }));

  expect(state.isAlarmPlaying).toBe(true);
});

test('an order of another workspace rings', async () => {
  installFakeRestaurant({
    workspaces: [buildWorkspace(), buildWorkspace({ id: 'workspace-2' })],
    orders: [buildOrder({ workspaceId: 'workspace-2', branchId: 'branch-2' })],
  });

  const { state } = await renderApp();

  expect(state.isAlarmPlaying).toBe(true);
});

test('an order that arrives during 2 minutes in the background is in New and rings on return', async () => {
  const api = installFakeRestaurant();
  const { state } = await renderApp();
  await changeAppState('background');
  api.saveOrder(buildOrder());
  await advanceTime(2 * MINUTE_MS);

  await changeAppState('active');

  expect(screen.getByRole('link')).toHaveTextContent(/Maryam/);
  expect(state.isAlarmPlaying).toBe(true);
});

test('the alarm stops in the background', async () => {
  const { state } = await renderRingingApp();

  await changeAppState('background');

  expect(state.isAlarmPlaying).toBe(false);
});

test('the end of the session stops the alarm and releases the wake lock', async () => {
  const { api, state } = await renderRingingApp();
  api.setRoute('GET /orders', () => buildErrorResponse(401, { code: 'not_authenticated' }));

  await sendStreamEvent('error');

  expect(state).toMatchObject({ isAlarmPlaying: false, isWakeLockHeld: false });
});

test.each([
  [MUTE_DURATION_MS - SECOND_MS, false],
  [MUTE_DURATION_MS, true],
])('%i ms after a mute, playing is %s', async (elapsedMs, expected) => {
  const { state } = await renderRingingApp();
  await pressButton('Mute for a minute');

  await advanceTime(elapsedMs);

  expect(state.isAlarmPlaying).toBe(expected);
});

test('a further new order ends the mute', async () => {
  const { state } = await renderRingingApp();
  await pressButton('Mute for a minute');

  await sendStreamEvent('order.created', buildOrder());

  expect(state.isAlarmPlaying).toBe(true);
});

test('answering one of two orders keeps the mute', async () => {
  const order = buildOrder();
  const { state } = await renderRingingApp([order, buildOrder()]);
  await pressButton('Mute for a minute');

  await sendStreamEvent('order.updated', buildNextVersion(order, { status: 'accepted' }));

  expect(state.isAlarmPlaying).toBe(false);
});

test('a mute lasts while offline, and ends on reconnection', async () => {
  const { state, setOnline } = await renderRingingApp();
  act(() => setOnline(false));
  await pressButton('Mute for a minute');
  await advanceTime(2 * MUTE_DURATION_MS);
  expect(state.isAlarmPlaying).toBe(false);

  act(() => setOnline(true));
  await advanceTime();

  expect(state.isAlarmPlaying).toBe(true);
});

test('the notification switch stops the alarm', async () => {
  const { state } = await renderRingingApp();

  await pressElement('switch', /New order alerts/);

  expect(state.isAlarmPlaying).toBe(false);
});

test('the sound test plays once', async () => {
  const { services } = await renderRingingApp([]);

  await pressButton('Test the sound');
  await advanceTime(ALARM_INTERVAL_MS);

  expect(services.alarmSound.play).toHaveBeenCalledTimes(1);
});

test('a new order is announced to screen readers once', async () => {
  await renderRingingApp([]);
  const order = buildOrder({ code: 'A-1042' });

  await sendStreamEvent('order.created', order);
  await sendStreamEvent('order.updated', buildNextVersion(order, { paymentStatus: 'pay_at_pickup' }));

  expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls).toEqual([
    ['New order A-1042 from Maryam'],
  ]);
});

test('orders that arrive together are announced as a count', async () => {
  await renderRingingApp([buildOrder(), buildOrder()]);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('2 new orders');
});

test.each([
  ['open', true],
  ['paused', true],
  ['closed', false],
] as const)('with a branch that is %s, the wake lock is held: %s', async (openState, expected) => {
  installFakeRestaurant({ branches: [buildBranch({ openState })] });

  const { state } = await renderApp({ path: '/settings' });

  expect(state.isWakeLockHeld).toBe(expected);
});
