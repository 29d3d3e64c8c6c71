import { fireEvent, screen } from '@testing-library/react-native';

import { buildNextVersion, buildOrder, getInstantInMinutes } from '@/src/testing/factories';
import { neverRespond } from '@/src/testing/fake-api';
import { installFakeRestaurant } from '@/src/testing/fake-restaurant';
import { advanceTime, renderApp, sendStreamEvent } from '@/src/testing/render-app';
import { pressButton } from '@/src/testing/user-actions';

import { SHIFT_GUARD_MS } from './shift-guard';
import { MAX_HOLD_MS } from './use-touch-hold';

const firstOrder = buildOrder({ pickupAt: getInstantInMinutes(20) });
const secondOrder = buildOrder({ pickupAt: getInstantInMinutes(30) });
const firstOrderCancelled = buildNextVersion(firstOrder, { status: 'cancelled' });

async function renderTwoOrders() {
  const api = installFakeRestaurant({ orders: [firstOrder, secondOrder] });
  await renderApp();
  await advanceTime(SHIFT_GUARD_MS);

  /** Presses the order's Accept button, and returns the number of requests that this sent. */
  return async function pressAccept({ id, code }: typeof firstOrder): Promise<number> {
    api.setRoute(`PATCH /orders/${id}/status`, neverRespond);
    await pressButton(`Accept ${code}`);
    return api.getRequests(`PATCH /orders/${id}/status`).length;
  };
}

test('an order that has just moved up ignores a tap', async () => {
  const pressAccept = await renderTwoOrders();

  await sendStreamEvent('order.updated', firstOrderCancelled);

  expect(await pressAccept(secondOrder)).toBe(0);
});

test('an order that has just been inserted ignores a tap', async () => {
  const pressAccept = await renderTwoOrders();
  const urgentOrder = buildOrder({ pickupAt: getInstantInMinutes(10) });

  await sendStreamEvent('order.created', urgentOrder);

  expect(await pressAccept(urgentOrder)).toBe(0);
});

test('a moved order accepts a tap once it has settled', async () => {
  const pressAccept = await renderTwoOrders();
  await sendStreamEvent('order.updated', firstOrderCancelled);

  await advanceTime(SHIFT_GUARD_MS);

  expect(await pressAccept(secondOrder)).toBe(1);
});

test('an order above the change keeps accepting taps', async () => {
  const pressAccept = await renderTwoOrders();

  await sendStreamEvent('order.updated', buildNextVersion(secondOrder, { status: 'cancelled' }));

  expect(await pressAccept(firstOrder)).toBe(1);
});

describe('while a finger is on the list', () => {
  beforeEach(async () => {
    await renderTwoOrders();
    fireEvent(screen.getByTestId('order-list-new'), 'touchStart');
    await sendStreamEvent('order.updated', firstOrderCancelled);
  });

  test('no order moves', () => {
    expect(screen.getAllByRole('link')).toHaveLength(2);
  });

  test('lifting it applies the change', () => {
    fireEvent(screen.getByTestId('order-list-new'), 'touchEnd');

    expect(screen.getAllByRole('link')).toHaveLength(1);
  });

  test('the change is not held back indefinitely', async () => {
    await advanceTime(MAX_HOLD_MS);

    expect(screen.getAllByRole('link')).toHaveLength(1);
  });
});
